import { listPhotos } from '@/domain/inspection';
import type { Inspection } from '@/domain/inspection';

import type { ReportNotice } from './Report';
import type { ReportLocale } from './ReportLocale';

function hasMockedFix(inspection: Inspection): boolean {
  const { launchFix, startFix, conclusionFix } = inspection;
  const photoFixes = listPhotos(inspection).map(({ fix }) => fix);
  return [launchFix, startFix, conclusionFix, ...photoFixes].some((fix) => fix?.isMocked);
}

/** Warnings about the send state and mocked fixes, for the top of the report. */
export function listNotices(inspection: Inspection, { t }: ReportLocale): ReportNotice[] {
  const { status, failure, delivery, serverRef } = inspection;
  const notices: ReportNotice[] = [];
  if (status !== 'sent') {
    notices.push({
      tone: status === 'failed' ? 'red' : 'amber',
      title: t(`notices.${status}.title`),
      message: failure?.text ?? t(`notices.${status}.message`),
    });
  }
  if (inspection.isEarlierVersionKept) {
    notices.push({
      tone: 'amber',
      title: t('notices.earlierVersion.title'),
      message: t('notices.earlierVersion.message', { serverRef }),
    });
  }
  if (delivery?.state === 'refused') {
    const message = delivery.refusalText ?? undefined;
    notices.push({ tone: 'red', title: t('notices.refused'), message });
  }
  if (inspection.correctedInspectionId) {
    const message = t('notices.correction.message');
    notices.push({ tone: 'blue', title: t('notices.correction.title'), message });
  }
  if (hasMockedFix(inspection)) {
    const message = t('notices.mocked.message');
    notices.push({ tone: 'amber', title: t('notices.mocked.title'), message });
  }
  return notices;
}
