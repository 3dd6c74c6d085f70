import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { storeResumeRecord } from '@/navigation/resumeRecord';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { advanceTime } from '@dev/testing/interactions';
import {
  createReturningApp,
  findHome,
  pressButtonAndSettle,
  relaunchApp,
  renderApp,
  renderUnlockedApp,
  SAMPLE_PIN,
  setNewPin,
  settleApp,
  signInByPhone,
  typePin,
} from '@dev/testing/renderApp';
import {
  buildInspection,
  completeInspection,
  SAMPLE_FIX,
  SAMPLE_TIME,
} from '@dev/testing/sampleData';
import { createTestApp, storeInspection } from '@dev/testing/testServices';
import type { TestApp } from '@dev/testing/testServices';

jest.useFakeTimers();

const OTHER_PHONE = '+79005550124';

async function setConnected({ device }: TestApp, isConnected: boolean) {
  await act(() => device.network.setConnected(isConnected));
  await advanceTime(1000);
}

/** Opens Home offline, with two queued inspections. */
async function openAppWithQueue() {
  const offlineApp = createTestApp(createFakeDevice({ network: { isConnected: false } }));
  offlineApp.api.releaseNotes = [];
  const app = await renderUnlockedApp(offlineApp);
  const inspections = [buildInspection(), buildInspection()].map((draft) =>
    completeInspection(draft),
  );
  await act(async () => {
    for (const inspection of inspections) {
      await storeInspection(app, inspection);
      await app.services.sync.sendInspection(inspection.id, {
        conclusionFix: SAMPLE_FIX,
        concludedAt: SAMPLE_TIME,
        acknowledgedContradictions: [],
      });
    }
  });
  await settleApp();
  return { app, inspections };
}

async function signOut() {
  await pressButtonAndSettle('Profile');
  await pressButtonAndSettle('Sign out');
  await pressButtonAndSettle('Sign out anyway');
}

async function expectQueueSent({ api }: TestApp) {
  await advanceTime(1000);
  expect(api.conclusions.size).toBe(2);
  expect(api.media.size).toBe(2);
  expect(await screen.findByRole('radio', { name: 'Sent 2' })).toBeVisible();
}

test('sign-out warns with the queued count, and can be declined', async () => {
  await openAppWithQueue();
  await pressButtonAndSettle('Profile');

  await pressButtonAndSettle('Sign out');
  expect(screen.getByText('2 inspections are still queued')).toBeOnTheScreen();
  await pressButtonAndSettle('Stay signed in');

  expect(screen.getByText(/Employee ID/)).toBeVisible();
});

test('the queue survives a sign-out, and is sent when the user returns', async () => {
  const { app } = await openAppWithQueue();
  await signOut();
  await setConnected(app, true);
  expect(app.api.conclusions.size).toBe(0);

  await signInByPhone(app);

  await expectQueueSent(app);
});

test('the queue survives five wrong PINs, and is sent when the user returns', async () => {
  const app = await relaunchApp((await openAppWithQueue()).app);
  await typePin('0000'.repeat(5));
  await setConnected(app, true);
  expect(app.api.conclusions.size).toBe(0);

  await signInByPhone(app);
  await setNewPin('4321');

  await expectQueueSent(app);
});

test('the queue survives a 401, and is sent when the user returns', async () => {
  const { app } = await openAppWithQueue();
  app.api.revokeTokens();
  await setConnected(app, true);
  expect(screen.getByRole('status')).toHaveTextContent(/session has expired.*are safe/);

  await signInByPhone(app);

  await expectQueueSent(app);
});

test('the same user keeps their PIN after a sign-out', async () => {
  const { app } = await openAppWithQueue();
  await signOut();
  await setConnected(app, true);
  await signInByPhone(app);
  await relaunchApp(app);

  await typePin(SAMPLE_PIN);

  expect(await findHome()).toBeVisible();
});

test('another user sets their own PIN, and neither sees, resumes nor sends the first one’s work', async () => {
  const { app, inspections } = await openAppWithQueue();
  const { id, userId } = inspections[0]!;
  await signOut();
  await storeResumeRecord(app.services.repositories, userId, {
    routes: [{ name: 'Overview', params: { inspectionId: id } }],
  });
  await setConnected(app, true);

  await signInByPhone(app, OTHER_PHONE);
  await setNewPin('4321');
  await advanceTime(60_000);

  expect(screen.getByText('Pavel Morozov')).toBeVisible();
  expect(screen.getByText(/No inspections yet/)).toBeVisible();
  expect(app.api.media.size).toBe(0);
  expect(app.api.conclusions.size).toBe(0);
});

test('the first user’s queue is sent when they return after another user', async () => {
  const { app } = await openAppWithQueue();
  await signOut();
  await setConnected(app, true);
  await signInByPhone(app, OTHER_PHONE);
  await pressButtonAndSettle('Sign in with another number');

  await signInByPhone(app);

  await expectQueueSent(app);
});

test('another user who signs in by "Forgot PIN" gets their own Home', async () => {
  const app = await relaunchApp((await openAppWithQueue()).app);
  await pressButtonAndSettle(/Forgot PIN/);
  await setConnected(app, true);

  await signInByPhone(app, OTHER_PHONE);
  await setNewPin('4321');

  expect(await screen.findByText(/No inspections yet/)).toBeVisible();
});

test('the queue is sent while the app is locked', async () => {
  const app = await relaunchApp((await openAppWithQueue()).app);

  await setConnected(app, true);

  expect(screen.getByText('Enter your PIN')).toBeVisible();
  expect(app.api.conclusions.size).toBe(2);
});

test('an expired token works offline, and only the server’s 401 asks for sign-in', async () => {
  const app = await createReturningApp();
  app.device.network.setConnected(false);
  jest.setSystemTime(Date.now() + 31 * millisecondsInDay);
  await renderApp(app);

  await typePin(SAMPLE_PIN);
  await advanceTime(60_000);
  expect(await findHome()).toBeVisible();
  await setConnected(app, true);

  expect(screen.getByRole('status')).toHaveTextContent(/session has expired/);
});
