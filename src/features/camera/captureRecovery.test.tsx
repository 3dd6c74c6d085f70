import { act, screen } from '@testing-library/react-native';

import {
  CAMERA_RESULT_TIMEOUT_MS,
  LATE_RESULT_TIMEOUT_MS,
} from '@/services/photoCapture/createPhotoCapture';
import type { CaptureOutcome } from '@dev/gateways/FakeCameraGateway';
import { TAIGA_DEPOT } from '@dev/gateways/positions';
import {
  answerDialog,
  installFakeTimers,
  openEditor,
  readFinding,
  restartAtEditor,
} from '@dev/testing/findingEditor';
import type { EditorApp } from '@dev/testing/findingEditor';
import { advanceTime, pressButton } from '@dev/testing/interactions';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { restartSignedInApp } from '@dev/testing/testServices';

const RETAKE_REQUEST = 'The photo didn’t come through';
const UNSAVED = 'Photo not saved yet';

installFakeTimers();

async function openCamera(outcome: CaptureOutcome) {
  const app = await openEditor();
  app.device.camera.setNextOutcome(outcome);
  const finishCapture = app.device.camera.deferCapture();
  await pressButton('Add photo');
  await screen.findByText('Opening the camera…');
  return { app, finishCapture };
}

async function returnToForeground({ device }: EditorApp) {
  await act(() => device.lifecycle.setVisibility('background'));
  await act(() => device.lifecycle.setVisibility('foreground'));
}

describe('when the process is killed while the camera is open', () => {
  test('the pending photo lands on its finding once, with the fix from before the camera opened', async () => {
    const { app } = await openCamera('activityDestroyed');
    const restarted = await restartAtEditor(app, ({ device }) =>
      device.location.setPosition({ lat: 55 }),
    );
    await screen.findByText('1 of 10');
    await returnToForeground(restarted);
    const restartedAgain = await restartAtEditor(restarted);

    expect((await readFinding(restartedAgain)).photos).toMatchObject([{ fix: TAIGA_DEPOT }]);
    expect(screen.queryByText(RETAKE_REQUEST)).toBeNull();
  });

  test('another user neither gets the pending photo nor ends its capture', async () => {
    const { app } = await openCamera('activityDestroyed');
    const restarted = await restartSignedInApp(app);
    await screen.unmount();
    await restarted.services.photoCapture.recoverCapture('user-03862');
    expect((await readFinding({ ...app, ...restarted })).photos).toEqual([]);

    await renderMainScreens(restarted);
    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  test('the editor asks for a retake if there is no pending photo', async () => {
    const { app } = await openCamera('processKilled');
    await restartAtEditor(app);
    await screen.findByText(RETAKE_REQUEST);
    await pressButton('Take again');

    expect(await screen.findByText('Photo 1 of 10 saved')).toBeOnTheScreen();
  });
});

describe('when the camera’s promise does not settle', () => {
  test('the return to the foreground stores the pending photo', async () => {
    const { app } = await openCamera('activityDestroyed');
    await returnToForeground(app);

    expect(await screen.findByText('Photo 1 of 10 saved')).toBeOnTheScreen();
  });

  test('screens that mount again in the same process store the pending photo', async () => {
    const { app } = await openCamera('activityDestroyed');
    await screen.unmount();
    await renderMainScreens(app);

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  test('the screen asks for a retake after the timeout', async () => {
    const { app } = await openCamera('processKilled');
    await returnToForeground(app);
    await advanceTime(CAMERA_RESULT_TIMEOUT_MS);

    expect(screen.getByText(RETAKE_REQUEST)).toBeOnTheScreen();
  });
});

describe('a photo that arrives after the return to the foreground', () => {
  test.each([0, CAMERA_RESULT_TIMEOUT_MS * 2])('by %d ms is stored once', async (delayMs) => {
    const { app, finishCapture } = await openCamera('photo');
    await returnToForeground(app);
    await advanceTime(delayMs);
    await act(finishCapture);
    await advanceTime(CAMERA_RESULT_TIMEOUT_MS);

    expect(screen.getByText('Photo 1 of 10 saved')).toBeOnTheScreen();
  });
});

describe('a pending result that arrives after the retake request', () => {
  function deliverPendingResult({ device }: EditorApp) {
    device.camera.setNextOutcome('activityDestroyed');
    void device.camera.capturePhoto();
  }

  async function waitForRetakeRequest() {
    const { app, finishCapture } = await openCamera('processKilled');
    await act(finishCapture);
    await returnToForeground(app);
    await advanceTime(CAMERA_RESULT_TIMEOUT_MS);
    await screen.findByText(RETAKE_REQUEST);
    return app;
  }

  test('is stored in the same process', async () => {
    deliverPendingResult(await waitForRetakeRequest());
    await advanceTime(CAMERA_RESULT_TIMEOUT_MS);

    expect(screen.getByText('Photo 1 of 10 saved')).toBeOnTheScreen();
  });

  test('is stored after a restart, and ends the request', async () => {
    const { app } = await openCamera('processKilled');
    const restarted = await restartAtEditor(app);
    await screen.findByText(RETAKE_REQUEST);
    deliverPendingResult(restarted);
    await advanceTime(CAMERA_RESULT_TIMEOUT_MS);

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
    expect(screen.queryByText(RETAKE_REQUEST)).toBeNull();
  });

  test('keeps its own fix when the retake finds it', async () => {
    const app = await waitForRetakeRequest();
    await advanceTime(LATE_RESULT_TIMEOUT_MS);
    deliverPendingResult(app);
    await act(() => app.device.location.setPosition({ lat: 55 }));
    await pressButton('Take again');
    await screen.findByText('Photo 1 of 10 saved');

    expect((await readFinding(app)).photos).toMatchObject([{ fix: TAIGA_DEPOT }]);
  });

  test('is never stored under a later capture when its own capture is unknown', async () => {
    const app = await openEditor();
    deliverPendingResult(app);
    app.device.camera.setNextOutcome('processKilled');
    await pressButton('Add photo');
    await screen.findByText('Opening the camera…');
    await returnToForeground(app);
    await advanceTime(CAMERA_RESULT_TIMEOUT_MS);

    expect((await readFinding(app)).photos).toEqual([]);
  });
});

describe('a photo that cannot be stored', () => {
  async function failToStorePhoto(failingStep: 'file' | 'record' = 'record') {
    const { app, finishCapture } = await openCamera('photo');
    const error = new Error('ENOSPC (No space left on device)');
    if (failingStep === 'file')
      jest.spyOn(app.device.files, 'moveToDocuments').mockRejectedValueOnce(error);
    else
      jest
        .spyOn(app.services.repositories.inspections, 'editInspection')
        .mockRejectedValueOnce(error);
    await act(finishCapture);
    await answerDialog('Phone storage is full', 'OK');
    return app;
  }

  test.each(['file', 'record'] as const)(
    'leaves no record and no file when its %s fails, and is saved by a retry',
    async (failingStep) => {
      const app = await failToStorePhoto(failingStep);
      expect(screen.getByText(UNSAVED)).toBeOnTheScreen();
      expect((await readFinding(app)).photos).toEqual([]);
      expect(app.device.files.listAllFiles()).toEqual([]);

      await pressButton('Save again');
      expect(await screen.findByText('Photo 1 of 10 saved')).toBeOnTheScreen();
      expect(app.device.camera.captureCount).toBe(1);
    },
  );

  test('can be saved from the editor', async () => {
    await failToStorePhoto();
    await pressButton('Back');
    await screen.findByText('0 of 10');
    await pressButton('Save again');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  test('is reported when the camera opens for another target', async () => {
    const app = await openEditor();
    const { photoCapture, session } = app.services;
    app.device.images.setFailing(true);
    const carTarget = { inspectionId: app.inspectionId, findingId: null };
    await act(() => photoCapture.takePhoto(session.getState().session!.user.id, carTarget));
    await pressButton('OK');
    await pressButton('Add photo');

    expect(await screen.findByText(/^An earlier photo, of another fault/)).toBeOnTheScreen();
    expect(app.device.camera.captureCount).toBe(1);
  });

  test('is saved at the next start', async () => {
    await restartAtEditor(await failToStorePhoto());

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  test('needs a retake once the system has emptied the cache', async () => {
    const app = await failToStorePhoto();
    app.device.files.clearCache();
    await pressButton('Save again');

    expect(await screen.findByText(RETAKE_REQUEST)).toBeOnTheScreen();
  });

  test('is discarded only after a confirmation', async () => {
    const app = await failToStorePhoto();
    await pressButton('Discard photo');
    await answerDialog('Discard this photo?', 'Discard photo');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(app.device.files.listTemporaryUris()).toEqual([]);
  });
});
