import type { Finding, Photo } from './finding';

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

/** Every file of the given media, thumbnails included. */
export function listMediaPaths({
  photos,
  voiceNotes,
}: Pick<Finding, 'photos' | 'voiceNotes'>): string[] {
  return [
    ...photos.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]),
    ...voiceNotes.map(({ path }) => path),
  ];
}
