import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Clock } from '@/device/clock/Clock';
import type { Inspection } from '@/domain/inspection';
import { applyEdit } from '@/domain/inspectionEdits';
import type { InspectionEdit } from '@/domain/inspectionEdits';
import { isEditable } from '@/domain/status';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import type { Database } from './createDatabase';
import { createInspectionRows } from './inspectionRows';
import { inspections } from './schema';

/** Called after each committed write. `inspection` is null after a deletion. */
export type InspectionListener = (id: string, inspection: Inspection | null) => void;

export interface InspectionRepository {
  addInspection(inspection: Inspection): Promise<void>;
  findInspection(id: string): Promise<Inspection | null>;
  /** The user's latest inspection of the car that the server does not hold yet. */
  findUnsentInspection(userId: string, carNumber: string): Promise<Inspection | null>;
  /** The inspections of every user that the server does not hold yet. */
  listUnsentInspections(): Promise<Inspection[]>;
  /** The distinct station codes of the user's latest `inspectionCount` inspections. */
  listRecentStationCodes(userId: string, inspectionCount: number): Promise<string[]>;
  /** Rejects when the inspection is queued or sent. */
  editInspection(id: string, edit: InspectionEdit): Promise<Inspection>;
  /** Rejects when the inspection is queued or sent. The caller deletes its media files. */
  deleteInspection(id: string): Promise<void>;
}

// A list of statuses uses the status index, and an inequality would read every row.
const IS_UNSENT = inArray(inspections.status, ['draft', 'ready', 'queued', 'failed']);

export function createInspectionRepository(
  database: Database,
  clock: Clock,
  onChange: InspectionListener,
): InspectionRepository {
  const { orm, runExclusive } = database;
  const rows = createInspectionRows(database);

  return {
    addInspection: (inspection) =>
      runExclusive(async () => {
        await rows.writeInspection(inspection);
        onChange(inspection.id, inspection);
      }),

    findInspection: (id) => runExclusive(() => rows.findInspection(id)),

    async findUnsentInspection(userId, carNumber) {
      const row = await runExclusive(() =>
        orm
          .select({ content: inspections.content })
          .from(inspections)
          .where(
            and(eq(inspections.userId, userId), IS_UNSENT, eq(inspections.carNumber, carNumber)),
          )
          .orderBy(desc(inspections.updatedAt))
          .get(),
      );
      return row?.content ?? null;
    },

    async listUnsentInspections() {
      const unsent = await runExclusive(() =>
        orm.select({ content: inspections.content }).from(inspections).where(IS_UNSENT),
      );
      return unsent.map(({ content }) => content);
    },

    async listRecentStationCodes(userId, inspectionCount) {
      const recentIds = orm
        .select({ id: inspections.id })
        .from(inspections)
        .where(eq(inspections.userId, userId))
        .orderBy(desc(inspections.updatedAt))
        .limit(inspectionCount);
      const recent = await runExclusive(() =>
        orm
          .selectDistinct({ code: sql<string | null>`${inspections.content} ->> 'stationCode'` })
          .from(inspections)
          .where(inArray(inspections.id, recentIds)),
      );
      return recent.flatMap(({ code }) => code ?? []);
    },

    editInspection: (id, edit) =>
      runExclusive(async () => {
        const edited = applyEdit(await rows.getInspection(id), edit, getTimestamp(clock));
        await rows.writeInspection(edited);
        onChange(id, edited);
        return edited;
      }),

    deleteInspection: (id) =>
      runExclusive(async () => {
        const { status } = await rows.getInspection(id);
        if (!isEditable(status))
          throw new Error(`Inspection ${id} cannot be deleted in status "${status}"`);
        await orm.delete(inspections).where(eq(inspections.id, id));
        onChange(id, null);
      }),
  };
}
