import type { StoreApi } from 'zustand';

import type { PhotoTarget } from '@/domain/photoTarget';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import type { CoreServices } from '../createServices';
import { showWriteFailure } from '../showWriteFailure';
import { createCaptureStore } from './captureStore';
import type { CaptureFailure, CaptureState } from './captureStore';
import { deletePendingCapture, findPendingCapture, storePendingCapture } from './pendingCapture';
import type { FinishedCapture, PendingCapture } from './pendingCapture';
import { storePhoto } from './storePhoto';

/** How long after a return to the foreground the camera's result can still arrive. */
export const CAMERA_RESULT_TIMEOUT_MS = 3000;

export interface PhotoCapture {
  store: StoreApi<CaptureState>;
  /** Asks for permission and a fix, opens the camera and stores the photo. It may never settle. */
  takePhoto(userId: string, target: PhotoTarget): Promise<void>;
  /** Clears a failure and cancels an attempt that has no photo yet. A late photo is still stored. */
  cancelAttempt(): void;
  retryUnsavedPhoto(): Promise<void>;
  discardUnsavedPhoto(): Promise<void>;
  /** Finishes the capture that an earlier process or a destroyed activity left. */
  recoverCapture(userId: string): Promise<void>;
  /** Looks for the result of a camera that this process opened. Call it on each return to the foreground. */
  checkOpenCamera(): Promise<void>;
}

export function createPhotoCapture(services: CoreServices): PhotoCapture {
  const { camera, clock, crypto, files, haptics } = services.device;
  const { keyValues } = services.repositories;
  const store = createCaptureStore();
  /** The capture whose camera has not returned a result. */
  let openCapture: PendingCapture | null = null;

  function setState(state: CaptureState): CaptureState {
    store.setState(state, true);
    return state;
  }

  function fail(failure: CaptureFailure, target: PhotoTarget): void {
    setState({ phase: 'failed', failure, target });
  }

  async function endCapture(capture: PendingCapture, nextState: CaptureState): Promise<void> {
    await deletePendingCapture(keyValues, capture);
    if (capture.temporaryUri) files.deleteTemporaryFile(capture.temporaryUri);
    setState(nextState);
  }

  function requestRetake(capture: PendingCapture): Promise<void> {
    return endCapture(capture, { phase: 'failed', failure: 'interrupted', target: capture });
  }

  async function saveCapture(capture: FinishedCapture): Promise<void> {
    // The system can empty the cache while a photo waits to be saved.
    if (!files.hasTemporaryFile(capture.temporaryUri)) return requestRetake(capture);
    setState({ phase: 'saving' });
    try {
      await storePendingCapture(keyValues, capture);
      await storePhoto(services, capture);
      await endCapture(capture, { phase: 'idle' });
      haptics.play('success');
    } catch (error) {
      setState({ phase: 'unsaved', capture });
      showWriteFailure(services, error);
    }
  }

  function saveOrRequestRetake(capture: PendingCapture, uri: string | null): Promise<void> {
    openCapture = null;
    return uri ? saveCapture({ ...capture, temporaryUri: uri }) : requestRetake(capture);
  }

  async function openCamera(capture: PendingCapture): Promise<void> {
    openCapture = capture;
    let temporaryUri: string | null;
    try {
      temporaryUri = await camera.capturePhoto();
    } catch {
      return await endCapture(capture, {
        phase: 'failed',
        failure: 'cameraFailed',
        target: capture,
      });
    } finally {
      if (openCapture === capture) openCapture = null;
    }
    if (!temporaryUri) return endCapture(capture, { phase: 'cancelled' });
    return saveCapture({ ...capture, temporaryUri, takenAt: getTimestamp(clock) });
  }

  async function takePhoto(userId: string, target: PhotoTarget): Promise<void> {
    if (!['idle', 'cancelled', 'failed'].includes(store.getState().phase)) return;
    const locatingState = setState({ phase: 'locating' });
    const permission = await camera.requestPermission().catch(() => 'denied');
    const fix =
      permission === 'granted' ? await services.location.requestFix().catch(() => null) : null;
    const isCancelled = store.getState() !== locatingState;
    if (isCancelled) return;
    if (permission === 'denied') return fail('permissionDenied', target);
    if (permission === 'blocked') return fail('permissionBlocked', target);
    if (!fix) return fail('locationUnavailable', target);

    const photoId = crypto.createUuid();
    const takenAt = getTimestamp(clock);
    const capture = { ...target, userId, photoId, fix, takenAt, temporaryUri: null };
    setState({ phase: 'capturing' });
    try {
      await storePendingCapture(keyValues, capture);
    } catch (error) {
      setState({ phase: 'idle' });
      return showWriteFailure(services, error);
    }
    return openCamera(capture);
  }

  async function checkOpenCamera(): Promise<void> {
    const capture = openCapture;
    if (!capture) return;
    let uri = await camera.takePendingCapture();
    if (!uri) {
      // Android reports the foreground before it delivers the camera's result.
      await new Promise<void>((resolve) => setTimeout(resolve, CAMERA_RESULT_TIMEOUT_MS));
      if (openCapture !== capture) return;
      uri = await camera.takePendingCapture();
    }
    if (openCapture === capture) await saveOrRequestRetake(capture, uri);
  }

  return {
    store,
    takePhoto,
    checkOpenCamera,

    cancelAttempt() {
      if (!['saving', 'unsaved'].includes(store.getState().phase)) setState({ phase: 'idle' });
    },

    async retryUnsavedPhoto() {
      const state = store.getState();
      if (state.phase === 'unsaved') await saveCapture(state.capture);
    },

    async discardUnsavedPhoto() {
      const state = store.getState();
      if (state.phase === 'unsaved') await endCapture(state.capture, { phase: 'idle' });
    },

    async recoverCapture(userId) {
      if (openCapture) return checkOpenCamera();
      const state = store.getState();
      if (state.phase === 'saving') return;
      if (state.phase === 'unsaved' && state.capture.userId === userId) return;
      // Another user's state ends here. Their marker stays for their next sign-in.
      setState({ phase: 'idle' });
      const capture = await findPendingCapture(keyValues, userId);
      if (!capture) return;
      const uri = capture.temporaryUri ?? (await camera.takePendingCapture());
      await saveOrRequestRetake(capture, uri);
    },
  };
}
