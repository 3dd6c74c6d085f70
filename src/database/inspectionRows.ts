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

function buildRow(inspection: Inspection): typeof inspections.$inferInsert {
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
    content: inspection,
  };
}

export function createInspectionRows({ orm }: Database): InspectionRows {
  // Both statements run on every keystroke, so they are built once.
  const selectStatement = orm
    .select({ content: inspections.content })
    .from(inspections)
    .where(eq(inspections.id, sql.placeholder('id')))
    .prepare();
  const upsertStatement = orm
    .insert(inspections)
    .values(createPlaceholders(inspections))
    .onConflictDoUpdate({ target: inspections.id, set: createUpsertValues(inspections) })
    .prepare();

  async function findInspection(id: string): Promise<Inspection | null> {
    const row = await selectStatement.get({ id });
    return row?.content ?? null;
  }

  return {
    findInspection,
    async getInspection(id) {
      const inspection = await findInspection(id);
      if (!inspection) throw new Error(`No inspection has id ${id}`);
      return inspection;
    },
    async writeInspection(inspection) {
      await upsertStatement.run(buildRow(inspection));
    },
  };
}
