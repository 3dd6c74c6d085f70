import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { GalleryGateway } from './GalleryGateway';

/** Android 11 and later let an app add to the gallery without a permission. */
const ANDROID_11_API_LEVEL = 30;

export const expoGalleryGateway: GalleryGateway = {
  async savePhoto(uri) {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_11_API_LEVEL) {
      const isWriteOnly = true;
      const { granted, status } = await requestPermissionsAsync(isWriteOnly);
      if (!granted) throw new Error(`Cannot save to the gallery with permission status=${status}`);
    }
    await Asset.create(uri);
  },
};
