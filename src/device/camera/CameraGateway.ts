import type { PermissionResult } from '../types';

export interface CameraGateway {
  requestPermission(): Promise<PermissionResult>;
  /**
   * Opens the system camera. Resolves to a temporary URI, or null when cancelled.
   * On Android the promise may never settle if the system destroys the activity, and later
   * calls then reject until the app restarts.
   */
  capturePhoto(): Promise<string | null>;
  /** The temporary URI of a capture that outlived its activity. It can be read once. */
  takePendingCapture(): Promise<string | null>;
}
