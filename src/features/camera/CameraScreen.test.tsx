import { act, screen } from '@testing-library/react-native';

import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import {
  answerDialog,
  installFakeTimers,
  openEditor,
  readFinding,
} from '@dev/testing/findingEditor';
import { advanceTime, pressButton } from '@dev/testing/interactions';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { buildInspection } from '@dev/testing/sampleData';
import { addEvidence } from '@dev/testing/sampleEvidence';
import { startSignedInApp } from '@dev/testing/testServices';

const FIRST_PHOTO_SAVED = 'Photo 1 of 10 saved';

installFakeTimers();

describe('a capture', () => {
  test('opens the camera by itself, and stores a stamped photo, its thumbnail and a gallery copy', async () => {
    const app = await openEditor();
    const { files, gallery, images } = app.device;
    await pressButton('Add photo');
    await screen.findByText(FIRST_PHOTO_SAVED);

    const photo = (await readFinding(app)).photos[0]!;
    expect(screen.getByText(/56\.06237, 85\.62534/)).toBeOnTheScreen();
    expect(images.resizeCalls).toEqual([
      { maxSidePixels: 1920, quality: 0.7 },
      { maxSidePixels: 400, quality: 0.7 },
    ]);
    expect(files.listAllFiles()).toEqual([photo.path, photo.thumbnailPath]);
    expect(files.listTemporaryUris()).toEqual([]);
    expect(gallery.savedUris).toEqual([files.getUri(photo.path)]);
  });

  test('from the overview is a photo of the whole car', async () => {
    const app = await startSignedInApp();
    const inspection = buildInspection();
    const routes = [{ name: 'Overview', params: { inspectionId: inspection.id } }];
    await renderMainScreens(app, { inspections: [inspection], routes });
    await pressButton('Add photo');
    await screen.findByText(FIRST_PHOTO_SAVED);

    const stored = await app.services.repositories.inspections.findInspection(inspection.id);
    expect(stored).toMatchObject({ photos: [expect.anything()], findings: [{ photos: [] }] });
  });

  test('can be repeated up to the limit', async () => {
    await openEditor(addEvidence(buildInspection(), 8));
    await pressButton('Add photo');
    await screen.findByText('Photo 9 of 10 saved');
    await pressButton('Take another photo');
    await screen.findByText('Photo 10 of 10 saved');
    expect(screen.queryByRole('button', { name: 'Take another photo' })).toBeNull();

    await pressButton('Done');
    expect(await screen.findByText('10 of 10')).toBeOnTheScreen();
    expect(
      screen.getByText('That is the limit. Delete a photo to take another.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('shows that it is saving while the photo is resized', async () => {
    const app = await openEditor();
    jest.spyOn(app.device.images, 'resizeToJpeg').mockReturnValue(new Promise(() => undefined));
    await pressButton('Add photo');

    expect(await screen.findByText('Saving the photo…')).toBeOnTheScreen();
  });

  test('that is cancelled returns to the editor', async () => {
    const app = await openEditor();
    app.device.camera.setNextOutcome('cancel');
    await pressButton('Add photo');

    expect(await screen.findByText('0 of 10')).toBeOnTheScreen();
    expect(app.device.camera.captureCount).toBe(1);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('No access'))],
    ['never ends', () => new Promise<void>(() => undefined)],
  ])('succeeds when the gallery copy %s', async (_outcome, savePhoto) => {
    const app = await openEditor();
    app.device.gallery.savePhoto = savePhoto;
    await pressButton('Add photo');

    expect(await screen.findByText(FIRST_PHOTO_SAVED)).toBeOnTheScreen();
  });
});

describe('the fix', () => {
  async function openCameraWithStaleFix() {
    const app = await openEditor();
    app.device.location.setPosition(null);
    await advanceTime(121_000);
    await pressButton('Add photo');
    await screen.findByText('Finding your location…');
    return app;
  }

  test('of a photo is a new one when the last is over 2 minutes old', async () => {
    const app = await openCameraWithStaleFix();
    const position = getPositionNorthOfDepot(300);
    await act(() => app.device.location.setPosition(position));
    await screen.findByText(FIRST_PHOTO_SAVED);

    expect((await readFinding(app)).photos[0]!.fix).toMatchObject(position);
  });

  test('that does not arrive in 20 s keeps the camera closed until a retry', async () => {
    const { device } = await openCameraWithStaleFix();
    await advanceTime(20_000);
    expect(screen.getByText('Location unavailable, move to open sky and retry')).toBeOnTheScreen();
    expect(device.camera.captureCount).toBe(0);

    await act(() => device.location.setPosition({}));
    await pressButton('Retry');
    expect(await screen.findByText(FIRST_PHOTO_SAVED)).toBeOnTheScreen();
  });

  test('that arrives after Cancel does not open the camera', async () => {
    const { device } = await openCameraWithStaleFix();
    await pressButton('Cancel');
    await act(() => device.location.setPosition({}));
    await advanceTime(1000);

    expect(device.camera.captureCount).toBe(0);
  });

  test('is stored and flagged when it is mocked', async () => {
    const app = await openEditor();
    await act(() => app.device.location.setPosition({ isMocked: true }));
    await pressButton('Add photo');

    expect(await screen.findByText('Simulated location')).toBeOnTheScreen();
    expect((await readFinding(app)).photos[0]!.fix.isMocked).toBe(true);
  });
});

describe('the camera', () => {
  test('asks again after a denied permission', async () => {
    const { device } = await openEditor();
    device.camera.setPermission('denied');
    await pressButton('Add photo');
    await screen.findByText('Camera access is needed');
    device.camera.setPermission('granted');
    await pressButton('Retry');

    expect(await screen.findByText(FIRST_PHOTO_SAVED)).toBeOnTheScreen();
  });

  test('offers the settings after a blocked permission', async () => {
    const { device } = await openEditor();
    device.camera.setPermission('blocked');
    await pressButton('Add photo');
    await screen.findByText('Camera access is off');
    await pressButton('Open settings');

    expect(device.lifecycle.openSettingsCount).toBe(1);
  });

  test('reports that it failed to open', async () => {
    const { device } = await openEditor();
    device.camera.setNextOutcome('failure');
    await pressButton('Add photo');

    expect(await screen.findByText('The camera didn’t open')).toBeOnTheScreen();
  });

  test('stays closed when the capture marker cannot be written', async () => {
    const { device } = await openEditor();
    device.sql.setWritesFailing(true);
    await pressButton('Add photo');
    await answerDialog('Phone storage is full', 'OK');

    expect(device.camera.captureCount).toBe(0);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});
