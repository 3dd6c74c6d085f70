import { getSampleCar, ONE_FAULT_CAR_NUMBER, SAMPLE_TIME } from '@dev/testing/sampleData';
import { startSignedInApp } from '@dev/testing/testServices';

import { CACHE_FALLBACK_TIMEOUT_MS, loadCar } from './loadCar';

const cachedCar = { record: { ...getSampleCar(), owner: 'Cached owner' }, fetchedAt: SAMPLE_TIME };
const CAR_PATH = `/cars/${ONE_FAULT_CAR_NUMBER}`;

async function startWithCachedCar() {
  const app = await startSignedInApp();
  await app.services.sync.refreshAll();
  await app.services.repositories.cars.storeCars([cachedCar.record], cachedCar.fetchedAt);
  return app;
}

afterEach(() => jest.useRealTimers());

test('the server’s record replaces the cached one', async () => {
  const { services } = await startWithCachedCar();

  const loadedCar = await loadCar(services, ONE_FAULT_CAR_NUMBER);

  expect(loadedCar.record.owner).toBe(getSampleCar().owner);
  expect(await services.repositories.cars.findCar(ONE_FAULT_CAR_NUMBER)).toEqual(loadedCar);
});

test.each([
  ['a dropped request', 'dropRequest' as const],
  ['a captive portal', { status: 200, body: '<html>Log in</html>' }],
  ['a proxy error', { status: 502, body: '<html>Bad gateway</html>' }],
  ['a server error', { status: 503, body: { code: 'accounting_unavailable', text: 'Down' } }],
])('%s falls back to the cached record', async (_name, response) => {
  const { api, services } = await startWithCachedCar();
  api.interceptRequests(() => response);

  expect(await loadCar(services, ONE_FAULT_CAR_NUMBER)).toEqual(cachedCar);
});

test('a car that the server no longer has is not taken from the cache', async () => {
  const { api, services } = await startWithCachedCar();
  api.cars = [];

  await expect(loadCar(services, ONE_FAULT_CAR_NUMBER)).rejects.toMatchObject({ status: 404 });
});

test('a request that hangs falls back to the cached record before the request timeout', async () => {
  const { api, services } = await startWithCachedCar();
  jest.useFakeTimers();
  api.interceptRequests(({ path }) => (path === CAR_PATH ? 'hang' : undefined));
  const onLoaded = jest.fn();

  void loadCar(services, ONE_FAULT_CAR_NUMBER).then(onLoaded);
  await jest.advanceTimersByTimeAsync(CACHE_FALLBACK_TIMEOUT_MS);

  expect(onLoaded).toHaveBeenCalledWith(cachedCar);
});
