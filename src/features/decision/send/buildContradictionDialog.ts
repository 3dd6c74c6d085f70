import type { TFunction } from 'i18next';

import { getConfirmedFindings } from '@/domain/decision';
import type { Inspection } from '@/domain/inspection';
import type { Contradiction } from '@/shared/api/types';
import type { ConfirmOptions } from '@/store/dialogStore';

function describeConfirmedFaults(inspection: Inspection, t: TFunction<'decision'>): string {
  const findings = getConfirmedFindings(inspection);
  const codes = [...new Set(findings.map(({ faultCode }) => faultCode))];
  return codes.length === 1
    ? t('contradictions.oneFault', { code: codes[0], title: findings[0]?.title })
    : t('contradictions.severalFaults', { codes: codes.join(', ') });
}

/** One dialog names them all, so that a double tap cannot acknowledge a second one unread. */
export function buildContradictionDialog(
  inspection: Inspection,
  contradictions: Contradiction[],
  t: TFunction<'decision'>,
): ConfirmOptions {
  const faults = describeConfirmedFaults(inspection, t);
  const isRejected = inspection.transferVerdict === 'reject';
  return {
    title: t(isRejected ? 'contradictions.titles.reject' : 'contradictions.titles.confirm'),
    message: contradictions.map((code) => t(`contradictions.${code}`, { faults })).join('\n\n'),
    confirmLabel: t('contradictions.sendAnyway'),
    cancelLabel: t('contradictions.review'),
    isCancelPrimary: true,
  };
}
