import { screen } from '@testing-library/react-native';

import { advanceTime } from '@dev/testing/interactions';
import {
  createReturningApp,
  findHome,
  mockHardwareBack,
  pressButtonAndSettle,
  queryHome,
  relaunchApp,
  renderApp,
  SAMPLE_PIN,
  setNewPin,
  signInByPhone,
  submitPhone,
  typeCode,
  typePin,
} from '@dev/testing/renderApp';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const WRONG_PIN = '0000';

async function openLockScreen() {
  return renderApp(await createReturningApp());
}

test('a wrong PIN shows the attempts left and keeps Home closed', async () => {
  await openLockScreen();

  await typePin(WRONG_PIN.repeat(2));

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 3 attempts left.');
  expect(queryHome()).toBeNull();
});

test('a restart does not restore attempts', async () => {
  const app = await openLockScreen();
  await typePin(WRONG_PIN.repeat(3));
  await relaunchApp(app);

  await typePin(WRONG_PIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/1 attempt left, then/);
});

test('the right PIN on the last attempt restores all attempts', async () => {
  const app = await openLockScreen();
  await typePin(WRONG_PIN.repeat(4) + SAMPLE_PIN);
  await findHome();
  await relaunchApp(app);

  await typePin(WRONG_PIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/4 attempts left/);
});

test('five wrong PINs delete the token and the PIN', async () => {
  const { device } = await openLockScreen();

  await typePin(WRONG_PIN.repeat(5));

  expect(device.state.secureStore.items).toEqual({});
});

test('sign-in explains the five wrong PINs, also after a restart', async () => {
  const app = await openLockScreen();
  await typePin(WRONG_PIN.repeat(5));

  await relaunchApp(app);

  expect(screen.getByRole('status')).toHaveTextContent(/five times.*drafts.*are safe/);
  expect(screen.getByDisplayValue('+7 900 555 01 23')).toBeVisible();
});

test('a force-quit right after the fifth wrong PIN still ends the session', async () => {
  const app = await createReturningApp();
  await app.services.access.load();
  for (let index = 0; index < 5; index += 1)
    await app.services.access.pin.getState().checkPin(WRONG_PIN);

  await renderApp(app);

  expect(screen.getByRole('status')).toHaveTextContent(/five times/);
});

test('no PIN is checked while the attempt cannot be stored', async () => {
  const { device } = await openLockScreen();
  device.secureStore.setAvailable(false);

  await typePin(SAMPLE_PIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t check the PIN/);
  expect(queryHome()).toBeNull();
});

describe('Forgot PIN', () => {
  test('deletes nothing before a code is verified', async () => {
    const { device } = await openLockScreen();
    const storedItems = device.state.secureStore.items;

    await pressButtonAndSettle(/Forgot PIN/);
    await submitPhone();
    await typeCode('000000');

    expect(device.state.secureStore.items).toEqual(storedItems);
  });

  test('can be left by its back button', async () => {
    await openLockScreen();
    await pressButtonAndSettle(/Forgot PIN/);

    await pressButtonAndSettle('Back to PIN');
    await typePin(SAMPLE_PIN);

    expect(await findHome()).toBeVisible();
  });

  test('can be left by Android Back', async () => {
    const pressBack = mockHardwareBack();
    await openLockScreen();
    await pressButtonAndSettle(/Forgot PIN/);

    await pressBack();

    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  test('left during the check of another user’s code, opens nothing of the first user', async () => {
    const app = await openLockScreen();
    await pressButtonAndSettle(/Forgot PIN/);
    app.api.interceptRequests(({ path }) =>
      path === '/auth/sms/verify'
        ? new Promise((resolve) => setTimeout(() => resolve(undefined), 5000))
        : undefined,
    );
    await signInByPhone(app, '+79005550124');
    await pressButtonAndSettle('Back to PIN');
    app.device.secureStore.setAvailable(false);

    await advanceTime(5000);

    expect(queryHome()).toBeNull();
  });

  test('leads to a new PIN after the code', async () => {
    const app = await openLockScreen();
    await pressButtonAndSettle(/Forgot PIN/);
    await signInByPhone(app);
    await setNewPin('98765');
    await relaunchApp(app);

    await typePin('98765');

    expect(await findHome()).toBeVisible();
  });
});
