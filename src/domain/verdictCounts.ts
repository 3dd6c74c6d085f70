import { isExtraFault } from './finding';
import { getConfirmedFindings } from './decision';
import { getBlockingFindings } from './inspection';
import type { Inspection } from './inspection';

export const COUNTED_VERDICTS = ['confirmed', 'rejected', 'extra', 'pending'] as const;

export type VerdictCounts = Record<(typeof COUNTED_VERDICTS)[number], number>;

/** An unsaved extra fault counts as pending. A withdrawn report without a verdict is not counted. */
export function countVerdicts(inspection: Pick<Inspection, 'findings'>): VerdictCounts {
  const confirmedFindings = getConfirmedFindings(inspection);
  const extraCount = confirmedFindings.filter(isExtraFault).length;
  return {
    confirmed: confirmedFindings.length - extraCount,
    rejected: inspection.findings.filter(({ verdict }) => verdict === 'rejected').length,
    extra: extraCount,
    pending: getBlockingFindings(inspection).length,
  };
}
