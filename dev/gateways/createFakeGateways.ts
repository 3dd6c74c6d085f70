import type { Device } from '@/device/Device';

import { FakeAudioGateway } from './FakeAudioGateway';
import { FakeCameraGateway, type PhotoSource } from './FakeCameraGateway';
import { FakeClipboardGateway } from './FakeClipboardGateway';
import { FakeClock } from './FakeClock';
import type { FakeDeviceState } from './FakeDeviceState';
import type { FakeFileGateway } from './FakeFileGateway';
import { FakeGalleryGateway } from './FakeGalleryGateway';
import { FakeHapticsGateway } from './FakeHapticsGateway';
import { FakeImageGateway, type JpegResizer } from './FakeImageGateway';
import { FakeLifecycleGateway } from './FakeLifecycleGateway';
import { FakeLocationGateway } from './FakeLocationGateway';
import { FakeNetworkGateway } from './FakeNetworkGateway';
import { FakePdfGateway, type ShareSheet } from './FakePdfGateway';
import { FakePushGateway } from './FakePushGateway';
import { FakeSecureStoreGateway } from './FakeSecureStoreGateway';

/** The part of a device that is the same on Node and in the browser. */
export interface FakeGateways extends Omit<Device, 'crypto' | 'sql'> {
  state: FakeDeviceState;
  audio: FakeAudioGateway;
  camera: FakeCameraGateway;
  clipboard: FakeClipboardGateway;
  clock: FakeClock;
  files: FakeFileGateway;
  gallery: FakeGalleryGateway;
  haptics: FakeHapticsGateway;
  images: FakeImageGateway;
  lifecycle: FakeLifecycleGateway;
  location: FakeLocationGateway;
  network: FakeNetworkGateway;
  pdf: FakePdfGateway;
  push: FakePushGateway;
  secureStore: FakeSecureStoreGateway;
}

interface FakeGatewayOptions {
  state: FakeDeviceState;
  files: FakeFileGateway;
  createPhoto?: PhotoSource;
  resizeJpeg?: JpegResizer;
  showShareSheet?: ShareSheet;
}

export function createFakeGateways(options: FakeGatewayOptions): FakeGateways {
  const { state, files } = options;
  const lifecycle = new FakeLifecycleGateway();
  return {
    state,
    appInfo: state.appInfo,
    audio: new FakeAudioGateway(state.audio, files, lifecycle),
    camera: new FakeCameraGateway(state.camera, files, options.createPhoto),
    clipboard: new FakeClipboardGateway(state.clipboard),
    clock: new FakeClock(state.clock),
    files,
    gallery: new FakeGalleryGateway(state.gallery, files),
    haptics: new FakeHapticsGateway(),
    images: new FakeImageGateway(files, options.resizeJpeg),
    lifecycle,
    location: new FakeLocationGateway(state.location, lifecycle),
    network: new FakeNetworkGateway(state.network),
    pdf: new FakePdfGateway(options.showShareSheet),
    push: new FakePushGateway(),
    secureStore: new FakeSecureStoreGateway(state.secureStore),
  };
}
