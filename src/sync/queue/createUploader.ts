import type { MediaFile } from '@/domain/sending';
import type { CoreServices } from '@/services/createServices';
import { REQUEST_TIMEOUT_MS } from '@/shared/api/createHttpClient';
import { postMedia } from '@/shared/api/mediaApi';
import type { UploadedMedia } from '@/shared/api/types';

import { disposeWithScope } from '../UserScope';
import type { UserScope } from '../UserScope';
import type { ActiveSendStore } from './activeSendStore';

// Progress counts the bytes that the socket has buffered, which can be a whole photo. After the last
// one, the buffer gets the time to drain at this rate (32 kbit/s).
const MIN_BYTES_PER_MS = 4;

/** Uploads one file at a time, and aborts it after `REQUEST_TIMEOUT_MS` without progress. */
export type Uploader = (
  inspectionId: string,
  file: MediaFile,
  sizeBytes: number,
) => Promise<UploadedMedia>;

export function createUploader(
  { device: { files, lifecycle }, http }: CoreServices,
  scope: UserScope,
  activeSend: ActiveSendStore,
): Uploader {
  let upload: { controller: AbortController; timeoutMs: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isInForeground = true;

  // Timers pause in the background while the transfer can go on, so an overdue timer does not mean a stall.
  function restartTimer(): void {
    clearTimeout(timer);
    if (upload && isInForeground)
      timer = setTimeout(() => upload?.controller.abort(), upload.timeoutMs);
  }

  disposeWithScope(
    scope,
    () => upload?.controller.abort(),
    lifecycle.subscribe((visibility) => {
      isInForeground = visibility === 'foreground';
      restartTimer();
    }),
  );

  return async (inspectionId, file, sizeBytes) => {
    const current = { controller: new AbortController(), timeoutMs: REQUEST_TIMEOUT_MS };
    if (scope.signal.aborted) current.controller.abort();
    upload = current;
    restartTimer();
    try {
      return await postMedia(http, inspectionId, file, {
        files,
        signal: current.controller.signal,
        onProgress(fileProgress) {
          // axios throttles progress events, so one can arrive after its request has ended.
          if (upload !== current) return;
          if (fileProgress === 1)
            current.timeoutMs = REQUEST_TIMEOUT_MS + sizeBytes / MIN_BYTES_PER_MS;
          restartTimer();
          activeSend.setState({ fileProgress });
        },
      });
    } finally {
      upload = null;
      restartTimer();
      activeSend.setState({ fileProgress: 0 });
    }
  };
}
