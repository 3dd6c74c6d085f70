import { act, screen } from '@testing-library/react-native';

import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { ACCESS_POLL_INTERVAL_MS } from '@/services/locationTracker';
import type { FakeDeviceSettings } from '@dev/gateways/FakeDeviceState';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { advanceTime } from '@dev/testing/interactions';
import {
  findHome,
  leaveApp,
  pressButtonAndSettle,
  queryHome,
  renderUnlockedApp,
} from '@dev/testing/renderApp';
import { createTestApp } from '@dev/testing/testServices';

jest.useFakeTimers();

function openApp(location: FakeDeviceSettings['location']) {
  return renderUnlockedApp(createTestApp(createFakeDevice({ location })));
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

test('permission is requested only after the explanation', async () => {
  const { device } = await openApp({ access: 'undetermined' });
  expect(device.location.promptCount).toBe(0);

  await pressButtonAndSettle('Allow location access');

  expect(await findHome()).toBeVisible();
});

test('a declined prompt leads to the settings', async () => {
  await openApp({ access: 'undetermined', promptAnswer: 'denied' });

  await pressButtonAndSettle('Allow location access');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test.each([
  { access: 'denied', title: 'Location is needed' },
  { access: 'approximate', title: 'Precise location is needed' },
  { access: 'servicesOff', title: 'Location is turned off' },
] as const)(
  'access $access blocks Home until it is granted in the settings',
  async ({ access, title }) => {
    const app = await openApp({ access });
    expect(getHeading(title)).toBeVisible();
    expect(queryHome()).toBeNull();

    await pressButtonAndSettle('Open settings');
    await leaveApp(app, 10_000, () => app.device.location.setAccess('granted'));

    expect(app.device.lifecycle.openSettingsCount).toBe(1);
    expect(await findHome()).toBeVisible();
  },
);

test('"Try again" says when nothing has changed', async () => {
  await openApp({ access: 'denied' });

  await pressButtonAndSettle('Try again');

  expect(screen.getByRole('alert')).toHaveTextContent(/Still not allowed/);
});

test('location services are turned on at the system switch', async () => {
  await openApp({ access: 'servicesOff' });

  await pressButtonAndSettle('Turn on location');

  expect(await findHome()).toBeVisible();
});

test('returning with the services still off does not open the settings again', async () => {
  const { device } = await openApp({ access: 'servicesOff', servicesSwitchAnswer: 'servicesOff' });

  await pressButtonAndSettle('Turn on location');

  expect(getHeading('Location is turned off')).toBeVisible();
  expect(device.lifecycle.openSettingsCount).toBe(0);
});

test('a phone that cannot open the location services switch gets directions to it', async () => {
  await openApp({ access: 'servicesOff', canOpenServicesSwitch: false });

  expect(screen.getByText(/Privacy & Security → Location Services/)).toBeVisible();
  expect(screen.getByRole('button')).toHaveTextContent('Open settings');
});

test('the search times out after 20 s, and Retry starts it again', async () => {
  await openApp({ position: null });
  expect(getHeading('Finding your location')).toBeVisible();

  await advanceTime(FIX_TIMEOUT_MS);
  expect(screen.getByText('Location unavailable, move to open sky and retry')).toBeVisible();
  await pressButtonAndSettle('Retry');

  expect(getHeading('Finding your location')).toBeVisible();
});

test('a fix after the timeout opens the gate without a press', async () => {
  const { device } = await openApp({ position: null });
  await advanceTime(FIX_TIMEOUT_MS);

  await act(() => device.location.setPosition({}));

  expect(await findHome()).toBeVisible();
});

test('a lost signal after the first fix does not block', async () => {
  const app = await openApp({});

  await leaveApp(app, 180_000, () => app.device.location.setPosition(null));

  expect(queryHome()).toBeVisible();
});

test('lost access blocks the open screen, which returns with the access', async () => {
  const app = await openApp({});
  await pressButtonAndSettle('Profile');

  await leaveApp(app, 10_000, () => app.device.location.setAccess('servicesOff'));
  expect(screen.queryByText(/Employee ID/)).toBeNull();
  await pressButtonAndSettle('Turn on location');

  expect(screen.getByText(/Employee ID/)).toBeVisible();
});

test('services switched off in quick settings block the app without a pause', async () => {
  const { device } = await openApp({});

  device.location.setAccess('servicesOff');
  await advanceTime(ACCESS_POLL_INTERVAL_MS);

  expect(getHeading('Location is turned off')).toBeVisible();
  expect(queryHome()).toBeNull();
});

test('services switched on in quick settings open the gate without a press', async () => {
  const { device } = await openApp({ access: 'servicesOff' });

  device.location.setAccess('granted');
  await advanceTime(ACCESS_POLL_INTERVAL_MS);

  expect(queryHome()).toBeVisible();
});
