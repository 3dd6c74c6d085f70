import type { FileBytes } from '../../gateways/FakeFileGateway';
import { createCanvasContext, encodeJpeg } from './jpeg';
import { createRectanglePath, Painter, SCENE_HEIGHT, SCENE_WIDTH } from './Painter';
import { SCENES } from './scenes';

/** The result is larger than the app's stored size, so that every photo is downscaled. */
const PIXELS_PER_UNIT = 1.8;
const CAMERA_QUALITY = 0.9;

/** Draws the scenes in rotation. Each `photoNumber` has its own texture. */
export function createPhoto(photoNumber: number): Promise<FileBytes> {
  const context = createCanvasContext(
    SCENE_WIDTH * PIXELS_PER_UNIT,
    SCENE_HEIGHT * PIXELS_PER_UNIT,
  );
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  const painter = new Painter(context, photoNumber + 1);
  SCENES[photoNumber % SCENES.length]!(painter);

  const vignette = context.createRadialGradient(600, 450, 380, 600, 450, 820);
  vignette.addColorStop(0, '#0000');
  vignette.addColorStop(1, '#0007');
  painter.fillPath(createRectanglePath([0, 0, SCENE_WIDTH, SCENE_HEIGHT]), vignette);
  return encodeJpeg(context, CAMERA_QUALITY);
}
