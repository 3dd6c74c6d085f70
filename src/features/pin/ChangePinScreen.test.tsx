import { screen } from '@testing-library/react-native';

import {
  findHome,
  pressButtonAndSettle,
  relaunchApp,
  renderUnlockedApp,
  SAMPLE_PIN,
  setNewPin,
  submitNewPin,
  typePin,
} from '@dev/testing/renderApp';

jest.useFakeTimers();

async function openChangePin() {
  const app = await renderUnlockedApp();
  await pressButtonAndSettle('Profile');
  await pressButtonAndSettle(/Change PIN/);
  return app;
}

test('the new PIN replaces the old one', async () => {
  const app = await openChangePin();
  await typePin(SAMPLE_PIN);
  await setNewPin('4321');
  expect(screen.getByText('PIN changed')).toBeOnTheScreen();
  await relaunchApp(app);

  await typePin(SAMPLE_PIN);
  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong PIN/);
  await typePin('4321');

  expect(await findHome()).toBeVisible();
});

test('leaving halfway keeps the old PIN', async () => {
  const app = await openChangePin();
  await typePin(SAMPLE_PIN);
  await submitNewPin('4321');
  await pressButtonAndSettle('Back');
  await relaunchApp(app);

  await typePin(SAMPLE_PIN);

  expect(await findHome()).toBeVisible();
});

test('wrong entries count toward the same limit as at launch', async () => {
  const app = await openChangePin();
  await typePin('0000'.repeat(2));

  await relaunchApp(app);

  expect(screen.getByRole('alert')).toHaveTextContent(/3 attempts left/);
});

test('five wrong entries end the session', async () => {
  await openChangePin();

  await typePin('0000'.repeat(5));

  expect(screen.getByRole('status')).toHaveTextContent(/five times/);
});
