import { z } from 'zod/v3';

import { buildCorrection } from '@/domain/correction';
import type { CoreServices } from '@/services/createServices';
import { createSerialQueue } from '@/shared/utils/createSerialQueue';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import { deleteUnreferencedFiles } from '../media/deleteOrphanFiles';

const UNFINISHED_CORRECTION_KEY = 'unfinishedCorrectionId';

/** Deletes the files that a failed or interrupted correction had already copied. */
export async function discardUnfinishedCorrection({
  device,
  repositories,
}: CoreServices): Promise<void> {
  const id = await repositories.keyValues.getValue(UNFINISHED_CORRECTION_KEY, z.string());
  if (id === null) return;
  if (!(await repositories.inspections.findInspection(id)))
    deleteUnreferencedFiles(device.files, id, []);
  await repositories.keyValues.deleteValue(UNFINISHED_CORRECTION_KEY);
}

async function findOrCreateCorrection(services: CoreServices, refusedId: string): Promise<string> {
  const { clock, crypto, files } = services.device;
  const { deliveries, inspections, keyValues } = services.repositories;
  const refused = await inspections.findInspection(refusedId);
  if (refused?.delivery?.state !== 'refused')
    throw new Error(`Accounting has not refused inspection ${refusedId}`);
  const existingId = await deliveries.findCorrectionId(refused);
  if (existingId !== null) return existingId;

  const { inspection, fileCopies } = buildCorrection(refused, getTimestamp(clock), () =>
    crypto.createUuid(),
  );
  await keyValues.setValue(UNFINISHED_CORRECTION_KEY, inspection.id);
  try {
    for (const { sourcePath, targetPath } of fileCopies) {
      // A lost file keeps its record, so that sending names it and the user can replace it.
      if (files.getSizeBytes(sourcePath) !== null) await files.copyFile(sourcePath, targetPath);
    }
    await inspections.addInspection(inspection);
  } finally {
    await discardUnfinishedCorrection(services);
  }
  return inspection.id;
}

/** The returned function runs its calls one at a time, so that a double tap makes one correction. */
export function createCorrector(services: CoreServices): (refusedId: string) => Promise<string> {
  const runSerially = createSerialQueue();
  return (refusedId) => runSerially(() => findOrCreateCorrection(services, refusedId));
}
