import { getPositionNorthOfDepot, TAIGA_DEPOT } from '@dev/gateways/positions';
import { createFakeDevice } from '@dev/testing/createFakeDevice';

import { createLocationTracker, LocationUnavailableError } from './locationTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTracker(device) {
  const tracker = createLocationTracker(device);
  tracker.start();
  await jest.advanceTimersByTimeAsync(0);
  return tracker;
}

/** Resolves to the fix, or to the error of a rejected request. */
async function requestFixAndWait(tracker) {
  const outcome = tracker.requestFix().catch((error) => error);
  await jest.advanceTimersByTimeAsync(20_000);
  return outcome;
}

test('a fix older than 2 minutes is replaced by the new position', async () => {
  const device = createFakeDevice();
  const tracker = await startTracker(device);
  device.location.setPosition(null);
  await jest.advanceTimersByTimeAsync(121_000);

  const fix = tracker.requestFix();
  await jest.advanceTimersByTimeAsync(5000);
  device.location.setPosition(getPositionNorthOfDepot(300));

  expect(await fix).toMatchObject(getPositionNorthOfDepot(300));
});

test('a fix older than 2 minutes is not reused when no new one arrives in 20 s', async () => {
  const device = createFakeDevice();
  const tracker = await startTracker(device);
  device.location.setPosition(null);
  await jest.advanceTimersByTimeAsync(121_000);

  expect(await requestFixAndWait(tracker)).toBeInstanceOf(LocationUnavailableError);
});

test('a fix of 119 s is still used without a signal', async () => {
  const device = createFakeDevice();
  const tracker = await startTracker(device);
  device.location.setPosition(null);
  await jest.advanceTimersByTimeAsync(119_000);

  expect(await tracker.requestFix()).toMatchObject(TAIGA_DEPOT);
});

test.each([101, 0, -1, null])('a reading with accuracy %s is refused', async (accuracyMeters) => {
  const device = createFakeDevice();
  device.location.setPosition({ accuracyMeters });

  expect(await requestFixAndWait(await startTracker(device))).toBeInstanceOf(
    LocationUnavailableError,
  );
});

test('an old cached reading is refused', async () => {
  const device = createFakeDevice();
  device.location.setPosition(null);
  device.location.setCachedPosition(600_000);

  expect(await requestFixAndWait(await startTracker(device))).toBeInstanceOf(
    LocationUnavailableError,
  );
});

test.each([3, -3])(
  'a live reading is accepted with the clock off by %d hours',
  async (hourCount) => {
    const device = createFakeDevice();
    device.clock.setOffset(hourCount * 3_600_000);

    expect(await requestFixAndWait(await startTracker(device))).toMatchObject(TAIGA_DEPOT);
  },
);

test('a mocked reading is accepted and flagged', async () => {
  const device = createFakeDevice();
  device.location.setPosition({ isMocked: true });

  expect(await (await startTracker(device)).requestFix()).toMatchObject({ isMocked: true });
});

test('a fix from before the app went to the background is not reused', async () => {
  const device = createFakeDevice();
  const tracker = await startTracker(device);
  device.lifecycle.setVisibility('background');
  device.location.setPosition(null);
  device.lifecycle.setVisibility('foreground');

  expect(await requestFixAndWait(tracker)).toBeInstanceOf(LocationUnavailableError);
});

test('a request fails at once when access was revoked', async () => {
  const device = createFakeDevice();
  const tracker = await startTracker(device);
  device.location.setAccess('denied');

  await expect(tracker.requestFix()).rejects.toThrow('access is "denied"');
});

test('the launch fix stays the first one', async () => {
  const device = createFakeDevice();
  const tracker = await startTracker(device);

  device.location.setPosition(getPositionNorthOfDepot(300));

  expect(tracker.store.getState().launchFix).toMatchObject(TAIGA_DEPOT);
});

test('no watch starts while the app is in the background', async () => {
  const device = createFakeDevice();
  await startTracker(device);

  device.lifecycle.setVisibility('background');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.location.watchCount).toBe(0);
});
