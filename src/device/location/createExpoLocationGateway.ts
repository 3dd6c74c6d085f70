import {
  Location,
  LocationAccuracy,
  type LocationPermissionResponse,
  LocationProfile,
  LocationProvider,
} from 'expo-location/next';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../types';
import type { LocationAccess, LocationGateway, Position } from './LocationGateway';

/** iOS 17 and later pause live updates while the phone is stationary, which lets the fix expire. */
const IOS_RESTART_DELAY_MS = 30_000;

function determineAccess({
  granted,
  status,
  accuracy,
}: LocationPermissionResponse): LocationAccess {
  // This comes first because iOS reports the permission as denied while services are off.
  if (!Location.hasLocationServicesEnabled()) return 'servicesOff';
  if (!granted) return status === 'undetermined' ? 'undetermined' : 'denied';
  return accuracy === LocationAccuracy.REDUCED ? 'approximate' : 'granted';
}

function watchPosition(listener: (position: Position) => void): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  // `handle.restart()` keeps the current subscription unless the profile has changed.
  const restartUpdates = (): void => {
    handle.pause();
    handle.resume();
  };
  const handle = Location.watchPosition({
    // Android's default profile prefers Wi-Fi and cell positioning, which needs a network.
    profile: LocationProfile.OTHER_NAVIGATION,
    onPosition({ coordinates, horizontalAccuracy, timestamp, mocked }) {
      if (Platform.OS === 'ios') {
        clearTimeout(restartTimer);
        restartTimer = setTimeout(restartUpdates, IOS_RESTART_DELAY_MS);
      }
      listener({
        lat: coordinates.latitude,
        lon: coordinates.longitude,
        accuracyMeters: horizontalAccuracy,
        timestamp: Math.round(timestamp),
        isMocked: mocked,
      });
    },
  });
  return () => {
    clearTimeout(restartTimer);
    handle.dispose();
  };
}

/** Uses `expo-location/next`, because the root API needs Google Play services on Android. */
export function createExpoLocationGateway(): LocationGateway {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) Location.setLocationProvider(LocationProvider.Android());
  return {
    getAccess: async () => determineAccess(await Location.getForegroundPermissions()),
    requestAccess: async () => determineAccess(await Location.requestForegroundPermissions()),
    canOpenServicesSwitch: isAndroid,
    async openServicesSwitch() {
      await Location.enableLocationServices();
    },
    watchPosition,
  };
}
