import { between } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { calculateLatitudeSpan, findNearest, STATION_RADIUS_METERS } from '@/domain/geography';
import type { Coordinates } from '@/domain/geography';
import type { FaultCode, Station } from '@/shared/api/types';

import type { Database } from './createDatabase';
import { faultCodes, stations } from './schema';

export interface CatalogRepository {
  listStations(): Promise<Station[]>;
  /** The nearest station within `STATION_RADIUS_METERS`. */
  findNearestStation(origin: Coordinates): Promise<Station | null>;
  listFaultCodes(): Promise<FaultCode[]>;
  replaceStations(items: Station[]): Promise<void>;
  replaceFaultCodes(items: FaultCode[]): Promise<void>;
}

// Keeps a statement under SQLite's limit of 32,766 parameters.
const INSERT_BATCH_SIZE = 1000;

export function createCatalogRepository({
  orm,
  runExclusive,
  runTransaction,
}: Database): CatalogRepository {
  function replaceRows<Table extends SQLiteTable>(
    table: Table,
    items: Table['$inferInsert'][],
  ): Promise<void> {
    return runTransaction(async () => {
      await orm.delete(table);
      for (let start = 0; start < items.length; start += INSERT_BATCH_SIZE) {
        await orm.insert(table).values(items.slice(start, start + INSERT_BATCH_SIZE));
      }
    });
  }

  return {
    listStations: () => runExclusive(() => orm.select().from(stations)),
    async findNearestStation(origin) {
      const span = calculateLatitudeSpan(STATION_RADIUS_METERS);
      const candidates = await runExclusive(() =>
        orm
          .select()
          .from(stations)
          .where(between(stations.lat, origin.lat - span, origin.lat + span)),
      );
      return findNearest(candidates, origin, STATION_RADIUS_METERS);
    },
    listFaultCodes: () =>
      runExclusive(() => orm.select().from(faultCodes).orderBy(faultCodes.code)),
    replaceStations: (items) => replaceRows(stations, items),
    replaceFaultCodes: (items) => replaceRows(faultCodes, items),
  };
}
