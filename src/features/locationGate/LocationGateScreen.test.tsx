import { act, screen } from '@testing-library/react-native';

import { FIX_TIMEOUT_MS } from '@/domain/fix';
import type { FakeDeviceSettings } from '@dev/gateways/FakeDeviceState';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import {
  advanceTime,
  findHome,
  leaveApp,
  pressButton,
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

  await pressButton('Allow location access');

  expect(await findHome()).toBeVisible();
});

test('a declined prompt leads to the settings', async () => {
  await openApp({ access: 'undetermined', promptAnswer: 'denied' });

  await pressButton('Allow location access');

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

    await pressButton('Open settings');
    await leaveApp(app, 10_000, () => app.device.location.setAccess('granted'));

    expect(app.device.lifecycle.openSettingsCount).toBe(1);
    expect(await findHome()).toBeVisible();
  },
);

test('"Try again" says when nothing has changed', async () => {
  await openApp({ access: 'denied' });

  await pressButton('Try again');

  expect(screen.getByRole('alert')).toHaveTextContent(/Still not allowed/);
});

test('location services are turned on by the system prompt', async () => {
  await openApp({ access: 'servicesOff' });

  await pressButton('Turn on location');

  expect(await findHome()).toBeVisible();
});

test('without a system prompt for location services, the settings open', async () => {
  const { device } = await openApp({ access: 'servicesOff', canEnableServices: false });

  await pressButton('Turn on location');

  expect(device.lifecycle.openSettingsCount).toBe(1);
});

test('iOS gets directions to the location services switch', async () => {
  await openApp({ access: 'servicesOff' });

  expect(screen.getByText(/Privacy & Security → Location Services/)).toBeVisible();
});

test('the search times out after 20 s, and Retry starts it again', async () => {
  await openApp({ position: null });
  expect(getHeading('Finding your location')).toBeVisible();

  await advanceTime(FIX_TIMEOUT_MS);
  expect(screen.getByText('Location unavailable, move to open sky and retry')).toBeVisible();
  await pressButton('Retry');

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
  await pressButton('Profile');

  await leaveApp(app, 10_000, () => app.device.location.setAccess('servicesOff'));
  expect(screen.queryByText(/Employee ID/)).toBeNull();
  await pressButton('Turn on location');

  expect(screen.getByText(/Employee ID/)).toBeVisible();
});
