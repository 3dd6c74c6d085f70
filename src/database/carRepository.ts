import { and, count, desc, eq, isNotNull, isNull, ne, notInArray, sql, sum } from 'drizzle-orm';

import type { Coordinates } from '@/domain/geography';
import type { Car } from '@/shared/api/types';

import { createUpsertValues } from './columnValues';
import type { Database } from './createDatabase';
import { cars, stations } from './schema';
import type { CarSummary } from './schema';

const MAX_LOOKED_UP_CAR_COUNT = 1000;

export interface CachedCar {
  record: Car;
  fetchedAt: string;
}

export interface DetachedCar extends CarSummary {
  number: string;
  stationCode: string;
  fetchedAt: string;
  /** The position of its station; null when the catalog lacks the station. */
  position: Coordinates | null;
}

export interface CarRepository {
  findCar(number: string): Promise<CachedCar | null>;
  /** The cars that were stored ahead of a lookup, in no order. */
  listDetachedCars(): Promise<DetachedCar[]>;
  /** Stores looked-up cars. They stay on the phone when they are no longer detached. */
  storeCars(records: Car[], fetchedAt: string): Promise<void>;
  /** Replaces the record of a stored car. */
  updateCar(record: Car, fetchedAt: string): Promise<void>;
  /** Stores one page of the download of detached cars that `listingId` identifies. */
  storeListedCars(records: Car[], fetchedAt: string, listingId: string): Promise<void>;
  /** Removes from the list every car that the completed download did not name. */
  completeListing(listingId: string): Promise<void>;
  getTotals(): Promise<{ carCount: number; sizeBytes: number }>;
}

type CarRow = typeof cars.$inferInsert;

function buildRow(record: Car, fetchedAt: string): CarRow {
  const { number, stationCode, type, stationName, detachedAt } = record;
  const faults = record.faults.map(({ code, title }) => ({ code, title }));
  return {
    number,
    stationCode,
    fetchedAt,
    summary: { type, stationName, detachedAt, faults },
    record,
  };
}

export function createCarRepository({
  orm,
  runExclusive,
  runTransaction,
}: Database): CarRepository {
  async function upsertRows(rows: CarRow[], keptColumn: 'listingId' | 'isLookedUp'): Promise<void> {
    if (rows.length === 0) return;
    const set = { ...createUpsertValues(cars), [keptColumn]: undefined };
    await runExclusive(() =>
      orm.insert(cars).values(rows).onConflictDoUpdate({ target: cars.number, set }),
    );
  }

  return {
    async findCar(number) {
      const row = await runExclusive(() =>
        orm
          .select({ record: cars.record, fetchedAt: cars.fetchedAt })
          .from(cars)
          .where(eq(cars.number, number))
          .get(),
      );
      return row ?? null;
    },

    async listDetachedCars() {
      const { number, stationCode, fetchedAt } = cars;
      const position = { lat: stations.lat, lon: stations.lon };
      const rows = await runExclusive(() =>
        orm
          .select({ number, stationCode, fetchedAt, summary: cars.summary, position })
          .from(cars)
          .leftJoin(stations, eq(stations.code, stationCode))
          .where(isNotNull(cars.listingId)),
      );
      return rows.map(({ summary, ...row }) => ({ ...summary, ...row }));
    },

    storeCars: (records, fetchedAt) =>
      upsertRows(
        records.map((record) => ({ ...buildRow(record, fetchedAt), isLookedUp: true })),
        'listingId',
      ),

    async updateCar(record, fetchedAt) {
      await runExclusive(() =>
        orm.update(cars).set(buildRow(record, fetchedAt)).where(eq(cars.number, record.number)),
      );
    },

    storeListedCars: (records, fetchedAt, listingId) =>
      upsertRows(
        records.map((record) => ({ ...buildRow(record, fetchedAt), listingId })),
        'isLookedUp',
      ),

    completeListing: (listingId) =>
      runTransaction(async () => {
        await orm.update(cars).set({ listingId: null }).where(ne(cars.listingId, listingId));
        const lookedUpNumbers = orm
          .select({ number: cars.number })
          .from(cars)
          .where(eq(cars.isLookedUp, true))
          .orderBy(desc(cars.fetchedAt))
          .limit(MAX_LOOKED_UP_CAR_COUNT);
        await orm
          .delete(cars)
          .where(and(isNull(cars.listingId), notInArray(cars.number, lookedUpNumbers)));
      }),

    async getTotals() {
      const row = await runExclusive(() =>
        orm
          .select({ carCount: count(), sizeBytes: sum(sql`octet_length(${cars.record})`) })
          .from(cars)
          .get(),
      );
      return { carCount: row?.carCount ?? 0, sizeBytes: Number(row?.sizeBytes ?? 0) };
    },
  };
}
