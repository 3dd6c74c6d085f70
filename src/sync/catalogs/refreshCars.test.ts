import { millisecondsInMinute } from 'date-fns/constants';

import { setStation } from '@/domain/inspectionEdits';
import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import { advanceTime } from '@dev/testing/interactions';
import {
  applyEdits,
  buildInspection,
  getSampleCar,
  SAMPLE_TIME,
  ONE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';
import { startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { listRequests } from '@dev/testing/sendHelpers';
import { restartSignedInApp, storeInspection } from '@dev/testing/testServices';

const DISTANT_CAR_NUMBER = '24548885';

async function listCarNumbers({ services }) {
  return (await services.repositories.cars.listDetachedCars()).map(({ number }) => number);
}

function removeCar(api, removedNumber) {
  api.cars = api.cars.filter(({ number }) => number !== removedNumber);
}

function addCopiesOfCar(api, count) {
  for (let index = 0; index < count; index++)
    api.cars.unshift({ ...getSampleCar(), number: `copy-${index}` });
}

test('stores the cars detached within 100 km, each with the position of its station', async () => {
  const app = await startAppOnFakeTimers();

  const cars = await app.services.repositories.cars.listDetachedCars();

  expect(cars).toHaveLength(11);
  expect(cars.find(({ number }) => number === ONE_FAULT_CAR_NUMBER)).toMatchObject({
    stationName: 'Taiga depot',
    position: { lat: 56.06237, lon: 85.62534 },
    faults: [{ code: '102' }],
  });
});

test('stores the cars at a distant station of a recent inspection', async () => {
  const app = await startAppOnFakeTimers();
  const { stationName, stationCode } = getSampleCar(DISTANT_CAR_NUMBER);
  await storeInspection(app, applyEdits(buildInspection(), setStation(stationName, stationCode)));

  await app.services.sync.refreshAll();

  expect(await listCarNumbers(app)).toContain(DISTANT_CAR_NUMBER);
});

test('follows the cursor through every page', async () => {
  const app = await startAppOnFakeTimers();
  addCopiesOfCar(app.api, 50);

  await app.services.sync.refreshAll();

  expect(await listCarNumbers(app)).toHaveLength(61);
});

test('an interrupted download keeps its first page and removes no car', async () => {
  const app = await startAppOnFakeTimers();
  addCopiesOfCar(app.api, 50);
  app.api.interceptRequests(({ query }) => (query.cursor ? 'dropRequest' : undefined));

  await app.services.sync.refreshAll();

  expect(await listCarNumbers(app)).toHaveLength(11 + 20);
});

test('deletes a car that is no longer detached', async () => {
  const app = await startAppOnFakeTimers();
  removeCar(app.api, ONE_FAULT_CAR_NUMBER);

  await app.services.sync.refreshAll();

  expect(await app.services.repositories.cars.findCar(ONE_FAULT_CAR_NUMBER)).toBeNull();
});

test('a looked-up car leaves the list when it is no longer detached, and stays usable offline', async () => {
  const app = await startAppOnFakeTimers();
  const { cars } = app.services.repositories;
  await cars.storeCars([getSampleCar()], SAMPLE_TIME);
  expect(await listCarNumbers(app)).toContain(ONE_FAULT_CAR_NUMBER);
  await app.services.sync.refreshAll();
  removeCar(app.api, ONE_FAULT_CAR_NUMBER);

  await app.services.sync.refreshAll();

  expect(await listCarNumbers(app)).not.toContain(ONE_FAULT_CAR_NUMBER);
  expect((await cars.findCar(ONE_FAULT_CAR_NUMBER)).record).toEqual(getSampleCar());
});

test('keeps the list after a restart without a fix', async () => {
  const app = await startAppOnFakeTimers();
  app.device.location.setPosition(null);
  await storeInspection(app, buildInspection());

  const restarted = await restartSignedInApp(app);
  await restarted.services.sync.refreshAll();

  expect(await listCarNumbers(restarted)).toHaveLength(11);
});

test('a reconnection and a short walk do not download the cars again', async () => {
  const app = await startAppOnFakeTimers();
  app.api.requests.length = 0;

  app.device.location.setPosition(getPositionNorthOfDepot(2000));
  app.device.network.setConnected(false);
  app.device.network.setConnected(true);
  await advanceTime(5 * millisecondsInMinute);

  expect(listRequests(app.api, 'GET /cars')).toEqual([]);
});

test('downloads the cars once after a move of over 10 km', async () => {
  const app = await startAppOnFakeTimers();
  app.api.requests.length = 0;
  const position = getPositionNorthOfDepot(11_000);

  app.device.location.setPosition(position);
  await advanceTime(millisecondsInMinute);

  expect(listRequests(app.api, 'GET /cars')).toMatchObject([
    { query: { lat: String(position.lat), radiusKm: '100' } },
  ]);
});

test('a live update refreshes a stored car and ignores any other', async () => {
  const { api, services } = await startAppOnFakeTimers();
  api.cars.find(({ number }) => number === ONE_FAULT_CAR_NUMBER).owner = 'New owner';
  api.requests.length = 0;

  for (const id of [ONE_FAULT_CAR_NUMBER, DISTANT_CAR_NUMBER])
    api.liveUpdates.emitUpdate({ kind: 'car', id });
  await advanceTime();

  expect((await services.repositories.cars.findCar(ONE_FAULT_CAR_NUMBER)).record.owner).toBe(
    'New owner',
  );
  expect(api.requests).toHaveLength(1);
});

test('a move without a network reports no failure, and downloads the cars on reconnection', async () => {
  const app = await startAppOnFakeTimers();
  app.device.network.setConnected(false);
  app.device.location.setPosition(getPositionNorthOfDepot(500_000));
  await advanceTime(millisecondsInMinute);
  expect(app.services.sync.catalogStore.getState().hasFailed).toBe(false);

  app.device.network.setConnected(true);
  await advanceTime();

  expect(await listCarNumbers(app)).toEqual([]);
});
