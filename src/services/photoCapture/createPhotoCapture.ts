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

/** How long after a return to the foreground a missing result leads to a retake request. */
export const CAMERA_RESULT_TIMEOUT_MS = 3000;
/** How long after a retake request the gateway is still polled for the result. */
export const LATE_RESULT_TIMEOUT_MS = 60_000;
const RESULT_POLL_INTERVAL_MS = 1000;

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
  let hasRequestedRetake = false;

  function setState(state: CaptureState): CaptureState {
    store.setState(state, true);
    return state;
  }

  function setFailure(failure: CaptureFailure, target: PhotoTarget): void {
    setState({ phase: 'failed', failure, target });
  }

  async function endCapture(capture: PendingCapture, nextState: CaptureState): Promise<void> {
    await deletePendingCapture(keyValues, capture);
    if (capture.temporaryUri) files.deleteTemporaryFile(capture.temporaryUri);
    setState(nextState);
  }

  function failCapture(capture: PendingCapture, failure: CaptureFailure): Promise<void> {
    return endCapture(capture, { phase: 'failed', failure, target: capture });
  }

  async function saveCapture(capture: FinishedCapture): Promise<void> {
    // The system can empty the cache while a photo waits to be saved.
    if (!files.hasTemporaryFile(capture.temporaryUri)) return failCapture(capture, 'interrupted');
    setState({ phase: 'saving', capture });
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

  function setOpenCapture(capture: PendingCapture): void {
    openCapture = capture;
    hasRequestedRetake = false;
  }

  function takePendingUri(): Promise<string | null> {
    return camera.takePendingCapture().catch(() => null);
  }

  /** Stores the result that the gateway holds for `openCapture` after a destroyed activity. */
  async function collectPendingResult(): Promise<void> {
    const capture = openCapture;
    const temporaryUri = capture && (await takePendingUri());
    if (!capture || !temporaryUri) return;
    openCapture = null;
    await saveCapture({ ...capture, temporaryUri });
  }

  async function pollPendingResult(capture: PendingCapture, timeoutMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += RESULT_POLL_INTERVAL_MS) {
      if (openCapture !== capture) return;
      await new Promise<void>((resolve) => setTimeout(resolve, RESULT_POLL_INTERVAL_MS));
      if (openCapture === capture) await collectPendingResult();
    }
  }

  /** The capture stays open, so that a result that arrives after the request is still stored. */
  async function requestRetake(capture: PendingCapture): Promise<void> {
    if (openCapture !== capture || hasRequestedRetake) return;
    hasRequestedRetake = true;
    setFailure('interrupted', capture);
    await deletePendingCapture(keyValues, capture);
    void pollPendingResult(capture, LATE_RESULT_TIMEOUT_MS);
  }

  /** Empties the gateway, so that an earlier capture's result is never stored under the next one. */
  async function closePreviousCapture(): Promise<void> {
    await collectPendingResult();
    openCapture = null;
    await takePendingUri();
  }

  async function openCamera(capture: PendingCapture): Promise<void> {
    setOpenCapture(capture);
    let temporaryUri: string | null;
    try {
      temporaryUri = await camera.capturePhoto();
    } catch {
      return await failCapture(capture, 'cameraFailed');
    } finally {
      if (openCapture === capture) openCapture = null;
    }
    if (!temporaryUri) return endCapture(capture, { phase: 'cancelled' });
    return saveCapture({ ...capture, temporaryUri, takenAt: getTimestamp(clock) });
  }

  async function takePhoto(userId: string, target: PhotoTarget): Promise<void> {
    if (!['idle', 'cancelled', 'failed'].includes(store.getState().phase)) return;
    const locatingState = setState({ phase: 'locating' });
    await closePreviousCapture();
    if (store.getState() !== locatingState) return;
    const permission = await camera.requestPermission().catch(() => 'denied');
    const fix =
      permission === 'granted' ? await services.location.requestFix().catch(() => null) : null;
    const isCancelled = store.getState() !== locatingState;
    if (isCancelled) return;
    if (permission === 'denied') return setFailure('permissionDenied', target);
    if (permission === 'blocked') return setFailure('permissionBlocked', target);
    if (!fix) return setFailure('locationUnavailable', target);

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
    await collectPendingResult();
    // Android reports the foreground before it delivers the camera's result.
    await pollPendingResult(capture, CAMERA_RESULT_TIMEOUT_MS);
    await requestRetake(capture);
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
      await collectPendingResult();
      if (openCapture?.userId === userId) return checkOpenCamera();
      const state = store.getState();
      if (state.phase === 'saving') return;
      if (state.phase === 'unsaved' && state.capture.userId === userId) return;
      // Another user's state ends here. Their marker stays for their next sign-in.
      setState({ phase: 'idle' });
      const capture = await findPendingCapture(keyValues, userId);
      if (!capture) return;
      const { temporaryUri } = capture;
      if (temporaryUri) return saveCapture({ ...capture, temporaryUri });
      setOpenCapture(capture);
      await collectPendingResult();
      await requestRetake(capture);
    },
  };
}
