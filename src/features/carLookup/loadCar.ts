import type { CachedCar } from '@/database/carRepository';
import type { Services } from '@/services/createServices';
import { ApiError, TransportError } from '@/shared/api/ApiError';
import { fetchCar } from '@/shared/api/carApi';
import { queryKeys } from '@/shared/api/queryKeys';
import { getTimestamp } from '@/shared/utils/getTimestamp';

/** How long a lookup waits for the server before it uses the cached record. */
export const CACHE_FALLBACK_TIMEOUT_MS = 2500;

export type CarFailure = 'offline' | 'serverUnavailable' | 'notFound';

/** Null when `error` did not come from the HTTP client. */
export function classifyCarFailure(error: unknown): CarFailure | null {
  if (error instanceof ApiError) {
    return error.body.code === 'car_not_found' ? 'notFound' : 'serverUnavailable';
  }
  if (error instanceof TransportError) {
    return (error.status ?? 0) >= 500 ? 'serverUnavailable' : 'offline';
  }
  return null;
}

/** Fetches the current record and caches it. */
export async function downloadCar(services: Services, number: string): Promise<CachedCar> {
  const { http, device, repositories, queryClient } = services;
  const record = await fetchCar(http, number);
  const fetchedAt = getTimestamp(device.clock);
  await repositories.cars.storeCars([record], fetchedAt);
  void queryClient.invalidateQueries({ queryKey: queryKeys.nearbyCars });
  return { record, fetchedAt };
}

/**
 * Resolves to the server's record, or to the cached one when the server fails or is slow. A late
 * response still updates the cache. The server's "car not found" overrides the cache.
 */
export async function loadCar(services: Services, number: string): Promise<CachedCar> {
  const cachedCar = await services.repositories.cars.findCar(number);
  const download = downloadCar(services, number);
  if (!cachedCar) return download;

  let timer: ReturnType<typeof setTimeout> | undefined;
  const fallback = new Promise<CachedCar>((resolve) => {
    timer = setTimeout(() => resolve(cachedCar), CACHE_FALLBACK_TIMEOUT_MS);
  });
  try {
    return await Promise.race([download, fallback]);
  } catch (error) {
    if (classifyCarFailure(error) === 'notFound') throw error;
    return cachedCar;
  } finally {
    clearTimeout(timer);
  }
}
