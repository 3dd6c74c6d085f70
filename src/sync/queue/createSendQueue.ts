import { NEW_RETRY_CYCLE } from '@/database/sendQueueRepository';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from '@/domain/sending';
import type { CoreServices } from '@/services/createServices';
import { queryKeys } from '@/shared/api/queryKeys';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import { disposeWithScope } from '../UserScope';
import type { UserScope } from '../UserScope';
import type { ActiveSendStore } from './activeSendStore';
import { createUploader } from './createUploader';
import { SendRefusal } from './SendRefusal';
import { transmitInspection } from './transmitInspection';

export interface SendQueue {
  /** Attempts the queued inspection as soon as the phone is online, with a fresh backoff. */
  startRetryCycle(inspectionId: string): Promise<void>;
  /** The same for each of the user's queued inspections. */
  startAllRetryCycles(): Promise<void>;
}

/** Sends one user's queued inspections one at a time, until `scope` ends. */
export function createSendQueue(
  services: CoreServices,
  scope: UserScope,
  activeSend: ActiveSendStore,
  onAccepted: () => void,
): SendQueue {
  const {
    connectivity,
    device: { clock },
    queryClient,
  } = services;
  const { inspections, sendQueue } = services.repositories;
  const { userId, signal } = scope;
  const uploadFile = createUploader(services, scope, activeSend);
  const dueIds = new Set<string>();
  // Timers, unlike the stored due times, are not affected when the phone's clock jumps.
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isDraining = false;

  disposeWithScope(scope, () => retryTimers.forEach((timer) => clearTimeout(timer)));

  function publishProgress(id: string): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.sendProgress(id) });
  }

  function canSend(): boolean {
    return !signal.aborted && connectivity.getState().isConnected;
  }

  function setRetryTimer(id: string, delayMs: number): void {
    if (!signal.aborted)
      retryTimers.set(
        id,
        setTimeout(() => markDue(id), delayMs),
      );
  }

  /** An attempt that uploaded a file shows that the link works, so the backoff starts over. */
  async function scheduleRetry(id: string, hasProgressed: boolean): Promise<void> {
    const previous = hasProgressed ? null : await sendQueue.findRetryState(id);
    const attemptCount = (previous?.attemptCount ?? 0) + 1;
    const delayMs = getRetryDelayMs(attemptCount);
    const nextAttemptAt = delayMs === null ? null : clock.getTime() + delayMs;
    await sendQueue.storeRetryState([id], { attemptCount, nextAttemptAt });
    if (delayMs !== null) setRetryTimer(id, delayMs);
  }

  async function runAttempt(id: string): Promise<void> {
    const inspection = await inspections.findInspection(id);
    if (inspection?.status !== 'queued' || inspection.userId !== userId) return;
    let hasProgressed = false;
    const onFileUploaded = (): void => {
      hasProgressed = true;
      publishProgress(id);
    };
    try {
      const acceptance = await transmitInspection({
        services,
        signal,
        uploadFile,
        inspection,
        onFileUploaded,
      });
      await sendQueue.acceptInspection(id, acceptance, getTimestamp(clock));
      onAccepted();
    } catch (error) {
      if (error instanceof SendRefusal) {
        await sendQueue.failInspection(id, error.failure, getTimestamp(clock));
      } else if (canSend() && !dueIds.has(id)) {
        await scheduleRetry(id, hasProgressed);
      } else {
        // The network or the session is gone, or a new cycle has begun, so the attempt does not count.
        dueIds.add(id);
      }
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    // A Set's iterator also visits the ids that are added while it runs.
    for (const id of dueIds) {
      if (!canSend()) break;
      dueIds.delete(id);
      clearTimeout(retryTimers.get(id));
      retryTimers.delete(id);
      activeSend.setState({ inspectionId: id });
      // A rejection means that the outcome could not be stored, as on a full disk.
      await runAttempt(id).catch(() => setRetryTimer(id, MAX_RETRY_DELAY_MS));
      publishProgress(id);
      activeSend.setState({ inspectionId: null });
    }
    isDraining = false;
  }

  function markDue(id: string): void {
    dueIds.add(id);
    if (!isDraining) void drainQueue();
  }

  async function startRetryCycles(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    // The attempts run even when the write fails.
    await sendQueue.storeRetryState(ids, NEW_RETRY_CYCLE).catch(() => undefined);
    ids.forEach(publishProgress);
    ids.forEach(markDue);
  }

  return {
    startRetryCycle: (id) => startRetryCycles([id]),
    startAllRetryCycles: async () => startRetryCycles(await sendQueue.listQueuedIds(userId)),
  };
}
