import type { Position } from '@/device/location/LocationGateway';

/** A position without its timestamp, which the fake receiver adds to each reading. */
export type FakePosition = Omit<Position, 'timestamp'>;

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export const TAIGA_DEPOT: FakePosition = {
  lat: 56.06237,
  lon: 85.62534,
  accuracyMeters: 8,
  isMocked: false,
};

export function getPositionNorthOfDepot(distanceMeters: number): FakePosition {
  return { ...TAIGA_DEPOT, lat: TAIGA_DEPOT.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE };
}
