import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { RetryState } from '@/database/sendQueueRepository';
import type { Inspection } from '@/domain/inspection';
import { listConclusionFiles } from '@/domain/sending';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/shared/api/queryKeys';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

/** What the queue is doing with a queued inspection. */
export type SendActivity =
  'offline' | 'awaitingAttempt' | 'sending' | 'waitingForRetry' | 'stopped';

export interface SendProgress {
  activity: SendActivity;
  retryState: RetryState | null;
  fileCount: number;
  uploadedCount: number;
  /** `uploadedCount` plus the uploaded part of the current file. */
  progressValue: number;
}

function getIdleActivity(retryState: RetryState | null): SendActivity {
  if (!retryState || retryState.attemptCount === 0) return 'awaitingAttempt';
  return retryState.nextAttemptAt === null ? 'stopped' : 'waitingForRetry';
}

export function useSendProgress(inspection: Inspection): SendProgress {
  const { repositories, sync } = useServices();
  const { id } = inspection;
  const isOffline = useIsOffline();
  const fileProgress = useStore(sync.activeSendStore, (active) =>
    active.inspectionId === id ? active.fileProgress : null,
  );
  const { data } = useQuery({
    queryKey: queryKeys.sendProgress(id),
    queryFn: () =>
      Promise.all([
        repositories.sendQueue.findRetryState(id),
        repositories.uploads.listUploadedIds(id),
      ]),
  });
  const [retryState, uploadedIds] = data ?? [null, []];

  const files = listConclusionFiles(inspection);
  const uploadedCount = files.filter((file) => uploadedIds.includes(file.id)).length;
  const onlineActivity = fileProgress === null ? getIdleActivity(retryState) : 'sending';
  return {
    activity: isOffline ? 'offline' : onlineActivity,
    retryState,
    fileCount: files.length,
    uploadedCount,
    progressValue: uploadedCount + (fileProgress ?? 0),
  };
}
