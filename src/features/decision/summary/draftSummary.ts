import type { TFunction } from 'i18next';

import { isEquipmentChanged } from '@/domain/equipment';
import type { Inspection } from '@/domain/inspection';
import { LIMITS } from '@/domain/limits';
import { describeAction } from '@/features/report/model/describeDecision';
import { describeFinding } from '@/features/report/model/describeFinding';
import type { ReportReading } from '@/features/report/model/Report';
import type { ReportLocale } from '@/features/report/model/ReportLocale';

type Translate = TFunction<'decision'>;

function lowerInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function draftReading({ label, value, norm, assessment }: ReportReading): string {
  const comparison =
    norm && assessment ? `, ${lowerInitial(assessment.label)} (${lowerInitial(norm)})` : '';
  return `${label}: ${value}${comparison}.`;
}

function draftFindingLines(inspection: Inspection, t: Translate, locale: ReportLocale): string[] {
  return inspection.findings.flatMap((finding) => {
    const { code, title, verdict, readings, remarks } = describeFinding(
      finding,
      inspection.car,
      locale,
    );
    if (verdict === 'pending') return [];
    const sentences = [
      t(`summary.lines.${verdict}`, { code, title }),
      ...readings.filter(({ isBlank }) => !isBlank).map(draftReading),
      ...remarks.map((remark) => `${remark}.`),
    ];
    return sentences.join(' ');
  });
}

function draftEquipmentLines(
  { equipment }: Inspection,
  t: Translate,
  locale: ReportLocale,
): string[] {
  return equipment.filter(isEquipmentChanged).map(({ recorded, actualQty, condition }) =>
    t('summary.lines.equipment', {
      name: recorded.name,
      actualQty,
      expectedQty: recorded.expectedQty,
      condition: locale.t(`common:conditions.${condition}`),
    }),
  );
}

function draftDecisionLines(inspection: Inspection, locale: ReportLocale): string[] {
  const { transferVerdict, action } = inspection;
  return [
    ...(transferVerdict ? [`${locale.t(`decision.${transferVerdict}`)}.`] : []),
    ...(action === 'none' ? [] : [`${describeAction(inspection, locale)}.`]),
  ];
}

/**
 * One line for each saved finding and equipment change, then the decision; empty when there is none
 * of them. To fit `LIMITS.summaryLength`, the last evidence lines are replaced by their count.
 */
export function draftSummary(inspection: Inspection, t: Translate, locale: ReportLocale): string {
  const evidenceLines = [
    ...draftFindingLines(inspection, t, locale),
    ...draftEquipmentLines(inspection, t, locale),
  ];
  const decisionLines = draftDecisionLines(inspection, locale);

  function joinLines(omittedCount: number): string {
    return [
      ...evidenceLines.slice(0, evidenceLines.length - omittedCount),
      ...(omittedCount > 0 ? [t('summary.lines.omitted', { count: omittedCount })] : []),
      ...decisionLines,
    ].join('\n');
  }

  let omittedCount = 0;
  while (
    omittedCount < evidenceLines.length &&
    joinLines(omittedCount).length > LIMITS.summaryLength
  ) {
    omittedCount += 1;
  }
  return joinLines(omittedCount);
}
