import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@dev/testing/interactions';
import {
  createReturningApp,
  findHome,
  pressButtonAndSettle,
  queryHome,
  relaunchApp,
  renderApp,
  SAMPLE_PIN,
  typePin,
} from '@dev/testing/renderApp';
import type { TestApp } from '@dev/testing/testServices';

import { RELEASE_NOTES_TIMEOUT_MS } from './useReleaseNotes';

jest.useFakeTimers();

const NOTE = 'Photos upload faster.';

async function createUpdatedApp() {
  const app = await createReturningApp();
  app.device.appInfo.version = '1.1.0';
  app.api.releaseNotes = [{ version: '1.1.0', items: [NOTE] }];
  return app;
}

async function unlockApp(app: TestApp) {
  await renderApp(app);
  await typePin(SAMPLE_PIN);
}

async function relaunchAndUnlock(app: TestApp) {
  await relaunchApp(app);
  await typePin(SAMPLE_PIN);
}

async function openNotesFromProfile() {
  await pressButtonAndSettle('Profile');
  await pressButtonAndSettle(/What’s new/);
}

test('a new version shows its notes after the PIN, once', async () => {
  const app = await renderApp(await createUpdatedApp());
  expect(screen.queryByText(NOTE)).toBeNull();

  await typePin(SAMPLE_PIN);
  expect(screen.getByText(NOTE)).toBeVisible();
  await pressButtonAndSettle('Continue');
  await relaunchAndUnlock(app);

  expect(await findHome()).toBeVisible();
  expect(screen.queryByText(NOTE)).toBeNull();
});

test('the notes come before the location gate', async () => {
  const app = await createUpdatedApp();
  app.device.location.setAccess('denied');
  await unlockApp(app);

  await pressButtonAndSettle('Continue');

  expect(screen.getByRole('heading', { name: 'Location is needed' })).toBeVisible();
});

test('notes that were loaded but not shown still show, also offline', async () => {
  const app = await renderApp(await createUpdatedApp());
  await act(() => app.device.network.setConnected(false));

  await relaunchAndUnlock(app);

  expect(screen.getByText(NOTE)).toBeVisible();
});

test('after a failed load, work goes on and the notes show at the next launch', async () => {
  const app = await createUpdatedApp();
  const stopIntercepting = app.api.interceptRequests(() => 'dropRequest');
  await unlockApp(app);
  expect(await findHome()).toBeVisible();

  stopIntercepting();
  await relaunchAndUnlock(app);

  expect(screen.getByText(NOTE)).toBeVisible();
});

test('a slow load neither delays nor interrupts work', async () => {
  const app = await createUpdatedApp();
  app.api.interceptRequests(
    () =>
      new Promise((resolve) => setTimeout(() => resolve(undefined), 2 * RELEASE_NOTES_TIMEOUT_MS)),
  );
  await unlockApp(app);
  expect(await findHome()).toBeVisible();

  await advanceTime(RELEASE_NOTES_TIMEOUT_MS);
  await advanceTime(RELEASE_NOTES_TIMEOUT_MS);

  expect(queryHome()).toBeVisible();
});

test('Profile reopens the notes offline, in either language', async () => {
  const app = await createReturningApp();
  app.api.interceptRequests(({ path, headers }) =>
    path === '/release-notes'
      ? { status: 200, body: { version: '1.0.0', items: [`Note (${headers['accept-language']})`] } }
      : undefined,
  );
  await renderApp(app);
  await act(() => app.device.network.setConnected(false));
  await relaunchAndUnlock(app);

  await openNotesFromProfile();
  expect(screen.getByText('Note (en)')).toBeVisible();
  await pressButtonAndSettle('Close');
  await pressButtonAndSettle(/Language/);
  await fireEvent.press(screen.getByRole('radio', { name: /Русский/ }));
  await pressButtonAndSettle(/Что нового/);

  expect(screen.getByText('Note (ru)')).toBeVisible();
});

test('Profile offers a retry when the notes are not on the phone', async () => {
  const app = await createUpdatedApp();
  const stopIntercepting = app.api.interceptRequests(() => 'dropRequest');
  await unlockApp(app);
  await advanceTime(RELEASE_NOTES_TIMEOUT_MS);
  await openNotesFromProfile();
  expect(screen.getByText('The notes aren’t on this phone yet')).toBeVisible();

  stopIntercepting();
  await pressButtonAndSettle('Try again');

  expect(screen.getByText(NOTE)).toBeVisible();
});

test('Profile shows progress while the notes load', async () => {
  const app = await createReturningApp();
  app.api.interceptRequests(({ path }) => (path === '/release-notes' ? 'hang' : undefined));
  await unlockApp(app);

  await openNotesFromProfile();

  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeVisible();
});

test('a version without notes opens Home, and Profile says so', async () => {
  const app = await createUpdatedApp();
  app.api.releaseNotes = [];
  await unlockApp(app);

  await openNotesFromProfile();

  expect(screen.getByText('There are no notes for version 1.1.0.')).toBeVisible();
});
