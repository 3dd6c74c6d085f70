import { and, eq, inArray, lte } from 'drizzle-orm';

import type { Database } from './createDatabase';
import { uploads } from './schema';

export interface UploadRepository {
  listUploadedIds(inspectionId: string): Promise<string[]>;
  addUpload(inspectionId: string, mediaId: string, remoteUrl: string): Promise<void>;
  deleteUploads(inspectionId: string, mediaIds: string[]): Promise<void>;
  /** The inspections that still have uploaded files and reached accounting by `serverTime`. */
  listInspectionsDeliveredBy(serverTime: number): Promise<string[]>;
}

export function createUploadRepository({ orm, runExclusive }: Database): UploadRepository {
  return {
    async listUploadedIds(inspectionId) {
      const rows = await runExclusive(() =>
        orm
          .select({ id: uploads.mediaId })
          .from(uploads)
          .where(eq(uploads.inspectionId, inspectionId)),
      );
      return rows.map(({ id }) => id);
    },

    async addUpload(inspectionId, mediaId, remoteUrl) {
      await runExclusive(() =>
        orm.insert(uploads).values({ mediaId, inspectionId, remoteUrl }).onConflictDoNothing(),
      );
    },

    async deleteUploads(inspectionId, mediaIds) {
      await runExclusive(() =>
        orm
          .delete(uploads)
          .where(and(eq(uploads.inspectionId, inspectionId), inArray(uploads.mediaId, mediaIds))),
      );
    },

    async listInspectionsDeliveredBy(serverTime) {
      const rows = await runExclusive(() =>
        orm
          .selectDistinct({ id: uploads.inspectionId })
          .from(uploads)
          .where(lte(uploads.deliveredAt, serverTime)),
      );
      return rows.map(({ id }) => id);
    },
  };
}
