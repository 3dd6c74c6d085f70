import type { AppInfo } from './appInfo/AppInfo';
import type { AudioGateway } from './audio/AudioGateway';
import type { CameraGateway } from './camera/CameraGateway';
import type { ClipboardGateway } from './clipboard/ClipboardGateway';
import type { Clock } from './clock/Clock';
import type { CryptoGateway } from './crypto/CryptoGateway';
import type { FileGateway } from './files/FileGateway';
import type { GalleryGateway } from './gallery/GalleryGateway';
import type { HapticsGateway } from './haptics/HapticsGateway';
import type { ImageGateway } from './images/ImageGateway';
import type { LifecycleGateway } from './lifecycle/LifecycleGateway';
import type { LocationGateway } from './location/LocationGateway';
import type { NetworkGateway } from './network/NetworkGateway';
import type { PdfGateway } from './pdf/PdfGateway';
import type { PushGateway } from './push/PushGateway';
import type { SecureStoreGateway } from './secureStore/SecureStoreGateway';
import type { SqlConnection } from './sql/SqlConnection';

/** Everything that the app needs from the phone. */
export interface Device {
  appInfo: AppInfo;
  audio: AudioGateway;
  camera: CameraGateway;
  clipboard: ClipboardGateway;
  clock: Clock;
  crypto: CryptoGateway;
  files: FileGateway;
  gallery: GalleryGateway;
  haptics: HapticsGateway;
  images: ImageGateway;
  lifecycle: LifecycleGateway;
  location: LocationGateway;
  network: NetworkGateway;
  pdf: PdfGateway;
  push: PushGateway;
  secureStore: SecureStoreGateway;
  sql: SqlConnection;
}
