import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { expoCameraGateway } from './expoCameraGateway';

jest.mock('expo-image-picker');

const PHOTO_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.jpg' }] };
const CANCELED_RESULT = { canceled: true, assets: null };

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission response %j as %s', async (response, expected) => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await expoCameraGateway.requestPermission()).toBe(expected);
});

it.each([
  ['the URI of a photo', PHOTO_RESULT, 'file:///cache/photo.jpg'],
  ['null when cancelled', CANCELED_RESULT, null],
])('resolves a capture to %s', async (_, result, expected) => {
  (launchCameraAsync as jest.Mock).mockResolvedValue(result);

  expect(await expoCameraGateway.capturePhoto()).toBe(expected);
});

it.each([
  ['the URI of a photo', PHOTO_RESULT, 'file:///cache/photo.jpg'],
  ['null when cancelled', CANCELED_RESULT, null],
  ['null for an error object', { code: 'ERR', message: 'Failed' }, null],
  ['null when there is none', null, null],
])('resolves a pending capture to %s', async (_, result, expected) => {
  (getPendingResultAsync as jest.Mock).mockResolvedValue(result);

  expect(await expoCameraGateway.takePendingCapture()).toBe(expected);
});
