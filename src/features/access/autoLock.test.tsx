import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { LOCK_TIMEOUT_MS } from '@/domain/autoLock';
import {
  leaveApp,
  mockHardwareBack,
  pressButtonAndSettle,
  queryHome,
  renderUnlockedApp,
  SAMPLE_PIN,
  settleApp,
  typePin,
} from '@dev/testing/renderApp';
import { buildInspection } from '@dev/testing/sampleData';
import { storeInspection } from '@dev/testing/testServices';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('a short time in the background does not lock', async () => {
  const app = await renderUnlockedApp();

  await leaveApp(app, LOCK_TIMEOUT_MS - 1000);

  expect(queryHome()).toBeVisible();
});

test('5 minutes in the background lock, and hide the screen beneath', async () => {
  const app = await renderUnlockedApp();

  await leaveApp(app, LOCK_TIMEOUT_MS);

  expect(screen.getByText('Enter your PIN')).toBeVisible();
  expect(queryHome()).toBeNull();
});

test('setting the clock back does not avoid the lock', async () => {
  const app = await renderUnlockedApp();

  await leaveApp(app, LOCK_TIMEOUT_MS, () => app.device.clock.setOffset(-LOCK_TIMEOUT_MS));

  expect(screen.getByText('Enter your PIN')).toBeVisible();
});

test('text that only the screen holds survives the lock', async () => {
  const app = await renderUnlockedApp();
  await act(() => storeInspection(app, buildInspection()));
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'Taiga');

  await leaveApp(app, LOCK_TIMEOUT_MS);
  await typePin(SAMPLE_PIN);

  expect(screen.getByDisplayValue('Taiga')).toBeVisible();
});

test('an open finding editor returns after the PIN, with its reading', async () => {
  const app = await renderUnlockedApp();
  await act(() => storeInspection(app, buildInspection()));
  await pressButtonAndSettle(/5373\s6211/);
  await pressButtonAndSettle(/Thin flange/);
  await fireEvent.changeText(await screen.findByLabelText(/^Flange thickness/), '24,');

  await leaveApp(app, LOCK_TIMEOUT_MS);
  expect(screen.queryByDisplayValue('24,')).toBeNull();
  await typePin(SAMPLE_PIN);

  expect(screen.getByDisplayValue('24,')).toBeVisible();
});

test('the lock dismisses the keyboard', async () => {
  const app = await renderUnlockedApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await leaveApp(app, LOCK_TIMEOUT_MS);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each([
  { kind: 'sheet', button: /Appearance/, text: 'Dark' },
  { kind: 'dialog', button: 'Sign out', text: 'Sign out?' },
])('the lock closes an open $kind', async ({ button, text }) => {
  const app = await renderUnlockedApp();
  await pressButtonAndSettle('Profile');
  await pressButtonAndSettle(button);
  expect(screen.getByText(text)).toBeOnTheScreen();

  await leaveApp(app, LOCK_TIMEOUT_MS);
  await typePin(SAMPLE_PIN);

  expect(screen.queryByText(text)).toBeNull();
});

test('a dialog requested while locked waits for the PIN', async () => {
  const app = await renderUnlockedApp();
  await leaveApp(app, LOCK_TIMEOUT_MS);

  await act(() => void app.services.dialog.getState().alert({ title: 'Car 5373 6211' }));
  await settleApp();
  expect(screen.queryByText('Car 5373 6211')).toBeNull();
  await typePin(SAMPLE_PIN);

  expect(screen.getByText('Car 5373 6211')).toBeOnTheScreen();
});

test('Android Back on the lock screen leaves the app, not the screen beneath', async () => {
  const pressBack = mockHardwareBack();
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const app = await renderUnlockedApp();
  await pressButtonAndSettle('Profile');
  await leaveApp(app, LOCK_TIMEOUT_MS);

  await pressBack();
  await typePin(SAMPLE_PIN);

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/Employee ID/)).toBeVisible();
});
