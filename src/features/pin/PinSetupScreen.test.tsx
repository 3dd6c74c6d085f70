import { screen } from '@testing-library/react-native';

import {
  findHome,
  pressButtonAndSettle,
  relaunchApp,
  renderApp,
  setNewPin,
  signInByPhone,
  submitNewPin,
  typePin,
} from '@dev/testing/renderApp';

jest.useFakeTimers();

async function openPinSetup() {
  const app = await renderApp();
  app.api.releaseNotes = [];
  await signInByPhone(app);
  return app;
}

test.each(['1234', '00000', '123456'])('the PIN %s opens the app after a restart', async (pin) => {
  const app = await openPinSetup();
  await setNewPin(pin);
  await relaunchApp(app);

  await typePin(pin);

  expect(await findHome()).toBeVisible();
});

test('Continue needs four digits', async () => {
  await openPinSetup();

  await typePin('123');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a seventh digit is ignored', async () => {
  await openPinSetup();

  await typePin('1234567');

  expect(screen.getByLabelText('Digits entered: 6')).toBeVisible();
});

test('two different entries start over with a message', async () => {
  const { device } = await openPinSetup();

  await submitNewPin('1234');
  await submitNewPin('12345');

  expect(screen.getByRole('alert')).toHaveTextContent(/don’t match/);
  expect(screen.getByRole('heading', { name: 'Create a PIN' })).toBeVisible();
  expect(device.state.secureStore.items.pin).toBeUndefined();
});

test('"Start over" discards the first entry', async () => {
  await openPinSetup();
  await submitNewPin('1111');

  await pressButtonAndSettle('Start over');
  await setNewPin('2222');

  expect(await findHome()).toBeVisible();
});

test('a PIN that cannot be stored is explained', async () => {
  const { device } = await openPinSetup();
  device.secureStore.setAvailable(false);

  await setNewPin('1234');

  expect(screen.getByRole('alert')).toHaveTextContent(/PIN was not saved/);
});

test('the user can go back and sign in with another number', async () => {
  await openPinSetup();

  await pressButtonAndSettle('Sign in with another number');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
});
