import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { PhotoTarget } from '@/domain/photoTarget';

import type { FinishedCapture } from './pendingCapture';

export type CaptureFailure =
  | 'permissionDenied'
  | 'permissionBlocked'
  | 'locationUnavailable'
  | 'cameraFailed'
  /** The camera opened and its result was lost. */
  | 'interrupted';

export type CaptureState =
  | { phase: 'idle' | 'locating' | 'capturing' }
  /** The user closed the system camera without a photo. */
  | { phase: 'cancelled' }
  | { phase: 'failed'; failure: CaptureFailure; target: PhotoTarget }
  /** The camera's file exists and has no record. In `unsaved`, storing it has failed. */
  | { phase: 'saving' | 'unsaved'; capture: FinishedCapture };

export function createCaptureStore(): StoreApi<CaptureState> {
  return createStore<CaptureState>(() => ({ phase: 'idle' }));
}
