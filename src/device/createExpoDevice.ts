import { getExpoAppInfo } from './appInfo/getExpoAppInfo';
import { createExpoAudioGateway } from './audio/createExpoAudioGateway';
import { createExpoCameraGateway } from './camera/createExpoCameraGateway';
import { expoClipboardGateway } from './clipboard/expoClipboardGateway';
import { systemClock } from './clock/systemClock';
import { expoCryptoGateway } from './crypto/expoCryptoGateway';
import type { Device } from './Device';
import { expoFileGateway } from './files/expoFileGateway';
import { expoGalleryGateway } from './gallery/expoGalleryGateway';
import { expoHapticsGateway } from './haptics/expoHapticsGateway';
import { expoImageGateway } from './images/expoImageGateway';
import { createExpoLifecycleGateway } from './lifecycle/createExpoLifecycleGateway';
import { createExpoLocationGateway } from './location/createExpoLocationGateway';
import { createNetInfoGateway } from './network/createNetInfoGateway';
import { expoPdfGateway } from './pdf/expoPdfGateway';
import { emptyPushGateway } from './push/emptyPushGateway';
import { expoSecureStoreGateway } from './secureStore/expoSecureStoreGateway';
import { ExpoSqlConnection } from './sql/ExpoSqlConnection';

export function createExpoDevice(apiUrl: string): Device {
  const lifecycle = createExpoLifecycleGateway();
  return {
    appInfo: getExpoAppInfo(),
    audio: createExpoAudioGateway(lifecycle),
    camera: createExpoCameraGateway(),
    clipboard: expoClipboardGateway,
    clock: systemClock,
    crypto: expoCryptoGateway,
    files: expoFileGateway,
    gallery: expoGalleryGateway,
    haptics: expoHapticsGateway,
    images: expoImageGateway,
    lifecycle,
    location: createExpoLocationGateway(),
    network: createNetInfoGateway(apiUrl),
    pdf: expoPdfGateway,
    push: emptyPushGateway,
    secureStore: expoSecureStoreGateway,
    sql: new ExpoSqlConnection(),
  };
}
