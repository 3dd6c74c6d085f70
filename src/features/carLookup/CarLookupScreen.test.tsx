import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { queryKeys } from '@/shared/api/queryKeys';
import { InMemoryApi } from '@dev/api/InMemoryApi';
import type { FakeDeviceSettings } from '@dev/gateways/FakeDeviceState';
import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { pressButton } from '@dev/testing/interactions';
import { waitForMountTimers } from '@dev/testing/openOverview';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { buildInspection, ONE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';
import { startSignedInApp, storeInspection } from '@dev/testing/testServices';
import type { SignedInApp } from '@dev/testing/testServices';

const FAR_CAR_NUMBER = '24548885';
const NEARBY_ROW_NAME = /^\d{4} \d{4}/;

async function typeDigits(digits: string) {
  for (const digit of digits) await fireEvent.press(screen.getByLabelText(digit));
}

async function lookUpCar(carNumber: string) {
  await typeDigits(carNumber);
  await pressButton('Start inspection');
}

async function showLookup(app: SignedInApp) {
  await renderMainScreens(app);
  await pressButton('New inspection');
  await screen.findByText('Car number');
  await waitForMountTimers();
  return app;
}

async function openLookup(settings?: FakeDeviceSettings) {
  const app = await startSignedInApp(createFakeDevice(settings));
  await app.services.sync.refreshAll();
  return showLookup(app);
}

async function countInspections({ device }: SignedInApp) {
  return (await device.sql.query('SELECT id FROM inspections', [])).length;
}

async function findOverview() {
  const heading = await screen.findByRole('heading', { name: 'Draft' });
  await waitForMountTimers();
  return heading;
}

afterEach(() => jest.useRealTimers());

describe('the car number', () => {
  test('a wrong check digit is reported with the eighth digit, until it is deleted', async () => {
    await openLookup();

    await typeDigits('62438719');
    expect(await screen.findByRole('alert')).toHaveTextContent(/check digit doesn’t match/);

    await pressButton('Delete last digit');
    await typeDigits('8');
    expect(await screen.findByText('Check digit matches')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['', /Enter the 8-digit car number/],
    ['62438', /A car number has 8 digits. This one has 5/],
  ])('starting with "%s" explains the length', async (digits, expectedMessage) => {
    await openLookup();

    await lookUpCar(digits);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a ninth digit is ignored', async () => {
    await openLookup();

    await typeDigits('624387185');

    expect(screen.getByLabelText('Car number 6 2 4 3 8 7 1 8')).toBeVisible();
  });

  test('Paste finds the number in the copied text', async () => {
    await openLookup({ clipboard: { text: 'Car no. 6243-8718, fault 102' } });

    await pressButton('Paste');

    expect(await screen.findByLabelText('Car number 6 2 4 3 8 7 1 8')).toBeVisible();
  });

  test.each(['', '624387185'])('pasting "%s" is refused and keeps the digits', async (text) => {
    await openLookup({ clipboard: { text } });
    await typeDigits('53');

    await pressButton('Paste');

    expect(await screen.findByRole('alert')).toHaveTextContent(/copied text has no 8-digit/);
    expect(screen.getByLabelText('Car number 5 3')).toBeVisible();
  });

  test('on a short screen the keypad starts the inspection', async () => {
    const window = Dimensions.get('window');
    Dimensions.set({ window: { ...window, width: 320, height: 568 } });
    await openLookup();

    await typeDigits(ONE_FAULT_CAR_NUMBER);
    await pressButton('Start');

    expect(await findOverview()).toBeVisible();
    await act(() => Dimensions.set({ window }));
  });
});

describe('nearby cars', () => {
  test('the nearest car comes first', async () => {
    await openLookup({ location: { position: { ...getPositionNorthOfDepot(0), lat: 55.27812 } } });

    const rows = await screen.findAllByRole('button', { name: NEARBY_ROW_NAME });

    expect(rows[0]).toHaveTextContent(/Topki depot/);
  });

  test('typed digits narrow the list to rows with type, station, codes and age', async () => {
    await openLookup();

    await typeDigits('6243');

    expect(await screen.findByRole('button', { name: NEARBY_ROW_NAME })).toHaveTextContent(
      /Saved.*Gondola · Taiga depot · 102, 107, 540.*Just now/,
    );
  });

  test.each([
    ['0000', /No saved car has these digits/],
    [FAR_CAR_NUMBER, /isn’t among the saved cars/],
  ])('the digits %s match no saved car, and the list says so', async (digits, expectedText) => {
    await openLookup();

    await typeDigits(digits);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('a phone without saved cars asks for the number', async () => {
    await openLookup({ network: { isConnected: false } });

    expect(await screen.findByText(/No detached cars are saved/)).toBeVisible();
  });

  test('a list that fails to load can be retried', async () => {
    const { services } = await openLookup();
    jest.spyOn(services.repositories.cars, 'listDetachedCars').mockRejectedValueOnce(new Error());
    await act(() => services.queryClient.resetQueries({ queryKey: queryKeys.nearbyCars }));

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^6243 8718/ })).toBeVisible();
  });

  test('a double tap on a car creates one draft', async () => {
    const app = await openLookup();
    const databaseLock = Promise.withResolvers<void>();
    const row = await screen.findByText('6243 8718');
    void app.services.database.runExclusive(() => databaseLock.promise);

    await fireEvent.press(row);
    await fireEvent.press(screen.getByText('6243 8718'));
    databaseLock.resolve();

    await findOverview();
    expect(await countInspections(app)).toBe(1);
  });
});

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
    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));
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
