import type { Inspection } from './inspection';

export const MAX_RETRY_DELAY_MS = 600_000;

/** The waits after the first, second and third failed attempt. A manual retry follows the fourth. */
const RETRY_DELAYS_MS = [30_000, 120_000, MAX_RETRY_DELAY_MS];

export function getRetryDelayMs(failedAttemptCount: number): number | null {
  return RETRY_DELAYS_MS[failedAttemptCount - 1] ?? null;
}

export interface MediaFile {
  id: string;
  kind: 'photo' | 'voice';
  /** Null for a photo of the whole car. */
  findingId: string | null;
  path: string;
}

function listMediaFiles(inspection: Pick<Inspection, 'findings' | 'photos'>): MediaFile[] {
  const wholeCar = { id: null, photos: inspection.photos, voiceNotes: [] };
  return [...inspection.findings, wholeCar].flatMap(({ id: findingId, photos, voiceNotes }) => [
    ...photos.map(({ id, path }): MediaFile => ({ id, kind: 'photo', findingId, path })),
    ...voiceNotes.map(({ id, path }): MediaFile => ({ id, kind: 'voice', findingId, path })),
  ]);
}

/** The files that the conclusion names: those of every finding with a verdict, and of the whole car. */
export function listConclusionFiles({ findings, photos }: Inspection): MediaFile[] {
  return listMediaFiles({
    findings: findings.filter(({ verdict }) => verdict !== 'pending'),
    photos,
  });
}
