import { eq } from 'drizzle-orm';

import type { Car } from '@/shared/api/types';

import { createUpsertValues } from './columnValues';
import type { Database } from './createDatabase';
import { cars } from './schema';

export interface CachedCar {
  record: Car;
  fetchedAt: string;
}

export interface CarRepository {
  findCar(number: string): Promise<CachedCar | null>;
  storeCars(records: Car[], fetchedAt: string): Promise<void>;
}

export function createCarRepository({ orm, runExclusive }: Database): CarRepository {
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
    async storeCars(records, fetchedAt) {
      if (records.length === 0) return;
      const rows = records.map((record) => ({
        number: record.number,
        stationCode: record.stationCode,
        fetchedAt,
        record,
      }));
      await runExclusive(() =>
        orm
          .insert(cars)
          .values(rows)
          .onConflictDoUpdate({ target: cars.number, set: createUpsertValues(cars) }),
      );
    },
  };
}
