import { millisecondsInDay } from 'date-fns/constants';

import type { Car, EarlierInspection } from '@/shared/api/types';

import type { Finding } from './finding';

const REPEAT_WINDOW_MS = 90 * millisecondsInDay;

/**
 * The latest inspection of an earlier detachment that had this fault code in the 90 days before
 * the finding was reported, or null.
 */
export function findRepeatSource(
  car: Car,
  finding: Pick<Finding, 'report' | 'faultCode'>,
): EarlierInspection | null {
  const reportedTime = Date.parse(finding.report?.reportedAt ?? car.detachedAt);
  const source = car.earlierInspections.find(
    (earlier) =>
      earlier.detachmentId !== car.detachmentId &&
      reportedTime - Date.parse(earlier.inspectedAt) <= REPEAT_WINDOW_MS &&
      earlier.findings.some(({ faultCode }) => faultCode === finding.faultCode),
  );
  return source ?? null;
}
