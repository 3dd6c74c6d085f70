import { lightFormat } from 'date-fns/lightFormat';

import { isExtraFault } from '@/domain/finding';
import type { Finding } from '@/domain/finding';
import type { Inspection } from '@/domain/inspection';
import type { User } from '@/shared/api/types';

import { describeDecision } from './describeDecision';
import { describeEquipment } from './describeEquipment';
import { describeCar, describeInspection, describeLocation } from './describeFacts';
import { describeFinding, describePhotos } from './describeFinding';
import { listNotices } from './listNotices';
import type { Report, ReportFinding } from './Report';
import type { ReportLocale } from './ReportLocale';

interface ReportSource {
  inspection: Inspection;
  inspector: User;
  /** Epoch milliseconds. */
  createdAt: number;
}

/** The date is the local day of the conclusion or, before Send, of the start. */
function buildFileName({ car, status, concludedAt, createdAt }: Inspection): string {
  const date = lightFormat(concludedAt ?? createdAt, 'yyyy-MM-dd');
  return `inspection-${car.number}-${date}${status === 'sent' ? '' : '-unsent'}.pdf`;
}

function describeSendState(
  { serverRef, isEarlierVersionKept }: Inspection,
  { t }: ReportLocale,
): Pick<Report, 'reference' | 'watermark'> {
  // With an earlier version kept, `serverRef` names other content than this report shows.
  if (serverRef !== null && !isEarlierVersionKept) {
    return { reference: { label: serverRef, tone: 'green' }, watermark: null };
  }
  const label = t(serverRef === null ? 'notSent' : 'changesNotSent');
  // A page break can cut the watermark, which would leave "sent" of "not sent", so it is one word.
  return { reference: { label, tone: 'red' }, watermark: t('preliminary') };
}

export function buildReport(
  { inspection, inspector, createdAt }: ReportSource,
  locale: ReportLocale,
): Report {
  const { language, t, format } = locale;
  const { car, findings } = inspection;
  const inspectorField = {
    label: t('inspection.inspector'),
    value: t('inspection.inspectorValue', { ...inspector }),
  };

  function describeFindings(isIncluded: (finding: Finding) => boolean): ReportFinding[] {
    return findings.filter(isIncluded).map((finding) => describeFinding(finding, car, locale));
  }

  return {
    language,
    fileName: buildFileName(inspection),
    title: t('title'),
    carLabel: t('car', { carNumber: format.formatCarNumber(car.number) }),
    ...describeSendState(inspection, locale),
    notices: listNotices(inspection, locale),
    decision: describeDecision(inspection, locale),
    inspection: describeInspection(inspection, inspectorField, locale),
    car: describeCar(car, locale),
    location: describeLocation(inspection, locale),
    findingSections: [
      {
        title: t('findings.reported'),
        emptyText: t('findings.noReported'),
        findings: describeFindings((finding) => !isExtraFault(finding)),
      },
      {
        title: t('findings.extra'),
        emptyText: t('findings.noExtra'),
        findings: describeFindings(isExtraFault),
      },
    ],
    equipment: {
      title: t('equipment.title'),
      emptyText: t('equipment.none'),
      fields: describeEquipment(inspection.equipment, locale),
    },
    carPhotos: {
      title: t('photos.title'),
      photos: describePhotos(inspection.photos, null, locale),
    },
    missingPhotoText: t('photos.missing'),
    signature: {
      inspector: inspectorField,
      lineLabel: t('signature.line'),
      createdAt: t('signature.createdAt', { time: format.formatDateTimeWithOffset(createdAt) }),
    },
  };
}
