import { z } from 'zod/v3';

import type { Services } from '@/services/createServices';

import { showRecordingFailure } from './showRecordingFailure';

function getMarkerKey(userId: string): string {
  return `unfinishedRecording:${userId}`;
}

/** The marker exists from before the recorder starts until the voice note's record exists. */
export function storeRecordingMarker({ repositories }: Services, userId: string): Promise<void> {
  return repositories.keyValues.setValue(getMarkerKey(userId), true);
}

/** Never rejects: an undeleted marker causes at most a needless report. */
export function deleteRecordingMarker({ repositories }: Services, userId: string): Promise<void> {
  return repositories.keyValues.deleteValue(getMarkerKey(userId)).catch(() => undefined);
}

/** Deletes what a force-quit during a recording left, and tells the user who was recording. */
export async function reportLostRecording(services: Services, userId: string): Promise<void> {
  const { device, repositories } = services;
  device.audio.deleteUnfinishedRecordings();
  if (!(await repositories.keyValues.getValue(getMarkerKey(userId), z.boolean()))) return;
  await showRecordingFailure(services, 'lost');
  await deleteRecordingMarker(services, userId);
}
