import { isRunningInExpoGo } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { CountryCode } from 'libphonenumber-js';

import type { AppInfo } from './AppInfo';

export function getExpoAppInfo(): AppInfo {
  const config = Constants.expoConfig;
  // In Expo Go the native version is Expo Go's own.
  const version = isRunningInExpoGo() ? config?.version : nativeApplicationVersion;
  const phoneRegion = config?.extra?.phoneRegion as CountryCode | undefined;
  if (!version || !phoneRegion) {
    throw new Error('The app config must set version and extra.phoneRegion');
  }
  return { version, languageCode: getLocales()[0].languageCode, phoneRegion };
}
