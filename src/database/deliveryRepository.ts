import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';

import type { Inspection } from '@/domain/inspection';
import type { Delivery } from '@/shared/api/types';

import type { Database } from './createDatabase';
import type { InspectionListener } from './inspectionRepository';
import { createInspectionRows } from './inspectionRows';
import { inspections, uploads } from './schema';

export interface DeliveryRepository {
  /** Includes refused inspections, because an operator can retry their delivery. */
  listUndeliveredIds(userId: string): Promise<string[]>;
  storeDelivery(delivery: Delivery): Promise<void>;
  /** The id of the inspection that replaces `refused`. */
  findCorrectionId(refused: Inspection): Promise<string | null>;
}

export function createDeliveryRepository(
  database: Database,
  onChange: InspectionListener,
): DeliveryRepository {
  const { orm, runExclusive, runTransaction } = database;
  const rows = createInspectionRows(database);

  return {
    async listUndeliveredIds(userId) {
      const undelivered = await runExclusive(() =>
        orm
          .select({ id: inspections.id })
          .from(inspections)
          .where(
            and(
              eq(inspections.userId, userId),
              eq(inspections.status, 'sent'),
              or(isNull(inspections.deliveryState), ne(inspections.deliveryState, 'delivered')),
            ),
          ),
      );
      return undelivered.map(({ id }) => id);
    },

    async storeDelivery(delivery) {
      const { inspectionId, deliveredAt } = delivery;
      const changed = await runTransaction(async () => {
        const stored = await rows.getInspection(inspectionId);
        if (JSON.stringify(stored.delivery) === JSON.stringify(delivery)) return null;
        const inspection = { ...stored, delivery };
        await rows.writeInspection(inspection);
        if (delivery.state === 'delivered' && deliveredAt !== null) {
          await orm
            .update(uploads)
            .set({ deliveredAt: Date.parse(deliveredAt) })
            .where(eq(uploads.inspectionId, inspectionId));
        }
        return inspection;
      });
      if (changed) onChange(inspectionId, changed);
    },

    async findCorrectionId({ id, userId, car }) {
      const row = await runExclusive(() =>
        orm
          .select({ id: inspections.id })
          .from(inspections)
          .where(
            and(
              eq(inspections.userId, userId),
              eq(inspections.carNumber, car.number),
              eq(sql`${inspections.content} ->> 'correctedInspectionId'`, id),
            ),
          )
          .get(),
      );
      return row?.id ?? null;
    },
  };
}
