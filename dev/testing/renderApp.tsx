import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '@/App';
import { storeSeenVersion } from '@/features/releaseNotes/releaseNotesStorage';
import { loadServices } from '@/services/startServices';

import { restartFakeDevice } from './createFakeDevice';
import { advanceTime, pressButton } from './interactions';
import { createTestApp, SAMPLE_PHONE } from './testServices';
import type { TestApp } from './testServices';

// Drives the whole app, from start-up on. The tests that use it run on Jest's fake timers.

export const SAMPLE_PIN = '1234';

/** Long enough for the zero-delay timers of React Query and the navigator to run in turn. */
const SETTLE_DURATION_MS = 50;

export function settleApp(): Promise<void> {
  return advanceTime(SETTLE_DURATION_MS);
}

export async function pressButtonAndSettle(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await settleApp();
}

export async function renderApp(app = createTestApp()): Promise<TestApp> {
  await render(<App services={app.services} />);
  await settleApp();
  return app;
}

/** Stores a session and `SAMPLE_PIN`, with the release notes seen, as an earlier launch does. */
export async function createReturningApp(app = createTestApp()): Promise<TestApp> {
  const { api, device, services } = app;
  const session = { ...api.createSession(SAMPLE_PHONE), phone: SAMPLE_PHONE };
  await loadServices(services);
  await services.access.signIn(session);
  await services.access.setPin(SAMPLE_PIN);
  await storeSeenVersion(services, session.user.id);
  return createTestApp(restartFakeDevice(device), api);
}

/** Renders the app of a returning user and enters the PIN. */
export async function renderUnlockedApp(app?: TestApp): Promise<TestApp> {
  const renderedApp = await renderApp(await createReturningApp(app));
  await typePin(SAMPLE_PIN);
  return renderedApp;
}

/** Force-quits the app and opens it again. */
export async function relaunchApp({ api, device }: TestApp): Promise<TestApp> {
  const restartedDevice = restartFakeDevice(device);
  await screen.unmount();
  return renderApp(createTestApp(restartedDevice, api));
}

export async function typePin(pin: string): Promise<void> {
  for (const digit of pin) {
    await fireEvent.press(await screen.findByLabelText(digit));
    await settleApp();
  }
}

/** One of the two steps of setting a PIN. */
export async function submitNewPin(pin: string): Promise<void> {
  await typePin(pin);
  await pressButtonAndSettle('Continue');
}

export async function setNewPin(pin: string): Promise<void> {
  await submitNewPin(pin);
  await submitNewPin(pin);
}

export async function submitPhone(text = SAMPLE_PHONE): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Phone number'), text);
  await pressButtonAndSettle('Get code');
}

export async function typeCode(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Code from SMS'), text);
  await settleApp();
}

export async function signInByPhone({ api }: TestApp, phone = SAMPLE_PHONE): Promise<void> {
  await submitPhone(phone);
  await typeCode(api.sentSms.at(-1)!.code);
}

/** Keeps the app in the background for `durationMs`. `onBackground` runs at its start. */
export async function leaveApp(
  { device }: TestApp,
  durationMs: number,
  onBackground?: () => void,
): Promise<void> {
  await act(() => device.lifecycle.setVisibility('background'));
  onBackground?.();
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => device.lifecycle.setVisibility('foreground'));
  await settleApp();
}

/** Call it before rendering. The result presses Back, which Android offers to the newest handler first. */
export function mockHardwareBack(): () => Promise<void> {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    const callHandler = handler as () => unknown;
    handlers.add(callHandler);
    return { remove: () => handlers.delete(callHandler) };
  });
  return async () => {
    await act(() => void [...handlers].reverse().some((handler) => handler()));
    await settleApp();
  };
}

export function queryHome(): unknown {
  return screen.queryByRole('button', { name: 'New inspection' });
}

export function findHome(): Promise<unknown> {
  return screen.findByRole('button', { name: 'New inspection' });
}
