import { z } from 'zod/v3';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Repositories } from '@/services/createRepositories';

const UPDATE_TIMES_KEY = 'catalogUpdateTimes';

const updateTimesSchema = z.object({
  /** When stations and fault codes were last known to be current; null before their first download. */
  updatedAt: z.string().nullable(),
  carsUpdatedAt: z.string().nullable(),
});

type UpdateTimes = z.infer<typeof updateTimesSchema>;

export interface CatalogState extends UpdateTimes {
  isRefreshing: boolean;
  /** Of the running refresh, from 0 to 1. */
  progress: number;
  /** A part of the last refresh failed. */
  hasFailed: boolean;
  stationCount: number;
  faultCodeCount: number;
  carCount: number;
  sizeBytes: number;
}

export type CatalogStore = StoreApi<CatalogState>;

export function createCatalogStore(): CatalogStore {
  return createStore<CatalogState>(() => ({
    isRefreshing: false,
    progress: 0,
    hasFailed: false,
    updatedAt: null,
    carsUpdatedAt: null,
    stationCount: 0,
    faultCodeCount: 0,
    carCount: 0,
    sizeBytes: 0,
  }));
}

/** Reads the update times, counts and size from the database. */
export async function loadCatalogState(
  store: CatalogStore,
  { cars, catalogs, keyValues }: Repositories,
): Promise<void> {
  const updateTimes = await keyValues.getValue(UPDATE_TIMES_KEY, updateTimesSchema);
  const catalogTotals = await catalogs.getTotals();
  const carTotals = await cars.getTotals();
  const sizeBytes = catalogTotals.sizeBytes + carTotals.sizeBytes;
  store.setState({ ...updateTimes, ...catalogTotals, ...carTotals, sizeBytes });
}

export async function storeUpdateTime(
  store: CatalogStore,
  repositories: Repositories,
  change: Partial<UpdateTimes>,
): Promise<void> {
  const { updatedAt, carsUpdatedAt } = store.getState();
  await repositories.keyValues.setValue(UPDATE_TIMES_KEY, { updatedAt, carsUpdatedAt, ...change });
  await loadCatalogState(store, repositories);
}
