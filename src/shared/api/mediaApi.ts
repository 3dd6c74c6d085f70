import type { AxiosInstance } from 'axios';

import type { FileGateway } from '@/device/files/FileGateway';
import type { MediaFile } from '@/domain/sending';

import { readBody } from './createHttpClient';
import type { UploadedMedia } from './types';

const MIME_TYPES = { photo: 'image/jpeg', voice: 'audio/mp4' };

interface UploadOptions {
  files: Pick<FileGateway, 'appendToForm'>;
  /** An upload has no overall timeout, so the caller aborts a stalled one. */
  signal: AbortSignal;
  /** `fraction` is the part of the request that the operating system has taken, from 0 to 1. */
  onProgress(fraction: number): void;
}

export async function postMedia(
  http: AxiosInstance,
  inspectionId: string,
  { id, kind, findingId, path }: MediaFile,
  { files, signal, onProgress }: UploadOptions,
): Promise<UploadedMedia> {
  const form = new FormData();
  form.append('mediaId', id);
  form.append('inspectionId', inspectionId);
  if (findingId !== null) form.append('findingId', findingId);
  form.append('kind', kind);
  files.appendToForm(form, 'file', path, MIME_TYPES[kind]);
  const response = await http.post<UploadedMedia>('/media', form, {
    signal,
    timeout: 0,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return readBody(response, 'remoteUrl');
}
