import { Location } from 'expo-location/next';
import { Platform } from 'react-native';

import { createExpoLocationGateway } from './createExpoLocationGateway';

jest.mock('expo-location/next', () => ({
  Location: {
    enableLocationServices: jest.fn(async () => true),
    getForegroundPermissions: jest.fn(),
    hasLocationServicesEnabled: jest.fn(),
    setLocationProvider: jest.fn(),
    watchPosition: jest.fn(() => ({ dispose: jest.fn(), pause: jest.fn(), resume: jest.fn() })),
  },
  LocationAccuracy: { REDUCED: 'reduced' },
  LocationProfile: { OTHER_NAVIGATION: 'otherNavigation' },
  LocationProvider: { Android: () => 'android-provider' },
}));

const READING = {
  coordinates: { latitude: 56.06, longitude: 85.62 },
  horizontalAccuracy: null,
  timestamp: 1000.6,
  mocked: true,
};

function startWatch() {
  const listener = jest.fn();
  const unsubscribe = createExpoLocationGateway().watchPosition(listener);
  const { calls, results } = (Location.watchPosition as jest.Mock).mock;
  return { listener, unsubscribe, options: calls[0][0], handle: results[0]!.value };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  ['granted', true, { granted: true, accuracy: 'full' }],
  ['approximate', true, { granted: true, accuracy: 'reduced' }],
  ['undetermined', true, { granted: false, status: 'undetermined' }],
  ['denied', true, { granted: false, status: 'denied' }],
  ['servicesOff', false, { granted: true, accuracy: 'full' }],
  ['servicesOff', false, { granted: false, status: 'denied' }],
])(
  'reports %s with services enabled=%s and permission %j',
  async (expected, isEnabled, response) => {
    jest.mocked(Location.hasLocationServicesEnabled).mockReturnValue(isEnabled);
    (Location.getForegroundPermissions as jest.Mock).mockResolvedValue(response);

    expect(await createExpoLocationGateway().getAccess()).toBe(expected);
  },
);

it('delivers a reading with a whole timestamp, its unknown accuracy and its mocked flag', () => {
  const { listener, options } = startWatch();
  options.onPosition(READING);

  expect(listener).toHaveBeenCalledWith({
    lat: 56.06,
    lon: 85.62,
    accuracyMeters: null,
    timestamp: 1001,
    isMocked: true,
  });
});

it('watches with the high-accuracy profile', () => {
  expect(startWatch().options.profile).toBe('otherNavigation');
});

it('resubscribes on iOS after readings stop', () => {
  const { options, handle } = startWatch();
  options.onPosition(READING);
  jest.advanceTimersByTime(30_000);

  expect(handle.pause).toHaveBeenCalledTimes(1);
  expect(handle.resume).toHaveBeenCalledTimes(1);
});

it('disposes the watch and never resumes it after unsubscribing', () => {
  const { options, handle, unsubscribe } = startWatch();
  options.onPosition(READING);
  unsubscribe();
  jest.advanceTimersByTime(30_000);

  expect(handle.dispose).toHaveBeenCalled();
  expect(handle.resume).not.toHaveBeenCalled();
});

it('selects the system provider instead of Play services on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createExpoLocationGateway();

  expect(Location.setLocationProvider).toHaveBeenCalledWith('android-provider');
});

it.each([
  ['android', true],
  ['ios', false],
] as const)('on %s, canOpenServicesSwitch is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createExpoLocationGateway().canOpenServicesSwitch).toBe(expected);
});
