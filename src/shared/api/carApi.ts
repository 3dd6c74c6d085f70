import type { AxiosInstance } from 'axios';

import type { Coordinates } from '@/domain/geography';

import { readBody } from './createHttpClient';
import type { Car, CarPage } from './types';

export async function fetchCar(http: AxiosInstance, number: string): Promise<Car> {
  return readBody(await http.get<Car>(`/cars/${number}`), 'detachmentId');
}

/** The union of a circle and a list of stations. It needs `center` or at least one station code. */
export interface CarArea {
  center: Coordinates | null;
  radiusKm: number;
  stationCodes: string[];
}

export async function fetchDetachedCars(
  http: AxiosInstance,
  { center, radiusKm, stationCodes }: CarArea,
  cursor: string | null,
  signal: AbortSignal,
): Promise<CarPage> {
  const params = {
    ...(center && { lat: center.lat, lon: center.lon, radiusKm }),
    stationCodes: stationCodes.join(',') || null,
    cursor,
  };
  return readBody(await http.get<CarPage>('/cars', { params, signal }), 'nextCursor');
}
