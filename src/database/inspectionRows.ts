import { eq, sql } from 'drizzle-orm';

import { getFaultProgress } from '@/domain/inspection';
import type { Inspection } from '@/domain/inspection';
import { normalizeSearchText } from '@/domain/searchText';

import { createPlaceholders, createUpsertValues } from './columnValues';
import type { Database } from './createDatabase';
import { inspections } from './schema';

/** Row access for repositories. The caller holds the database's lock. */
export interface InspectionRows {
  findInspection(id: string): Promise<Inspection | null>;
  /** Throws when no inspection has this id. */
  getInspection(id: string): Promise<Inspection>;
  writeInspection(inspection: Inspection): Promise<void>;
}

function buildListColumns(
  inspection: Inspection,
): Omit<typeof inspections.$inferInsert, 'content'> {
  const { id, userId, status, car, stationName, updatedAt } = inspection;
  return {
    id,
    userId,
    status,
    carNumber: car.number,
    stationName,
    searchText: normalizeSearchText(`${car.number} ${stationName}`),
    ...getFaultProgress(inspection),
    updatedAt,
    deliveryState: inspection.delivery?.state ?? null,
  };
}

export function createInspectionRows({ orm }: Database): InspectionRows {
  // Both statements run on every keystroke, so they are built once. They pass `content` as JSON text.
  const selectStatement = orm
    .select({ json: sql<string>`${inspections.content}` })
    .from(inspections)
    .where(eq(inspections.id, sql.placeholder('id')))
    .prepare();
  const upsertStatement = orm
    .insert(inspections)
    .values({ ...createPlaceholders(inspections), content: sql`${sql.placeholder('json')}` })
    .onConflictDoUpdate({ target: inspections.id, set: createUpsertValues(inspections) })
    .prepare();
  // Reused while the row holds the same text. That skips a parse per edit, and unchanged parts keep
  // their identity, so the query cache need not compare them.
  let lastWrite: { json: string; inspection: Inspection } | null = null;

  async function findInspection(id: string): Promise<Inspection | null> {
    const row = await selectStatement.get({ id });
    if (!row) return null;
    return row.json === lastWrite?.json
      ? lastWrite.inspection
      : (JSON.parse(row.json) as Inspection);
  }

  return {
    findInspection,
    async getInspection(id) {
      const inspection = await findInspection(id);
      if (!inspection) throw new Error(`No inspection has id ${id}`);
      return inspection;
    },
    async writeInspection(inspection) {
      const json = JSON.stringify(inspection);
      await upsertStatement.run({ ...buildListColumns(inspection), json });
      lastWrite = { json, inspection };
    },
  };
}
