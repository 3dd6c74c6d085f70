import type { Photo } from './finding';
import { listPhotos, listVoiceNotes } from './inspection';
import type { Inspection } from './inspection';

export function getMediaDirectory(inspectionId: string): string {
  return `media/${inspectionId}`;
}

export function getPhotoPaths(
  inspectionId: string,
  mediaId: string,
): Pick<Photo, 'path' | 'thumbnailPath'> {
  const stem = `${getMediaDirectory(inspectionId)}/${mediaId}`;
  return { path: `${stem}.jpg`, thumbnailPath: `${stem}-thumbnail.jpg` };
}

export function getVoiceNotePath(inspectionId: string, mediaId: string): string {
  return `${getMediaDirectory(inspectionId)}/${mediaId}.m4a`;
}

/** Every file that the inspection names, thumbnails included. */
export function listMediaPaths(inspection: Inspection): string[] {
  return [
    ...listPhotos(inspection).flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]),
    ...listVoiceNotes(inspection).map(({ path }) => path),
  ];
}
