import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { convertPermissionResponse } from '../convertPermissionResponse';
import type { CameraGateway } from './CameraGateway';

export function createExpoCameraGateway(): CameraGateway {
  let unsettledLaunchCount = 0;
  return {
    requestPermission: async () => convertPermissionResponse(await requestCameraPermissionsAsync()),

    async capturePhoto() {
      unsettledLaunchCount += 1;
      // Below quality 1, Android decodes the full-size bitmap in order to compress it.
      const result = await launchCameraAsync({ mediaTypes: ['images'], quality: 1 }).finally(
        () => (unsettledLaunchCount -= 1),
      );
      // A launch whose activity was destroyed never settles, and leaves the Android module's
      // `isPickerOpen` set. Until the app restarts, every later launch is cancelled without a camera.
      if (result.canceled && unsettledLaunchCount > 0) {
        throw new Error(
          'launchCameraAsync was cancelled because an earlier launch has not settled',
        );
      }
      return result.assets?.[0]?.uri ?? null;
    },

    async takePendingCapture() {
      const result = await getPendingResultAsync();
      // A pending result can also be an error object, which holds no photo.
      return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
    },
  };
}
