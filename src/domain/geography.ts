export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The radius within which a station fills the Station/depot field. */
export const STATION_RADIUS_METERS = 1000;

/** The haversine distance. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + cosines * lonSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Every point within `distanceMeters` differs in latitude by at most this many degrees. */
export function calculateLatitudeSpan(distanceMeters: number): number {
  return distanceMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
}

export function findNearest<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
  radiusMeters: number,
): Point | null {
  let nearest: Point | null = null;
  let nearestDistance = radiusMeters;
  for (const point of points) {
    const distance = calculateDistanceMeters(origin, point);
    if (distance <= nearestDistance) {
      nearest = point;
      nearestDistance = distance;
    }
  }
  return nearest;
}
