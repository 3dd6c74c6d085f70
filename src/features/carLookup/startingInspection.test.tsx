import { act, screen, waitFor } from '@testing-library/react-native';

import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { InMemoryApi } from '@dev/api/InMemoryApi';
import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import {
  countInspections,
  FAR_CAR_NUMBER,
  findOverview,
  lookUpCar,
  openLookup,
  showLookup,
} from '@dev/testing/carLookup';
import { advanceTime, pressButton } from '@dev/testing/interactions';
import { buildInspection, ONE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';
import { startSignedInApp, storeInspection } from '@dev/testing/testServices';

afterEach(() => jest.useRealTimers());

describe('loading the car', () => {
  test('an unknown car has its own message', async () => {
    await openLookup();

    await lookUpCar('12345674');

    expect(await screen.findByText('Car not found')).toBeVisible();
  });

  test('offline, a car that is not cached is unavailable until a retry online', async () => {
    const { device } = await openLookup({ network: { isConnected: false } });

    await lookUpCar(FAR_CAR_NUMBER);
    expect(await screen.findByText('Car data unavailable offline')).toBeVisible();

    await act(() => device.network.setConnected(true));
    await pressButton('Retry');
    expect(await findOverview()).toBeVisible();
  });

  test('a server error without a cached record names the accounting system', async () => {
    const { api } = await openLookup();
    api.interceptRequests(() => ({
      status: 503,
      body: { code: 'accounting_unavailable', text: 'Down' },
    }));

    await lookUpCar(FAR_CAR_NUMBER);

    expect(await screen.findByText('The accounting system is not responding')).toBeVisible();
  });

  test('a draft from the cached record shows when the record was saved', async () => {
    const { device } = await openLookup();
    await act(() => device.network.setConnected(false));
    device.clock.setOffset(3 * 60 * 60 * 1000);

    await pressButton(/^5373 6211/);

    expect(await screen.findByText(/^Car data saved \d+ \w+.*\d\d:\d\d$/)).toBeVisible();
  });

  test('leaving the screen during the request creates no draft', async () => {
    const app = await openLookup();
    const response = Promise.withResolvers<undefined>();
    app.api.interceptRequests(() => response.promise);
    const findNearestStation = jest.spyOn(app.services.repositories.catalogs, 'findNearestStation');
    await lookUpCar(FAR_CAR_NUMBER);
    await screen.findByText('Loading car data…');

    await pressButton('Back');
    response.resolve(undefined);

    await waitFor(() => expect(findNearestStation).toHaveBeenCalled());
    expect(await countInspections(app)).toBe(0);
  });

  test('a full phone says so and opens no draft', async () => {
    const app = await openLookup();
    app.device.sql.setWritesFailing(true);

    await lookUpCar(ONE_FAULT_CAR_NUMBER);

    expect(await screen.findByText('Phone storage is full')).toBeVisible();
    expect(await countInspections(app)).toBe(0);
  });
});

describe('location', () => {
  test('without a fix in 20 s the lookup fails, and a retry with a fix starts the draft', async () => {
    jest.useFakeTimers();
    const { device } = await openLookup({ location: { position: null } });

    await lookUpCar(ONE_FAULT_CAR_NUMBER);
    await screen.findByText('Waiting for your location…');
    await advanceTime(FIX_TIMEOUT_MS);
    expect(screen.getByText('Location unavailable, move to open sky and retry')).toBeVisible();

    await act(() => device.location.setPosition({}));
    await pressButton('Retry');
    expect(await findOverview()).toBeVisible();
  });

  test.each([
    [990, 'Taiga depot'],
    [1010, 'Enter station/depot'],
  ])('%d m from the depot, Station/depot reads "%s"', async (distanceMeters, expectedText) => {
    await openLookup({ location: { position: getPositionNorthOfDepot(distanceMeters) } });

    await lookUpCar(ONE_FAULT_CAR_NUMBER);

    await findOverview();
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('Station/depot is filled when the first catalog download ends after the start', async () => {
    const api = new InMemoryApi();
    const download = Promise.withResolvers<undefined>();
    api.interceptRequests(({ path }) => (path === '/stations' ? download.promise : undefined));
    await showLookup(await startSignedInApp(undefined, api));
    await lookUpCar(ONE_FAULT_CAR_NUMBER);
    await screen.findByText('Enter station/depot');

    download.resolve(undefined);

    expect(
      await screen.findByRole('button', { name: /^Station\/depot: Taiga depot/ }),
    ).toBeVisible();
  });
});

describe('a car with an unsent inspection', () => {
  test.each([
    ['Continue inspection', 1],
    ['Start a new one', 2],
  ])('"%s" leaves %d inspections', async (buttonName, expectedCount) => {
    const app = await openLookup();
    await act(() => storeInspection(app, buildInspection()));

    await lookUpCar(ONE_FAULT_CAR_NUMBER);
    await pressButton(buttonName);

    await findOverview();
    expect(await countInspections(app)).toBe(expectedCount);
  });

  test('another user’s draft is not offered', async () => {
    const app = await openLookup();
    await act(() => storeInspection(app, buildInspection(undefined, 'user-03862')));

    await lookUpCar(ONE_FAULT_CAR_NUMBER);

    await findOverview();
    expect(await countInspections(app)).toBe(2);
  });
});
