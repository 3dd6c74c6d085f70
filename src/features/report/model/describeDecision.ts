import { normalizeEnteredText } from '@/domain/enteredText';
import type { Inspection } from '@/domain/inspection';
import { COUNTED_VERDICTS, countVerdicts } from '@/domain/verdictCounts';

import { omitBlankFields } from './describeFinding';
import type { Report } from './Report';
import type { ReportLocale } from './ReportLocale';

const VERDICT_TONES = { confirm: 'amber', reject: 'green', pending: 'grey' } as const;

export function describeAction(
  { action, newRepairType, car }: Inspection,
  { t }: ReportLocale,
): string {
  if (action !== 'changeRepair') return t(`common:actions.${action}`);
  return t('decision.repairChange', {
    from: t(`common:repairTypes.${car.assignedRepairType}`),
    to: t(newRepairType ? `common:repairTypes.${newRepairType}` : 'decision.noRepairType'),
  });
}

function describeCounts(inspection: Inspection, { t }: ReportLocale): string {
  const counts = countVerdicts(inspection);
  const parts = COUNTED_VERDICTS.filter((verdict) => counts[verdict] > 0).map((verdict) =>
    t(`decision.counts.${verdict}`, { count: counts[verdict] }),
  );
  return parts.join(' · ') || t('decision.noFaults');
}

export function describeDecision(inspection: Inspection, locale: ReportLocale): Report['decision'] {
  const { t } = locale;
  const verdict = inspection.transferVerdict ?? 'pending';
  // `none` is the stored default, and says nothing before the transfer is decided.
  const hasAction = verdict !== 'pending' || inspection.action !== 'none';
  return {
    title: t('decision.title'),
    verdict: { label: t(`decision.${verdict}`), tone: VERDICT_TONES[verdict] },
    fields: omitBlankFields([
      { label: t('decision.action'), value: hasAction ? describeAction(inspection, locale) : '' },
      { label: t('decision.faults'), value: describeCounts(inspection, locale) },
      { label: t('decision.summary'), value: normalizeEnteredText(inspection.summary) },
    ]),
  };
}
