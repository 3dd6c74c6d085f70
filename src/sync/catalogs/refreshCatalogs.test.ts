import { millisecondsInMinute } from 'date-fns/constants';

import { queryKeys } from '@/shared/api/queryKeys';
import { sendStoredInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import {
  CAPTIVE_PORTAL_PAGE,
  interceptRoute,
  SERVICE_UNAVAILABLE,
  storeReadyInspection,
} from '@dev/testing/sendHelpers';
import { restartSignedInApp } from '@dev/testing/testServices';

const NEW_STATION = { code: '000001', name: 'New depot', kind: 'depot', lat: 50, lon: 50 };

function listStations(app) {
  return app.services.repositories.catalogs.listStations();
}

test('stores stations and fault codes after sign-in, and reports their totals', async () => {
  const { api, services } = await startAppOnFakeTimers();

  expect(await services.repositories.catalogs.listFaultCodes()).toEqual(api.faultCodes);
  expect(services.sync.catalogStore.getState()).toMatchObject({
    isRefreshing: false,
    hasFailed: false,
    updatedAt: new Date().toISOString(),
    stationCount: api.stations.length,
    faultCodeCount: api.faultCodes.length,
  });
});

test('reports progress while a download runs', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'GET /stations', 'hang');

  void app.services.sync.refreshAll();
  await advanceTime();

  const { isRefreshing, progress } = app.services.sync.catalogStore.getState();
  expect(isRefreshing).toBe(true);
  expect(progress).toBeGreaterThan(0);
  expect(progress).toBeLessThan(1);
});

test('does not rewrite an unchanged catalog after a restart', async () => {
  const { services } = await restartSignedInApp(await startAppOnFakeTimers());
  const replaceStations = jest.spyOn(services.repositories.catalogs, 'replaceStations');

  expect(await services.sync.refreshAll()).toBe(true);

  expect(replaceStations).not.toHaveBeenCalled();
});

test('restores the time and size of the last download after an offline restart', async () => {
  const app = await startAppOnFakeTimers();
  const { updatedAt, carsUpdatedAt, sizeBytes } = app.services.sync.catalogStore.getState();
  app.device.network.setConnected(false);

  const { services } = await restartSignedInApp(app);

  expect(sizeBytes).toBeGreaterThan(0);
  expect(services.sync.catalogStore.getState()).toMatchObject({
    updatedAt,
    carsUpdatedAt,
    sizeBytes,
  });
});

test.each([
  ['a live update', ({ api }) => api.liveUpdates.emitUpdate({ kind: 'catalog', id: null })],
  ['a push message', ({ device }) => device.push.emitMessage({ kind: 'catalog' })],
  [
    'a reconnection',
    ({ api }) => [false, true].forEach((state) => api.liveUpdates.setConnected(state)),
  ],
  ['15 minutes', () => advanceTime(15 * millisecondsInMinute)],
])(
  'replaces a changed catalog and invalidates its query after %s',
  async (_trigger, runTrigger) => {
    const app = await startAppOnFakeTimers();
    app.services.queryClient.setQueryData(queryKeys.stations, []);
    app.api.stations = [NEW_STATION];

    await runTrigger(app);
    await advanceTime();

    expect(await listStations(app)).toEqual([NEW_STATION]);
    expect(app.services.queryClient.getQueryState(queryKeys.stations).isInvalidated).toBe(true);
  },
);

test.each([null, 'text', { kind: 'unknown' }])('ignores the push message %j', async (message) => {
  const { api, device } = await startAppOnFakeTimers();
  api.requests.length = 0;

  device.push.emitMessage(message);
  await advanceTime();

  expect(api.requests).toEqual([]);
});

test.each([
  ['a captive portal page', CAPTIVE_PORTAL_PAGE],
  ['a server error', SERVICE_UNAVAILABLE],
  [
    'a record that cannot be stored',
    { status: 200, body: { items: [NEW_STATION, { code: '2' }] } },
  ],
])('%s keeps the cached catalog and reports the failure', async (_name, response) => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'GET /stations', response);

  expect(await app.services.sync.refreshAll()).toBe(false);

  expect(await listStations(app)).toHaveLength(app.api.stations.length);
  expect(app.services.sync.catalogStore.getState()).toMatchObject({
    hasFailed: true,
    isRefreshing: false,
  });
});

test('retries a failed download within a minute', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'GET /stations', SERVICE_UNAVAILABLE, 1);
  await app.services.sync.refreshAll();

  await advanceTime(millisecondsInMinute);

  expect(app.services.sync.catalogStore.getState().hasFailed).toBe(false);
});

test('a draft keeps its codes and limits when the catalogs change, and is accepted with them', async () => {
  const app = await startAppOnFakeTimers();
  const ready = await storeReadyInspection(app);
  app.api.faultCodes = app.api.faultCodes.filter(({ code }) => code !== '102');
  for (const template of app.api.cars.flatMap((car) => car.measurementTemplates)) template.min += 5;

  await app.services.sync.refreshAll();

  expect(await sendStoredInspection(app, ready.id)).toMatchObject({
    status: 'sent',
    findings: ready.findings,
  });
});
