import * as fc from 'fast-check';

import { findNearest } from '@/domain/geography';
import faultCodes from '@dev/data/fault-codes.json';
import { getPositionNorthOfDepot, TAIGA_DEPOT } from '@dev/gateways/positions';
import { openRepositories } from '@dev/testing/openRepositories';

const depot = {
  code: '073308',
  name: 'Taiga depot',
  kind: 'depot',
  lat: TAIGA_DEPOT.lat,
  lon: TAIGA_DEPOT.lon,
};

test.each([
  [999, depot],
  [1001, null],
])('finds the nearest station from %d m away', async (distanceMeters, expectedStation) => {
  const { catalogs } = await openRepositories();
  await catalogs.replaceStations([depot]);

  expect(await catalogs.findNearestStation(getPositionNorthOfDepot(distanceMeters))).toEqual(
    expectedStation,
  );
});

test('the nearest of 12,000 stations equals that of a full scan', async () => {
  const point = fc
    .noBias(fc.tuple(fc.nat(1e6), fc.nat(2e6)))
    .map(([lat, lon]) => ({ lat: 55 + lat / 1e6, lon: 84 + lon / 1e6 }));
  const positions = await fc.sample(point, { seed: 1, numRuns: 12_000 });
  const stations = positions.map((position, index) => ({
    ...depot,
    ...position,
    code: String(index),
  }));
  const { catalogs } = await openRepositories();
  await catalogs.replaceStations(stations);

  await fc.assert(
    fc.asyncProperty(point, async (origin) => {
      expect(await catalogs.findNearestStation(origin)).toEqual(
        findNearest(stations, origin, 1000),
      );
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('a failed replacement keeps the earlier catalog', async () => {
  const { catalogs } = await openRepositories();
  await catalogs.replaceStations([depot]);

  await expect(catalogs.replaceStations([{ ...depot, name: null }])).rejects.toThrow();

  expect(await catalogs.listStations()).toEqual([depot]);
});

test('a fault code is read back with its measurement templates', async () => {
  const thinFlange = faultCodes.find(({ code }) => code === '102');
  const { catalogs } = await openRepositories();

  await catalogs.replaceFaultCodes([thinFlange]);

  expect(await catalogs.listFaultCodes()).toEqual([thinFlange]);
});
