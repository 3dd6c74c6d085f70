import type { AppInfo } from '@/device/appInfo/AppInfo';
import type { NetworkState } from '@/device/network/NetworkGateway';

import type { AudioState } from './FakeAudioGateway';
import type { CameraState } from './FakeCameraGateway';
import type { ClipboardState } from './FakeClipboardGateway';
import type { ClockState } from './FakeClock';
import type { FileState } from './FakeFileGateway';
import type { GalleryState } from './FakeGalleryGateway';
import type { LocationState } from './FakeLocationGateway';
import type { SecureStoreState } from './FakeSecureStoreGateway';
import { TAIGA_DEPOT } from './positions';

/** What outlives a launch, apart from files and the database. It is plain JSON. */
export interface FakeDeviceState {
  appInfo: AppInfo;
  audio: AudioState;
  camera: CameraState;
  clipboard: ClipboardState;
  clock: ClockState;
  files: FileState;
  gallery: GalleryState;
  location: LocationState;
  network: NetworkState;
  secureStore: SecureStoreState;
}

export type FakeDeviceSettings = {
  [Section in keyof FakeDeviceState]?: Partial<FakeDeviceState[Section]>;
};

/** By default: online, every permission granted, at Taiga depot. */
export function createFakeDeviceState(settings: FakeDeviceSettings = {}): FakeDeviceState {
  return {
    appInfo: { version: '1.0.0', languageCode: 'en', phoneRegion: 'RU', ...settings.appInfo },
    audio: { permission: 'granted', unfinishedRecordingCount: 0, ...settings.audio },
    camera: {
      permission: 'granted',
      nextOutcome: 'photo',
      pendingPhotoNumber: null,
      captureCount: 0,
      ...settings.camera,
    },
    clipboard: { text: '', ...settings.clipboard },
    clock: { offsetMs: 0, ...settings.clock },
    files: {
      containerNumber: 1,
      temporaryFileCount: 0,
      freeBytes: 32e9,
      areWritesFailing: false,
      ...settings.files,
    },
    gallery: { permission: 'granted', savedUris: [], ...settings.gallery },
    location: {
      access: 'granted',
      promptAnswer: 'granted',
      canOpenServicesSwitch: true,
      servicesSwitchAnswer: 'granted',
      position: TAIGA_DEPOT,
      cachedPosition: null,
      ...settings.location,
    },
    network: { isConnected: true, isReachable: true, ...settings.network },
    secureStore: { items: {}, isAvailable: true, ...settings.secureStore },
  };
}
