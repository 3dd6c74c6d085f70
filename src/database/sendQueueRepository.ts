import { and, asc, eq, inArray } from 'drizzle-orm';

import { buildConclusion } from '@/domain/conclusion';
import type { SendDetails } from '@/domain/conclusion';
import type { Inspection, SendFailure } from '@/domain/inspection';
import { getNextStatus, isEditable } from '@/domain/status';
import type { StatusEvent } from '@/domain/status';
import type { Conclusion } from '@/shared/api/types';

import { createUpsertValues } from './columnValues';
import type { Database } from './createDatabase';
import type { InspectionListener } from './inspectionRepository';
import { createInspectionRows } from './inspectionRows';
import { inspections, sendQueue, uploads } from './schema';

export interface RetryState {
  /** The failed attempts of the current retry cycle. */
  attemptCount: number;
  /** Epoch milliseconds; 0 when the inspection is due, and null when it waits for a manual retry. */
  nextAttemptAt: number | null;
}

export type Acceptance = Pick<Inspection, 'isEarlierVersionKept'> & { serverRef: string };

export interface SendQueueRepository {
  /**
   * Stores the request body and queues the inspection in one transaction. Does nothing when it is
   * already queued or sent, and rejects when it is incomplete.
   */
  enqueueInspection(id: string, details: SendDetails): Promise<void>;
  /** Queues a failed inspection with its stored request body. */
  requeueInspection(id: string, queuedAt: string): Promise<void>;
  acceptInspection(id: string, acceptance: Acceptance, sentAt: string): Promise<void>;
  failInspection(id: string, failure: SendFailure, failedAt: string): Promise<void>;
  /** Oldest first. */
  listQueuedIds(userId: string): Promise<string[]>;
  findBody(id: string): Promise<Conclusion | null>;
  findRetryState(id: string): Promise<RetryState | null>;
  storeRetryState(ids: string[], state: RetryState): Promise<void>;
}

export const NEW_RETRY_CYCLE: RetryState = { attemptCount: 0, nextAttemptAt: 0 };

export function createSendQueueRepository(
  database: Database,
  onChange: InspectionListener,
): SendQueueRepository {
  const { orm, runExclusive, runTransaction } = database;
  const rows = createInspectionRows(database);

  async function runStatusChange(
    id: string,
    change: (stored: Inspection) => Promise<Inspection>,
  ): Promise<void> {
    onChange(id, await runTransaction(async () => change(await rows.getInspection(id))));
  }

  async function writeEvent(
    inspection: Inspection,
    event: StatusEvent,
    fields: Partial<Inspection> & Pick<Inspection, 'updatedAt'>,
  ): Promise<Inspection> {
    const changed = { ...inspection, ...fields, status: getNextStatus(inspection.status, event) };
    await rows.writeInspection(changed);
    return changed;
  }

  return {
    enqueueInspection: (id, details) =>
      runStatusChange(id, async (inspection) => {
        if (!isEditable(inspection.status)) return inspection;
        const { conclusionFix, concludedAt } = details;
        const queued = await writeEvent(inspection, 'send', {
          conclusionFix,
          concludedAt,
          updatedAt: concludedAt,
        });
        await orm
          .insert(sendQueue)
          .values({
            inspectionId: id,
            ...NEW_RETRY_CYCLE,
            body: buildConclusion(inspection, details),
          })
          .onConflictDoUpdate({
            target: sendQueue.inspectionId,
            set: createUpsertValues(sendQueue),
          });
        return queued;
      }),

    requeueInspection: (id, queuedAt) =>
      runStatusChange(id, async (inspection) => {
        if (!isEditable(inspection.status)) return inspection;
        await orm.update(sendQueue).set(NEW_RETRY_CYCLE).where(eq(sendQueue.inspectionId, id));
        return writeEvent(inspection, 'sendAgain', { failure: null, updatedAt: queuedAt });
      }),

    acceptInspection: (id, acceptance, sentAt) =>
      runStatusChange(id, async (inspection) => {
        await orm.delete(sendQueue).where(eq(sendQueue.inspectionId, id));
        // The earlier version may not name these files. Without their rows, clean-up keeps them.
        if (acceptance.isEarlierVersionKept)
          await orm.delete(uploads).where(eq(uploads.inspectionId, id));
        return writeEvent(inspection, 'accepted', { ...acceptance, sentAt, updatedAt: sentAt });
      }),

    failInspection: (id, failure, failedAt) =>
      runStatusChange(id, (inspection) =>
        writeEvent(inspection, 'refused', { failure, updatedAt: failedAt }),
      ),

    async listQueuedIds(userId) {
      const queued = await runExclusive(() =>
        orm
          .select({ id: inspections.id })
          .from(inspections)
          .where(and(eq(inspections.userId, userId), eq(inspections.status, 'queued')))
          .orderBy(asc(inspections.updatedAt)),
      );
      return queued.map(({ id }) => id);
    },

    async findBody(id) {
      const row = await runExclusive(() =>
        orm
          .select({ body: sendQueue.body })
          .from(sendQueue)
          .where(eq(sendQueue.inspectionId, id))
          .get(),
      );
      return row?.body ?? null;
    },

    async findRetryState(id) {
      const { attemptCount, nextAttemptAt } = sendQueue;
      const row = await runExclusive(() =>
        orm
          .select({ attemptCount, nextAttemptAt })
          .from(sendQueue)
          .where(eq(sendQueue.inspectionId, id))
          .get(),
      );
      return row ?? null;
    },

    async storeRetryState(ids, state) {
      await runExclusive(() =>
        orm.update(sendQueue).set(state).where(inArray(sendQueue.inspectionId, ids)),
      );
    },
  };
}
