import type { Station } from '@/shared/api/types';

import { calculateDistanceMeters } from './geography';
import type { Coordinates } from './geography';
import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from './searchText';

export const MAX_STATION_MATCH_COUNT = 50;

export interface StationMatch {
  station: Station;
  distanceMeters: number;
}

/** Returns a search by name and code that lists the matches nearest to `origin` first. */
export function createStationSearch(
  stations: Station[],
  origin: Coordinates,
): (query: string) => StationMatch[] {
  const candidates = stations
    .map((station) => ({ station, distanceMeters: calculateDistanceMeters(origin, station) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  // Filled on demand, because normalizing costs more than sorting and most searches end early.
  const searchTexts: string[] = [];

  return (query) => {
    const terms = splitSearchTerms(query);
    const matches: StationMatch[] = [];
    for (const [index, candidate] of candidates.entries()) {
      const { name, code } = candidate.station;
      const searchText = (searchTexts[index] ??= normalizeSearchText(`${name} ${code}`));
      if (matchesSearchTerms(searchText, terms)) matches.push(candidate);
      if (matches.length === MAX_STATION_MATCH_COUNT) break;
    }
    return matches;
  };
}
