import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createExpoCameraGateway } from './createExpoCameraGateway';

jest.mock('expo-image-picker');

const PHOTO_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.jpg' }] };
const CANCELED_RESULT = { canceled: true, assets: null };

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission response %j as %s', async (response, expected) => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await createExpoCameraGateway().requestPermission()).toBe(expected);
});

it.each([
  ['the URI of a photo', PHOTO_RESULT, 'file:///cache/photo.jpg'],
  ['null when cancelled', CANCELED_RESULT, null],
])('resolves a capture to %s', async (_, result, expected) => {
  (launchCameraAsync as jest.Mock).mockResolvedValue(result);

  expect(await createExpoCameraGateway().capturePhoto()).toBe(expected);
});

it('rejects a capture that Android cancels because an earlier one never settled', async () => {
  const camera = createExpoCameraGateway();
  (launchCameraAsync as jest.Mock)
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(CANCELED_RESULT);
  void camera.capturePhoto();

  await expect(camera.capturePhoto()).rejects.toThrow('earlier launch');
});

it('resolves a cancelled capture to null after a failed one', async () => {
  const camera = createExpoCameraGateway();
  (launchCameraAsync as jest.Mock)
    .mockRejectedValueOnce(new Error('No camera'))
    .mockResolvedValue(CANCELED_RESULT);
  await camera.capturePhoto().catch(() => null);

  expect(await camera.capturePhoto()).toBeNull();
});

it.each([
  ['the URI of a photo', PHOTO_RESULT, 'file:///cache/photo.jpg'],
  ['null when cancelled', CANCELED_RESULT, null],
  ['null for an error object', { code: 'ERR', message: 'Failed' }, null],
  ['null when there is none', null, null],
])('resolves a pending capture to %s', async (_, result, expected) => {
  (getPendingResultAsync as jest.Mock).mockResolvedValue(result);

  expect(await createExpoCameraGateway().takePendingCapture()).toBe(expected);
});
