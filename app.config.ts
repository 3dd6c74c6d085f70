import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

import englishLocale from './locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.wheeltap.inspector';
const BRAND_COLOR = '#0A6B4D';
const permissionTexts = englishLocale.ios;

// Expo sets NODE_ENV to production for a release bundle. Release builds refuse cleartext HTTP on
// both platforms, so any other address would give an app that can never connect.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, got ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Wheeltap',
  slug: 'wheeltap',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ru: './locales/ru.json' },
  extra: { phoneRegion: 'RU' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    // Libraries and the project template add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    // `microphonePermission: false` here would remove the microphone from the whole app.
    ['expo-image-picker', { cameraPermission: permissionTexts.NSCameraUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'ru'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationFullAccuracyPermission: permissionTexts.ExpoLocationFullAccuracy,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    // Its backup rules also keep the database and media out of Android's device transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

// With a source map, Hermes leaves debug information out of the bytecode. Android does so by default.
export default withXcodeProject(config, (project) => {
  project.modResults.addBuildProperty(
    'SOURCEMAP_FILE',
    '"$(SRCROOT)/main.jsbundle.map"',
    'Release',
  );
  return project;
});
