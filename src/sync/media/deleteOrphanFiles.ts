import type { FileGateway } from '@/device/files/FileGateway';
import { getMediaDirectory, listMediaPaths } from '@/domain/mediaPaths';
import type { CoreServices } from '@/services/createServices';

export function deleteUnreferencedFiles(
  files: FileGateway,
  inspectionId: string,
  referencedPaths: string[],
): void {
  for (const path of files.listFiles(getMediaDirectory(inspectionId))) {
    if (!referencedPaths.includes(path)) files.deleteFile(path);
  }
}

/**
 * Deletes the files that a killed process left without a record. A capture stores its file before its
 * record, so this may run only before the first screen.
 */
export async function deleteOrphanFiles({ device, repositories }: CoreServices): Promise<void> {
  for (const inspection of await repositories.inspections.listUnsentInspections()) {
    deleteUnreferencedFiles(device.files, inspection.id, listMediaPaths(inspection));
  }
}
