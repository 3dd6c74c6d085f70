import type { Inspection } from '@/domain/inspection';
import type { Car, Fix } from '@/shared/api/types';

import { omitBlankFields } from './describeFinding';
import type { FieldSection, ReportField } from './Report';
import type { ReportLocale } from './ReportLocale';

export function describeCar(car: Car, { t, format }: ReportLocale): FieldSection {
  const dateKeys = ['lastDepotRepair', 'lastCapitalRepair', 'nextRepairDue'] as const;
  const dateFields = dateKeys.map((key) => ({
    label: t(`inspection:passport.${key}`),
    value: car[key] ? format.formatCalendarDate(car[key]) : t('inspection:passport.noDate'),
  }));
  return {
    title: t('inspection:passport.car'),
    fields: [
      { label: t('inspection:passport.type'), value: format.formatCarType(car.type) },
      { label: t('inspection:passport.owner'), value: car.owner },
      { label: t('inspection:passport.buildYear'), value: String(car.buildYear) },
      {
        label: t('inspection:passport.tare'),
        value: t('inspection:passport.tareValue', { value: format.formatDecimal(car.tareTons) }),
      },
      ...dateFields,
      {
        label: t('inspection:passport.assignedRepairType'),
        value: t(`common:repairTypes.${car.assignedRepairType}`),
      },
    ],
  };
}

export function describeInspection(
  inspection: Inspection,
  inspectorField: ReportField,
  { t, format }: ReportLocale,
): FieldSection {
  const { car, stationName, stationCode, concludedAt, sentAt } = inspection;
  const formatTime = format.formatDateTimeWithOffset;
  const station = stationCode ? `${stationName} (${stationCode})` : stationName;
  return {
    title: t('inspection.title'),
    fields: omitBlankFields([
      { label: t('inspection.station'), value: station || t('inspection.noStation') },
      inspectorField,
      { label: t('inspection.detachment'), value: car.detachmentId },
      { label: t('inspection.detachedAt'), value: formatTime(car.detachedAt) },
      { label: t('inspection.startedAt'), value: formatTime(inspection.createdAt) },
      {
        label: t('inspection.concludedAt'),
        value: concludedAt ? formatTime(concludedAt) : t('inspection.notConcluded'),
      },
      { label: t('inspection.sentAt'), value: sentAt ? formatTime(sentAt) : '' },
      { label: t('inspection.serverRef'), value: inspection.serverRef ?? '' },
      {
        label: t('inspection.accountingReference'),
        value: inspection.delivery?.accountingReference ?? '',
      },
    ]),
  };
}

function describeFix(label: string, fix: Fix | null, { t, format }: ReportLocale): ReportField {
  if (!fix) return { label, value: t('location.notTaken') };
  return {
    label,
    value: format.formatCoordinates(fix),
    detail: format.formatDateTimeWithOffset(fix.capturedAt),
    warning: fix.isMocked ? t('location.mocked') : undefined,
  };
}

export function describeLocation(inspection: Inspection, locale: ReportLocale): FieldSection {
  const { t } = locale;
  return {
    title: t('location.title'),
    fields: [
      describeFix(t('location.launch'), inspection.launchFix, locale),
      describeFix(t('location.start'), inspection.startFix, locale),
      describeFix(t('location.conclusion'), inspection.conclusionFix, locale),
    ],
  };
}
