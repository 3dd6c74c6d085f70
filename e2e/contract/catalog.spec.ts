import { loadSampleRecords } from '@dev/data/sampleRecords';
import { expect } from '@playwright/test';

import type { CarPage } from '@/shared/api/types';

import { describeError, test, type Inspector } from './fixtures';

const { cars, stations, faultCodes } = loadSampleRecords();
const KEM_DEPOT_AREA = { lat: 64.95524, lon: 34.5701, radiusKm: 100 };

async function listCarNumbers(
  inspector: Inspector,
  params: object,
  cursor?: string,
): Promise<string[]> {
  const { data } = await inspector.client.get<CarPage>('/cars', { params: { ...params, cursor } });
  const laterNumbers = data.nextCursor
    ? await listCarNumbers(inspector, params, data.nextCursor)
    : [];
  return [...data.items.map(({ number }) => number), ...laterNumbers].sort();
}

test('a car is its accounting record with its earlier inspections', async ({ inspector }) => {
  const record = cars.find(({ number }) => number === '66451832')!;

  const { data } = await inspector.client.get('/cars/66451832');

  const anyTimestamp = expect.stringMatching(/^2027-01-\d\dT.+(Z|[+-]\d\d:\d\d)$/);
  expect(data).toEqual({
    ...record,
    detachedAt: anyTimestamp,
    faults: record.faults.map((fault) => ({ ...fault, reportedAt: anyTimestamp })),
    earlierInspections: [],
  });
});

test('a car number with a wrong check digit is refused', async ({ inspector }) => {
  expect(await inspector.client.get('/cars/62438719')).toMatchObject(
    describeError(422, 'invalid_car_number'),
  );
});

test('an unknown car is not found', async ({ inspector }) => {
  expect(await inspector.client.get('/cars/12345674')).toMatchObject(
    describeError(404, 'car_not_found'),
  );
});

test('a search by position finds only the cars within the radius', async ({ inspector }) => {
  expect(await listCarNumbers(inspector, KEM_DEPOT_AREA)).toEqual(['62174503']);
});

test('a search by position and station codes finds the cars of both', async ({ inspector }) => {
  const numbers = await listCarNumbers(inspector, {
    ...KEM_DEPOT_AREA,
    stationCodes: '017001,018409',
  });

  expect(numbers).toEqual(['62174503', '64920382', '95841128']);
});

test('following the cursor reaches every car', async ({ inspector }) => {
  const stationCodes = stations.map(({ code }) => code).join(',');

  const numbers = await listCarNumbers(inspector, { stationCodes });

  expect(numbers).toEqual(expect.arrayContaining(cars.map(({ number }) => number)));
});

for (const [path, records] of Object.entries({
  '/stations': stations,
  '/fault-catalog': faultCodes,
})) {
  test(`${path} lists the records of accounting`, async ({ inspector }) => {
    const { data } = await inspector.client.get(path);

    expect(new Set(data.items)).toEqual(new Set<unknown>(records));
  });

  test(`${path} answers 304 to its own ETag`, async ({ inspector }) => {
    const { headers } = await inspector.client.get(path);

    const response = await inspector.client.get(path, {
      headers: { 'If-None-Match': headers.etag },
    });

    expect(response.status).toBe(304);
  });
}

test('a released version has release notes', async ({ inspector }) => {
  const { data } = await inspector.client.get('/release-notes', { params: { version: '1.0.0' } });

  expect(data).toEqual({ version: '1.0.0', items: expect.arrayContaining([expect.any(String)]) });
});

test('an unknown version has no release notes', async ({ inspector }) => {
  const response = await inspector.client.get('/release-notes', { params: { version: '0.0.1' } });

  expect(response).toMatchObject(describeError(404, 'release_notes_not_found'));
});
