import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  answerDialog,
  installFakeTimers,
  openEditor,
  readFinding,
} from '@dev/testing/findingEditor';
import { advanceTime, pressButton } from '@dev/testing/interactions';
import { buildInspection, completeInspection, SAMPLE_FIX } from '@dev/testing/sampleData';

installFakeTimers();

async function deleteShownPhoto() {
  await pressButton('Delete photo');
  await answerDialog('Delete this photo?', 'Delete');
}

test('each page shows the time and coordinates of its own photo', async () => {
  const inspection = completeInspection(buildInspection(), 2);
  inspection.findings[0]!.photos[1]!.fix = { ...SAMPLE_FIX, lat: 55.5 };
  await openEditor(inspection);
  await pressButton('Photo 2 of 2');
  expect(await screen.findByText(/^55\.50000, 85\.62534/)).toBeOnTheScreen();
  expect(screen.getByText(/Jan 2027, \d\d:\d\d UTC/)).toBeOnTheScreen();

  await pressButton('Previous photo');
  expect(await screen.findByText(/^56\.06237, 85\.62534/)).toBeOnTheScreen();
});

test('deleting a photo removes its files and shows the remaining one', async () => {
  const inspection = completeInspection(buildInspection(), 2);
  const keptPhoto = inspection.findings[0]!.photos[0]!;
  const app = await openEditor(inspection);
  await pressButton('Photo 2 of 2');
  await deleteShownPhoto();

  expect(await screen.findByText('Photo 1 of 1')).toBeOnTheScreen();
  expect(app.device.files.listAllFiles()).toEqual([keptPhoto.path, keptPhoto.thumbnailPath]);
});

test('deleting the only photo closes the viewer and returns the finding to pending', async () => {
  const app = await openEditor(completeInspection(buildInspection()));
  await pressButton('Photo 1 of 1');
  await deleteShownPhoto();

  expect(await screen.findByText('0 of 10')).toBeOnTheScreen();
  expect(await readFinding(app)).toMatchObject({ verdict: 'pending', photos: [] });
});

test('a sent photo whose full-size file is gone shows its thumbnail and cannot be deleted', async () => {
  const inspection = completeInspection(buildInspection());
  const { path, thumbnailPath } = inspection.findings[0]!.photos[0]!;
  const { device } = await openEditor({ ...inspection, status: 'sent' });
  device.files.deleteFile(path);
  await pressButton('Photo 1 of 1');

  expect(await screen.findByText(/This is a small copy/)).toBeOnTheScreen();
  expect(screen.getByTestId('photo-page')).toHaveProp('source', [
    { uri: device.files.getUri(thumbnailPath) },
  ]);
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('a zoomed photo keeps its scale after the gesture ends', async () => {
  await openEditor(completeInspection(buildInspection()));
  await pressButton('Photo 1 of 1');
  await screen.findByTestId('photo-page');
  await advanceTime(100);

  await act(() => fireGestureHandler(getByGestureTestId('doubleTap')));
  // Short steps let React render during the animation, as it does on a phone.
  for (let stepCount = 0; stepCount < 10; stepCount++) await advanceTime(50);

  expect(getAnimatedStyle(screen.getByTestId('root')).transform).toContainEqual({ scale: 4 });
});
