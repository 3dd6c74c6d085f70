import type { Photo, VoiceNote } from './finding';
import { NOT_SENT } from './inspection';
import type { Inspection } from './inspection';
import { getPhotoPaths, getVoiceNotePath } from './mediaPaths';

export interface Correction {
  inspection: Inspection;
  fileCopies: { sourcePath: string; targetPath: string }[];
}

/**
 * An editable copy of an inspection that accounting refused. Findings and media get new ids, because
 * the server ties each id to one inspection. Times and fixes stay, since the car may have left.
 */
export function buildCorrection(
  refused: Inspection,
  updatedAt: string,
  createId: () => string,
): Correction {
  const id = createId();
  const fileCopies: Correction['fileCopies'] = [];

  function copyPhoto(photo: Photo): Photo {
    const mediaId = createId();
    const paths = getPhotoPaths(id, mediaId);
    fileCopies.push(
      { sourcePath: photo.path, targetPath: paths.path },
      { sourcePath: photo.thumbnailPath, targetPath: paths.thumbnailPath },
    );
    return { ...photo, ...paths, id: mediaId };
  }

  function copyVoiceNote(voiceNote: VoiceNote): VoiceNote {
    const mediaId = createId();
    const path = getVoiceNotePath(id, mediaId);
    fileCopies.push({ sourcePath: voiceNote.path, targetPath: path });
    return { ...voiceNote, path, id: mediaId };
  }

  const inspection: Inspection = {
    ...refused,
    ...NOT_SENT,
    id,
    // It was complete when it was sent.
    status: 'ready',
    correctedInspectionId: refused.id,
    updatedAt,
    photos: refused.photos.map(copyPhoto),
    findings: refused.findings.map((finding) => ({
      ...finding,
      id: createId(),
      photos: finding.photos.map(copyPhoto),
      voiceNotes: finding.voiceNotes.map(copyVoiceNote),
    })),
  };
  return { inspection, fileCopies };
}
