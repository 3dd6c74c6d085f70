import { act, screen } from '@testing-library/react-native';

import { CAMERA_RESULT_TIMEOUT_MS } from '@/services/photoCapture/createPhotoCapture';
import type { CaptureOutcome } from '@dev/gateways/FakeCameraGateway';
import { TAIGA_DEPOT } from '@dev/gateways/positions';
import {
  advanceTime,
  answerDialog,
  installFakeTimers,
  openEditor,
  pressButton,
  readFinding,
  restartAtEditor,
} from '@dev/testing/findingEditor';
import type { EditorApp } from '@dev/testing/findingEditor';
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

describe('when the process dies under the camera', () => {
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
