import type { CameraGateway } from '@/device/camera/CameraGateway';
import type { PermissionResult } from '@/device/types';

import type { FakeFileGateway, FileBytes } from './FakeFileGateway';
import { GRAY_JPEG } from './media/grayJpeg';

/**
 * `activityDestroyed`: the promise never settles, and the photo becomes the pending capture.
 * `processKilled`: the promise never settles, and the photo is lost.
 */
export type CaptureOutcome = 'photo' | 'cancel' | 'failure' | 'activityDestroyed' | 'processKilled';

export interface CameraState {
  permission: PermissionResult;
  nextOutcome: CaptureOutcome;
  /** The number of the photo that `takePendingCapture` returns. */
  pendingPhotoNumber: number | null;
  captureCount: number;
}

export type PhotoSource = (photoNumber: number) => Promise<FileBytes>;

export class FakeCameraGateway implements CameraGateway {
  private userReturn: Promise<void> = Promise.resolve();

  constructor(
    private readonly state: CameraState,
    private readonly files: FakeFileGateway,
    private readonly createPhoto: PhotoSource = () => Promise.resolve(GRAY_JPEG),
  ) {}

  /** How many times the camera has opened. */
  get captureCount(): number {
    return this.state.captureCount;
  }

  requestPermission(): Promise<PermissionResult> {
    return Promise.resolve(this.state.permission);
  }

  async capturePhoto(): Promise<string | null> {
    const { permission, nextOutcome, captureCount: photoNumber } = this.state;
    if (permission !== 'granted') throw new Error(`Cannot capture with permission=${permission}`);
    this.state.nextOutcome = 'photo';
    this.state.captureCount += 1;
    if (nextOutcome === 'activityDestroyed') this.state.pendingPhotoNumber = photoNumber;
    await this.userReturn;
    switch (nextOutcome) {
      case 'photo':
        return this.writePhoto(photoNumber);
      case 'cancel':
        return null;
      case 'failure':
        throw new Error('Camera is unavailable');
      case 'activityDestroyed':
      case 'processKilled':
        return new Promise<never>(() => undefined);
    }
  }

  takePendingCapture(): Promise<string | null> {
    const photoNumber = this.state.pendingPhotoNumber;
    this.state.pendingPhotoNumber = null;
    return photoNumber === null ? Promise.resolve(null) : this.writePhoto(photoNumber);
  }

  setPermission(permission: PermissionResult): void {
    this.state.permission = permission;
  }

  /** Applies to one capture. Later captures return a photo. */
  setNextOutcome(outcome: CaptureOutcome): void {
    this.state.nextOutcome = outcome;
  }

  /** Keeps the camera open until the returned function is called. */
  deferCapture(): () => void {
    let finishCapture = (): void => undefined;
    this.userReturn = new Promise((resolve) => (finishCapture = resolve));
    return finishCapture;
  }

  private async writePhoto(photoNumber: number): Promise<string> {
    return this.files.createTemporaryFile('jpg', await this.createPhoto(photoNumber));
  }
}
