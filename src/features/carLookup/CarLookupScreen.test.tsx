import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { queryKeys } from '@/shared/api/queryKeys';
import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import {
  countInspections,
  FAR_CAR_NUMBER,
  findOverview,
  lookUpCar,
  openLookup,
  showLookup,
  typeDigits,
} from '@dev/testing/carLookup';
import { pressButton } from '@dev/testing/interactions';
import { buildInspection, getSampleCar, ONE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';
import { startSignedInApp, storeInspection } from '@dev/testing/testServices';

const NEARBY_ROW_NAME = /^\d{4} \d{4}/;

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

  test('a car that the user has inspected shows the status of that inspection', async () => {
    const app = await openLookup();

    await act(() => storeInspection(app, { ...buildInspection(), status: 'sent' }));

    expect(await screen.findByRole('button', { name: /^5373 6211.*Sent/ })).toBeVisible();
  });

  test.each([
    [
      'an earlier detachment',
      buildInspection({ ...getSampleCar(), detachedAt: '2026-03-01T08:00:00Z' }),
    ],
    ['another user', buildInspection(undefined, 'user-03862')],
  ])('an inspection of %s gives the car no status', async (_case, inspection) => {
    const app = await startSignedInApp();
    await app.services.sync.refreshAll();
    await storeInspection(app, inspection);

    await showLookup(app);

    expect(await screen.findByRole('button', { name: /^5373 6211.*Saved/ })).toBeVisible();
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
