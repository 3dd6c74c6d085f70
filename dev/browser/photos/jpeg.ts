import type { ResizeOptions } from '@/device/images/ImageGateway';

import type { FileBytes } from '../../gateways/FakeFileGateway';

export type CanvasContext = OffscreenCanvasRenderingContext2D;

export function createCanvasContext(width: number, height: number): CanvasContext {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

export async function encodeJpeg(context: CanvasContext, quality: number): Promise<FileBytes> {
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function resizeJpeg(source: FileBytes, options: ResizeOptions): Promise<FileBytes> {
  const bitmap = await createImageBitmap(new Blob([source]), { imageOrientation: 'from-image' });
  const scale = Math.min(1, options.maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const context = createCanvasContext(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height);
  bitmap.close();
  return encodeJpeg(context, options.quality);
}
