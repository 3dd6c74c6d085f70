import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  pressButtonAndSettle,
  relaunchApp,
  renderUnlockedApp,
  settleApp,
} from '@dev/testing/renderApp';

jest.useFakeTimers();

async function openProfile() {
  const app = await renderUnlockedApp();
  await pressButtonAndSettle('Profile');
  return app;
}

async function chooseOption(row: RegExp, option: RegExp) {
  await pressButtonAndSettle(row);
  await fireEvent.press(screen.getByRole('radio', { name: option }));
  await settleApp();
}

test.each(['Irina Sokolova', '+7 900 555 01 23', 'Employee ID 04117', 'Version 1.0.0'])(
  'it shows %s',
  async (text) => {
    await openProfile();

    expect(screen.getByText(text)).toBeVisible();
  },
);

test('the offline data row shows its age and opens the details', async () => {
  await openProfile();

  await pressButtonAndSettle(/Offline data.*Just now/);

  expect(screen.getByRole('heading', { name: 'Offline data' })).toBeVisible();
});

test('a chosen language applies at once', async () => {
  await openProfile();

  await chooseOption(/Language/, /Русский/);

  expect(screen.getByRole('heading', { name: 'Профиль' })).toBeVisible();
});

test('a chosen appearance survives a restart', async () => {
  const app = await openProfile();
  await chooseOption(/Appearance/, /Dark/);

  const { services } = await relaunchApp(app);

  expect(services.settings.getState().appearance).toBe('dark');
});

test('a setting that cannot be stored says so', async () => {
  const { device } = await openProfile();
  device.sql.setWritesFailing(true);

  await chooseOption(/Appearance/, /Dark/);

  expect(screen.getByText('Phone storage is full')).toBeOnTheScreen();
});

test('sign-out asks first, then deletes the token', async () => {
  const { device } = await openProfile();

  await pressButtonAndSettle('Sign out');
  await fireEvent.press(within(screen.getByLabelText('Sign out?')).getByLabelText('Sign out'));
  await settleApp();

  expect(screen.getByRole('status')).toHaveTextContent(/You have signed out/);
  expect(device.state.secureStore.items.session).toBeUndefined();
});

test('a screen reader cannot reach the screen under a dialog', async () => {
  await openProfile();

  await pressButtonAndSettle('Sign out');

  expect(screen.queryByText(/Employee ID/)).toBeNull();
});
