import { between, eq, sum } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { calculateLatitudeSpan, findNearest, STATION_RADIUS_METERS } from '@/domain/geography';
import type { Coordinates } from '@/domain/geography';
import type { FaultCode, Station } from '@/shared/api/types';

import { selectJsonRows } from './columnValues';
import type { Database } from './createDatabase';
import { catalogVersions, faultCodes, stations } from './schema';

export type CatalogName = (typeof catalogVersions.$inferSelect)['name'];

export interface CatalogTotals {
  stationCount: number;
  faultCodeCount: number;
  sizeBytes: number;
}

export interface CatalogRepository {
  listStations(): Promise<Station[]>;
  /** The nearest station within `STATION_RADIUS_METERS`. */
  findNearestStation(origin: Coordinates): Promise<Station | null>;
  listFaultCodes(): Promise<FaultCode[]>;
  replaceStations(items: Station[], etag?: string | null): Promise<void>;
  replaceFaultCodes(items: FaultCode[], etag?: string | null): Promise<void>;
  findEtag(name: CatalogName): Promise<string | null>;
  getTotals(): Promise<CatalogTotals>;
}

export function createCatalogRepository({
  orm,
  runExclusive,
  runTransaction,
}: Database): CatalogRepository {
  function replaceRows<Table extends SQLiteTable>(
    name: CatalogName,
    table: Table,
    items: Table['$inferInsert'][],
    etag: string | null,
  ): Promise<void> {
    const itemsJson = JSON.stringify(items);
    const version = { etag, sizeBytes: new TextEncoder().encode(itemsJson).length };
    return runTransaction(async () => {
      await orm.delete(table);
      await orm.insert(table).select(selectJsonRows(table, itemsJson));
      await orm
        .insert(catalogVersions)
        .values({ name, ...version })
        .onConflictDoUpdate({ target: catalogVersions.name, set: version });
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
    replaceStations: (items, etag = null) => replaceRows('stations', stations, items, etag),
    replaceFaultCodes: (items, etag = null) => replaceRows('faultCodes', faultCodes, items, etag),
    async findEtag(name) {
      const row = await runExclusive(() =>
        orm.select().from(catalogVersions).where(eq(catalogVersions.name, name)).get(),
      );
      return row?.etag ?? null;
    },
    getTotals: () =>
      runExclusive(async () => {
        const size = await orm
          .select({ bytes: sum(catalogVersions.sizeBytes) })
          .from(catalogVersions)
          .get();
        return {
          stationCount: await orm.$count(stations),
          faultCodeCount: await orm.$count(faultCodes),
          sizeBytes: Number(size?.bytes ?? 0),
        };
      }),
  };
}
