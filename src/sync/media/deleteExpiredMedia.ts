import { millisecondsInDay } from 'date-fns/constants';

import { listConclusionFiles } from '@/domain/sending';
import type { CoreServices } from '@/services/createServices';

const RETENTION_MS = 30 * millisecondsInDay;

/**
 * Deletes the full-size photos and the voice notes that accounting received over 30 days ago.
 * Both times come from the server, so the phone's clock cannot bring the deletion forward.
 */
export async function deleteExpiredMedia({
  device,
  repositories,
  session,
}: CoreServices): Promise<void> {
  const { inspections, uploads } = repositories;
  const currentSession = session.getState().session;
  if (!currentSession) return;
  const deliveredBy = Date.parse(currentSession.issuedAt) - RETENTION_MS;
  for (const id of await uploads.listInspectionsDeliveredBy(deliveredBy)) {
    const inspection = await inspections.findInspection(id);
    if (!inspection) continue;
    for (const { path } of listConclusionFiles(inspection)) device.files.deleteFile(path);
    await uploads.deleteUploads(id, await uploads.listUploadedIds(id));
  }
}
