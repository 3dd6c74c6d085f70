import type { Acceptance } from '@/database/sendQueueRepository';
import type { Inspection } from '@/domain/inspection';
import { listConclusionFiles } from '@/domain/sending';
import type { CoreServices } from '@/services/createServices';
import { ApiError } from '@/shared/api/ApiError';
import { postConclusion } from '@/shared/api/inspectionApi';
import type { Conclusion } from '@/shared/api/types';

import type { Uploader } from './createUploader';
import { classifyError, SendRefusal } from './SendRefusal';

interface Transmission {
  services: CoreServices;
  signal: AbortSignal;
  uploadFile: Uploader;
  inspection: Inspection;
  onFileUploaded(): void;
}

async function uploadRemainingFiles({
  services,
  uploadFile,
  inspection,
  onFileUploaded,
}: Transmission): Promise<void> {
  const { uploads } = services.repositories;
  const uploadedIds = await uploads.listUploadedIds(inspection.id);
  for (const file of listConclusionFiles(inspection)) {
    if (uploadedIds.includes(file.id)) continue;
    const sizeBytes = services.device.files.getSizeBytes(file.path);
    if (!sizeBytes)
      throw new SendRefusal({ code: 'media_file_missing', text: null, mediaId: file.id });
    const { remoteUrl } = await uploadFile(inspection.id, file, sizeBytes).catch(
      (error: unknown) => {
        throw classifyError(error, file.id);
      },
    );
    await uploads.addUpload(inspection.id, file.id, remoteUrl);
    onFileUploaded();
  }
}

async function sendFilesAndBody(
  transmission: Transmission,
  body: Conclusion,
  canUploadAgain: boolean,
): Promise<Acceptance> {
  const { http, repositories } = transmission.services;
  await uploadRemainingFiles(transmission);
  try {
    const { serverRef } = await postConclusion(http, body, transmission.signal);
    return { serverRef, isEarlierVersionKept: false };
  } catch (error) {
    if (!(error instanceof ApiError)) throw classifyError(error, null);
    const { code, serverRef, missingMediaIds } = error.body;
    if (code === 'already_accepted' && serverRef) return { serverRef, isEarlierVersionKept: true };
    if (code === 'missing_media' && missingMediaIds) {
      await repositories.uploads.deleteUploads(body.id, missingMediaIds);
      if (canUploadAgain) return sendFilesAndBody(transmission, body, false);
    }
    throw classifyError(error, missingMediaIds?.[0] ?? null);
  }
}

/**
 * Uploads the files that the server has not confirmed, then posts the stored request body. Files that
 * the server reports as missing are uploaded once more. Rejects with `SendRefusal` when a retry cannot help.
 */
export async function transmitInspection(transmission: Transmission): Promise<Acceptance> {
  const { id } = transmission.inspection;
  const body = await transmission.services.repositories.sendQueue.findBody(id);
  if (!body) throw new Error(`Queued inspection ${id} has no stored request body`);
  return sendFilesAndBody(transmission, body, true);
}
