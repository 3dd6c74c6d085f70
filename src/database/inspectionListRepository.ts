import { and, desc, eq, sql } from 'drizzle-orm';

import type { FaultProgress, Inspection } from '@/domain/inspection';
import { splitSearchTerms } from '@/domain/searchText';
import { INSPECTION_STATUSES } from '@/domain/status';
import type { InspectionStatus } from '@/domain/status';
import type { Delivery } from '@/shared/api/types';

import type { Database } from './createDatabase';
import { inspections, IS_FAILED } from './schema';

export const PAGE_SIZE = 30;

/** Sent inspections accumulate for years, so counting stops here to keep its cost constant. */
export const MAX_STATUS_COUNT = 100;

/** More than an inspector completes while one car stays detached nearby. */
const RECENT_INSPECTION_COUNT = 200;

export interface InspectionSummary
  extends Pick<Inspection, 'id' | 'status' | 'stationName' | 'updatedAt'>, FaultProgress {
  carNumber: string;
  deliveryState: Delivery['state'] | null;
}

export interface InspectionFilter {
  status: InspectionStatus | 'all';
  /** Matches the car number and the station. */
  query: string;
}

export type StatusCounts = Record<InspectionStatus, number>;

export interface DetachmentStatus {
  carNumber: string;
  detachedAt: string;
  status: InspectionStatus;
}

export interface InspectionListRepository {
  /** One page: failed inspections first, then the most recently updated. */
  listInspections(
    userId: string,
    filter: InspectionFilter,
    pageIndex: number,
  ): Promise<InspectionSummary[]>;
  /** Each count is at most `MAX_STATUS_COUNT`. */
  countByStatus(userId: string): Promise<StatusCounts>;
  /** Of the first `RECENT_INSPECTION_COUNT` inspections, in the order of `listInspections`. */
  listDetachmentStatuses(userId: string): Promise<DetachmentStatus[]>;
}

export function createInspectionListRepository({
  orm,
  runExclusive,
}: Database): InspectionListRepository {
  const { id, status, carNumber, stationName, updatedAt, checkedCount, faultCount, deliveryState } =
    inspections;

  return {
    listInspections(userId, filter, pageIndex) {
      const statusCondition = filter.status === 'all' ? undefined : eq(status, filter.status);
      const termConditions = splitSearchTerms(filter.query).map(
        (term) => sql`instr(${inspections.searchText}, ${term})`,
      );
      return runExclusive(() =>
        orm
          .select({
            id,
            status,
            carNumber,
            stationName,
            updatedAt,
            checkedCount,
            faultCount,
            deliveryState,
          })
          .from(inspections)
          .where(and(eq(inspections.userId, userId), statusCondition, ...termConditions))
          .orderBy(...(statusCondition ? [] : [desc(IS_FAILED)]), desc(updatedAt))
          .limit(PAGE_SIZE)
          .offset(pageIndex * PAGE_SIZE),
      );
    },

    countByStatus: (userId) =>
      runExclusive(async () => {
        const counts: StatusCounts = { draft: 0, ready: 0, queued: 0, sent: 0, failed: 0 };
        for (const countedStatus of INSPECTION_STATUSES) {
          const matches = orm
            .select({ status })
            .from(inspections)
            .where(and(eq(inspections.userId, userId), eq(status, countedStatus)))
            .limit(MAX_STATUS_COUNT);
          counts[countedStatus] = await orm.$count(matches.as('matches'));
        }
        return counts;
      }),

    listDetachmentStatuses: (userId) =>
      runExclusive(() =>
        orm
          .select({
            carNumber,
            detachedAt: sql<string>`${inspections.content} ->> '$.car.detachedAt'`,
            status,
          })
          .from(inspections)
          .where(eq(inspections.userId, userId))
          .orderBy(desc(IS_FAILED), desc(updatedAt))
          .limit(RECENT_INSPECTION_COUNT),
      ),
  };
}
