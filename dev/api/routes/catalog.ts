import { isValidCarNumber } from '@/domain/carNumber';
import { calculateDistanceMeters } from '@/domain/geography';
import type { Car, CarPage, Conclusion, EarlierInspection, ReleaseNote } from '@/shared/api/types';

import { getPage } from '../../data/getPage';
import type { ApiState } from '../ApiState';
import { HttpError, type ApiRequest, type ApiResponse } from '../http';

const MAX_EARLIER_INSPECTION_COUNT = 10;

function summarizeConclusion(conclusion: Conclusion): EarlierInspection {
  return {
    inspectionId: conclusion.id,
    detachmentId: conclusion.detachmentId,
    inspectedAt: conclusion.concludedAt,
    transferVerdict: conclusion.transferVerdict,
    action: conclusion.action,
    newRepairType: conclusion.newRepairType,
    findings: conclusion.findings.map(({ faultCode, verdict, isExtra }) => ({
      faultCode,
      verdict,
      isExtra,
    })),
  };
}

function addEarlierInspections(state: ApiState, car: Car): Car {
  const accepted = [...state.conclusions.values()]
    .filter(({ conclusion }) => conclusion.carNumber === car.number)
    .map(({ conclusion }) => summarizeConclusion(conclusion));
  const earlierInspections = [...accepted, ...car.earlierInspections]
    .sort((left, right) => Date.parse(right.inspectedAt) - Date.parse(left.inspectedAt))
    .slice(0, MAX_EARLIER_INSPECTION_COUNT);
  return { ...car, earlierInspections };
}

export function getCar(state: ApiState, number: string): Car {
  if (!isValidCarNumber(number)) {
    throw new HttpError(422, { code: 'invalid_car_number', text: 'The car number is not valid.' });
  }
  const car = state.cars.find((candidate) => candidate.number === number);
  if (!car) throw new HttpError(404, { code: 'car_not_found', text: 'The car is not registered.' });
  return addEarlierInspections(state, car);
}

export function listCars(state: ApiState, query: ApiRequest['query']): CarPage {
  const origin = { lat: Number(query.lat), lon: Number(query.lon) };
  const nearbyStations = state.stations.filter(
    (station) => calculateDistanceMeters(origin, station) <= Number(query.radiusKm) * 1000,
  );
  const stationCodes = new Set([
    ...(query.stationCodes?.split(',') ?? []),
    ...nearbyStations.map(({ code }) => code),
  ]);
  const cars = state.cars.filter((car) => stationCodes.has(car.stationCode));
  return getPage(
    cars.map((car) => addEarlierInspections(state, car)),
    query.cursor ?? null,
  );
}

function calculateEtag(items: unknown[]): string {
  let hash = 0;
  for (const character of JSON.stringify(items)) hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return `"${hash}"`;
}

export function getCatalog(items: unknown[], { headers }: ApiRequest): ApiResponse {
  const etag = calculateEtag(items);
  if (headers['if-none-match'] === etag) return { status: 304, headers: { etag } };
  return { status: 200, headers: { etag }, body: { items } };
}

export function getReleaseNote(state: ApiState, { version }: ApiRequest['query']): ReleaseNote {
  const note = state.releaseNotes.find((candidate) => candidate.version === version);
  if (!note) {
    throw new HttpError(404, {
      code: 'release_notes_not_found',
      text: 'This version has no release notes.',
    });
  }
  return note;
}
