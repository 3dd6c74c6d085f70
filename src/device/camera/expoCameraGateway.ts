import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { convertPermissionResponse } from '../convertPermissionResponse';
import type { CameraGateway } from './CameraGateway';

export const expoCameraGateway: CameraGateway = {
  requestPermission: async () => convertPermissionResponse(await requestCameraPermissionsAsync()),

  async capturePhoto() {
    // Below quality 1, Android decodes the full-size bitmap in order to compress it.
    const result = await launchCameraAsync({ mediaTypes: ['images'], quality: 1 });
    return result.assets?.[0]?.uri ?? null;
  },

  async takePendingCapture() {
    const result = await getPendingResultAsync();
    // A pending result can also be an error object, which holds no photo.
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
