import { z } from 'zod/v3';

import type { KeyValueRepository } from '@/database/keyValueRepository';

const pendingCaptureSchema = z.object({
  userId: z.string(),
  inspectionId: z.string(),
  findingId: z.string().nullable(),
  photoId: z.string(),
  takenAt: z.string(),
  fix: z.object({
    lat: z.number(),
    lon: z.number(),
    accuracyMeters: z.number(),
    capturedAt: z.string(),
    isMocked: z.boolean(),
  }),
  /** The camera's file; null until the camera has returned it. */
  temporaryUri: z.string().nullable(),
});

/** Stored from before the camera opens until the photo's record exists, to survive a process kill. */
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

export type FinishedCapture = PendingCapture & { temporaryUri: string };

function getCaptureKey(userId: string): string {
  return `pendingCapture:${userId}`;
}

export function findPendingCapture(
  keyValues: KeyValueRepository,
  userId: string,
): Promise<PendingCapture | null> {
  return keyValues.getValue(getCaptureKey(userId), pendingCaptureSchema);
}

export function storePendingCapture(
  keyValues: KeyValueRepository,
  capture: PendingCapture,
): Promise<void> {
  return keyValues.setValue(getCaptureKey(capture.userId), capture);
}

/** Never rejects: an undeleted marker causes at most a needless retake request. */
export function deletePendingCapture(
  keyValues: KeyValueRepository,
  { userId }: PendingCapture,
): Promise<void> {
  return keyValues.deleteValue(getCaptureKey(userId)).catch(() => undefined);
}
