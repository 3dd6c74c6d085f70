import { z } from 'zod/v3';

import type { CoreServices } from '@/services/createServices';
import { fetchCar, fetchDetachedCars } from '@/shared/api/carApi';
import type { CarArea } from '@/shared/api/carApi';
import { queryKeys } from '@/shared/api/queryKeys';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import type { UserScope } from '../UserScope';

const RADIUS_KM = 100;
// The server takes at most 50 station codes.
const RECENT_INSPECTION_COUNT = 50;
const CENTER_KEY = 'detachedCarsCenter';

const centerSchema = z.object({ lat: z.number(), lon: z.number() });

/** Before the first fix of a launch, the center is that of the previous download. */
async function getCarArea(
  { location, repositories }: CoreServices,
  userId: string,
): Promise<CarArea> {
  const stationCodes = await repositories.inspections.listRecentStationCodes(
    userId,
    RECENT_INSPECTION_COUNT,
  );
  const previousCenter = await repositories.keyValues.getValue(CENTER_KEY, centerSchema);
  return {
    center: location.store.getState().lastFix ?? previousCenter,
    radiusKm: RADIUS_KM,
    stationCodes,
  };
}

/**
 * Stores the cars detached near the user. Each page is stored as it arrives, and cars leave the list
 * only after the last page. Resolves to false when there is no position or station to ask about.
 */
export async function refreshDetachedCars(
  services: CoreServices,
  { userId, signal }: UserScope,
): Promise<boolean> {
  const { device, http, queryClient, repositories } = services;
  const area = await getCarArea(services, userId);
  if (!area.center && area.stationCodes.length === 0) return false;

  const listingId = device.crypto.createUuid();
  try {
    let cursor: string | null = null;
    do {
      const page = await fetchDetachedCars(http, area, cursor, signal);
      await repositories.cars.storeListedCars(page.items, getTimestamp(device.clock), listingId);
      cursor = page.nextCursor;
    } while (cursor !== null);
    await repositories.cars.completeListing(listingId);
  } finally {
    void queryClient.invalidateQueries({ queryKey: queryKeys.nearbyCars });
  }
  if (area.center)
    await repositories.keyValues.setValue(CENTER_KEY, {
      lat: area.center.lat,
      lon: area.center.lon,
    });
  return true;
}

/** Does nothing for a car that is not on the phone. */
export async function refreshStoredCar(
  { device, http, queryClient, repositories: { cars } }: CoreServices,
  number: string,
): Promise<void> {
  if (!(await cars.findCar(number))) return;
  await cars.updateCar(await fetchCar(http, number), getTimestamp(device.clock));
  void queryClient.invalidateQueries({ queryKey: queryKeys.nearbyCars });
}
