import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DetachedCar } from '@/database/carRepository';
import { calculateDistanceMeters } from '@/domain/geography';
import type { Coordinates } from '@/domain/geography';
import type { LocationState } from '@/services/locationTracker';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';

export interface NearbyCar extends DetachedCar {
  /** To the car's station; null when the position of the station or the phone is unknown. */
  distanceMeters: number | null;
}

interface NearbyCars {
  /** Nearest first, then by number. */
  cars: NearbyCar[];
  isPending: boolean;
  isError: boolean;
  refetch(): void;
}

/** Rounded to about 100 m, so that the list does not render again with every fix. */
function selectOrigin({ lastFix }: LocationState): Coordinates | null {
  return lastFix && { lat: Number(lastFix.lat.toFixed(3)), lon: Number(lastFix.lon.toFixed(3)) };
}

function sortByDistance(cars: DetachedCar[], origin: Coordinates | null): NearbyCar[] {
  const getSortKey = (car: NearbyCar) => car.distanceMeters ?? Number.MAX_SAFE_INTEGER;
  return cars
    .map((car) => ({
      ...car,
      distanceMeters: origin && car.position && calculateDistanceMeters(origin, car.position),
    }))
    .sort(
      (left, right) =>
        getSortKey(left) - getSortKey(right) || Number(left.number) - Number(right.number),
    );
}

export function useNearbyCars(): NearbyCars {
  const { repositories, location } = useServices();
  const origin = useStore(location.store, useShallow(selectOrigin));
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: queryKeys.nearbyCars,
    queryFn: () => repositories.cars.listDetachedCars(),
  });
  const cars = useMemo(() => sortByDistance(data ?? [], origin), [data, origin]);
  return { cars, isPending, isError, refetch: () => void refetch() };
}
