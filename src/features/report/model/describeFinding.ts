import { normalizeEnteredText } from '@/domain/enteredText';
import { isExtraFault } from '@/domain/finding';
import type { Finding, Photo } from '@/domain/finding';
import { getNormState, parseDecimal, validateReading } from '@/domain/measurement';
import { findRepeatSource } from '@/domain/repeatFault';
import type { Car, MeasurementTemplate } from '@/shared/api/types';
import { getDisplayedVerdict, verdictAppearances } from '@/shared/components/statusAppearances';

import type { ReportField, ReportFinding, ReportPhoto, ReportReading } from './Report';
import type { ReportLocale } from './ReportLocale';

export function omitBlankFields(fields: ReportField[]): ReportField[] {
  return fields.filter(({ value }) => value !== '');
}

function describeValue(
  template: MeasurementTemplate,
  text: string,
  { t, format }: ReportLocale,
): Pick<ReportReading, 'value' | 'assessment'> {
  if (text === '') return { value: t('readings.blank'), assessment: null };
  const number = parseDecimal(text);
  if (number === null) {
    return {
      value: t('readings.asTyped', { text }),
      assessment: { label: t('readings.notANumber'), tone: 'red' },
    };
  }
  const value = `${format.formatDecimal(number)} ${template.unit}`.trim();
  if (validateReading(template, text, false) === 'measurement_out_of_range') {
    return { value, assessment: { label: t('readings.outOfRange'), tone: 'red' } };
  }
  const normState = getNormState(template, number);
  const tone = normState === 'within' ? 'green' : 'amber';
  return { value, assessment: normState && { label: t(`common:norm.${normState}`), tone } };
}

function describeReadings({ templates, readings }: Finding, locale: ReportLocale): ReportReading[] {
  return templates.map((template) => {
    const text = readings[template.id]?.trim() ?? '';
    return {
      templateId: template.id,
      label: template.label,
      isBlank: text === '',
      norm: locale.format.formatNorm(template),
      ...describeValue(template, text, locale),
    };
  });
}

function listRemarks(finding: Finding, car: Car, { t, format }: ReportLocale): string[] {
  const isPending = finding.verdict === 'pending';
  const repeatSource = findRepeatSource(car, finding);
  const remarks: string[] = [];
  if (isExtraFault(finding) && isPending) remarks.push(t('findings.unfinishedExtra'));
  if (finding.isWithdrawn) {
    remarks.push(t(isPending ? 'findings.withdrawnPending' : 'findings.withdrawn'));
  }
  if (repeatSource) {
    remarks.push(t('findings.repeat', { date: format.formatDate(repeatSource.inspectedAt) }));
  }
  return remarks;
}

/** A label names its subject, because photos run over onto later pages. A null `faultCode` means the whole car. */
export function describePhotos(
  photos: Photo[],
  faultCode: string | null,
  { t, format }: ReportLocale,
): ReportPhoto[] {
  return photos.map(({ id, thumbnailPath, takenAt, fix }, index) => ({
    id,
    thumbnailPath,
    label: t(faultCode === null ? 'photos.carLabel' : 'photos.findingLabel', {
      faultCode,
      number: index + 1,
    }),
    takenAt: format.formatDateTimeWithOffset(takenAt),
    coordinates: format.formatCoordinates(fix),
    warning: fix.isMocked ? t('location.mocked') : undefined,
  }));
}

export function describeFinding(finding: Finding, car: Car, locale: ReportLocale): ReportFinding {
  const { t, format } = locale;
  const { report } = finding;
  const verdict = getDisplayedVerdict(finding);
  const durations = finding.voiceNotes.map(({ durationSec }) => format.formatDuration(durationSec));
  return {
    id: finding.id,
    code: finding.faultCode,
    title: finding.title,
    verdict,
    verdictMark: { label: t(`common:verdicts.${verdict}`), tone: verdictAppearances[verdict].tone },
    remarks: listRemarks(finding, car, locale),
    violationFields: omitBlankFields([
      report
        ? {
            label: t('findings.violation'),
            value: report.reportedViolation || finding.title,
            detail: format.formatDateTimeWithOffset(report.reportedAt),
          }
        : { label: t('findings.description'), value: normalizeEnteredText(finding.description) },
    ]),
    readings: describeReadings(finding, locale),
    commentFields: omitBlankFields([
      { label: t('findings.comment'), value: normalizeEnteredText(finding.text) },
      { label: t('findings.voiceNotes'), value: durations.join(', ') },
    ]),
    photos: describePhotos(finding.photos, finding.faultCode, locale),
  };
}
