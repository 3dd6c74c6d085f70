import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageGateway } from './ImageGateway';

export const expoImageGateway: ImageGateway = {
  async resizeToJpeg(sourceUri, { maxSidePixels, quality }) {
    // These limits apply while decoding, so the full-size bitmap is never in memory.
    const context = ImageManipulator.manipulate(sourceUri, {
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
    });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return uri;
    } finally {
      image?.release();
      context.release();
    }
  },
};
