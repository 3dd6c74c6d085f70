import { buildConclusion } from '@/domain/conclusion';
import type { SendDetails } from '@/domain/conclusion';
import type { Inspection } from '@/domain/inspection';
import { getNextStatus } from '@/domain/status';

import { createUpsertValues } from './columnValues';
import type { Database } from './createDatabase';
import type { InspectionListener } from './inspectionRepository';
import { createInspectionRows } from './inspectionRows';
import { sendQueue } from './schema';

export interface SendQueueRepository {
  /** Stores the request body and queues the inspection in one transaction. Rejects unless it is ready. */
  enqueueInspection(id: string, details: SendDetails): Promise<void>;
}

export function createSendQueueRepository(
  database: Database,
  onChange: InspectionListener,
): SendQueueRepository {
  const { orm, runTransaction } = database;
  const rows = createInspectionRows(database);

  return {
    async enqueueInspection(id, details) {
      const queued = await runTransaction(async () => {
        const inspection = await rows.getInspection(id);
        const { conclusionFix, concludedAt } = details;
        const status = getNextStatus(inspection.status, 'send');
        const changed: Inspection = {
          ...inspection,
          status,
          conclusionFix,
          concludedAt,
          updatedAt: concludedAt,
        };
        await rows.writeInspection(changed);
        await orm
          .insert(sendQueue)
          .values({
            inspectionId: id,
            attemptCount: 0,
            nextAttemptAt: 0,
            body: buildConclusion(inspection, details),
          })
          .onConflictDoUpdate({
            target: sendQueue.inspectionId,
            set: createUpsertValues(sendQueue),
          });
        return changed;
      });
      onChange(id, queued);
    },
  };
}
