import type { Device } from '@/device/Device';
import type { Photo } from '@/domain/finding';
import { addPhoto } from '@/domain/inspectionEdits';
import { getPhotoPaths } from '@/domain/mediaPaths';
import { findTargetPhotos } from '@/domain/photoTarget';
import { isEditable } from '@/domain/status';

import type { CoreServices } from '../createServices';
import type { FinishedCapture } from './pendingCapture';

const FULL_SIZE_PIXELS = 1920;
const THUMBNAIL_PIXELS = 400;
const JPEG_QUALITY = 0.7;

async function writePhotoFiles(
  { files, images }: Device,
  sourceUri: string,
  photo: Photo,
): Promise<void> {
  const variants = [
    { path: photo.path, maxSidePixels: FULL_SIZE_PIXELS },
    { path: photo.thumbnailPath, maxSidePixels: THUMBNAIL_PIXELS },
  ];
  for (const { path, maxSidePixels } of variants) {
    const uri = await images.resizeToJpeg(sourceUri, { maxSidePixels, quality: JPEG_QUALITY });
    await files.moveToDocuments(uri, path);
  }
}

/**
 * Writes the photo's files and then its record, and keeps neither when one write fails. Does nothing
 * when the record already exists, or when its target is deleted or read-only.
 */
export async function storePhoto(
  { device, repositories: { inspections } }: CoreServices,
  { inspectionId, findingId, photoId, takenAt, fix, temporaryUri }: FinishedCapture,
): Promise<void> {
  const inspection = await inspections.findInspection(inspectionId);
  if (!inspection || !isEditable(inspection.status)) return;
  const photos = findTargetPhotos(inspection, findingId);
  if (!photos || photos.some(({ id }) => id === photoId)) return;

  const photo = { id: photoId, ...getPhotoPaths(inspectionId, photoId), takenAt, fix };
  try {
    await writePhotoFiles(device, temporaryUri, photo);
    await inspections.editInspection(inspectionId, addPhoto(findingId, photo));
  } catch (error) {
    device.files.deleteFile(photo.path);
    device.files.deleteFile(photo.thumbnailPath);
    throw error;
  }
  // The gallery copy is a convenience, so it is not awaited and its failure is not reported.
  device.gallery.savePhoto(device.files.getUri(photo.path)).catch(() => undefined);
}
