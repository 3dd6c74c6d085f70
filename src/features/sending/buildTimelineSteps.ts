import type { TFunction } from 'i18next';

import type { Inspection } from '@/domain/inspection';
import type { IconName } from '@/shared/theme/IconName';
import type { Formatter } from '@/shared/utils/createFormatter';

import { findFailedFile } from './describeFailure';
import type { SendProgress } from './useSendProgress';

export interface Step {
  id: 'formed' | 'files' | 'server' | 'accounting';
  state: 'done' | 'current' | 'upcoming' | 'failed';
  icon: IconName;
  title: string;
  caption?: string;
  progress?: { value: number; max: number };
}

interface StepInput {
  inspection: Inspection;
  progress: SendProgress;
  t: TFunction<'sending'>;
  format: Formatter;
}

function buildFormedStep({ inspection, t, format }: StepInput): Step {
  const time = format.formatDateTime(inspection.concludedAt ?? inspection.updatedAt);
  return {
    id: 'formed',
    state: 'done',
    icon: 'check',
    title: t('formed.title'),
    caption: t('formed.caption', { time }),
  };
}

function hasRemainingFiles({ inspection, progress }: StepInput): boolean {
  if (inspection.status === 'queued') return progress.uploadedCount < progress.fileCount;
  return findFailedFile(inspection) !== undefined;
}

function buildFilesStep(input: StepInput): Step {
  const { inspection, t } = input;
  const { activity, fileCount: count, uploadedCount, progressValue } = input.progress;
  const step = { id: 'files', icon: 'upload' } as const;
  if (!hasRemainingFiles(input)) {
    return {
      ...step,
      state: 'done',
      title: t('files.uploaded'),
      caption: t('files.total', { count }),
    };
  }
  const caption = t('files.progress', { uploadedCount, count });
  if (inspection.status === 'failed')
    return { ...step, state: 'failed', title: t('files.failed'), caption };
  const title = t(activity === 'sending' ? 'files.uploading' : 'files.pending');
  return {
    ...step,
    state: 'current',
    title,
    caption,
    progress: { value: progressValue, max: count },
  };
}

function buildServerStep(input: StepInput): Step {
  const { inspection, progress, t, format } = input;
  const { status, sentAt, serverRef, updatedAt } = inspection;
  const step = { id: 'server', icon: 'send', title: t('server.sent') } as const;
  if (status === 'sent') {
    const time = format.formatDateTime(sentAt ?? updatedAt);
    return {
      ...step,
      state: 'done',
      caption: t('server.accepted', { time, reference: serverRef }),
    };
  }
  if (hasRemainingFiles(input))
    return { ...step, state: 'upcoming', caption: t('server.waitingForFiles') };
  if (status === 'failed') {
    return {
      ...step,
      state: 'failed',
      title: t('server.failed'),
      caption: format.formatDateTime(updatedAt),
    };
  }
  const caption = t(progress.activity === 'sending' ? 'server.waitingForAnswer' : 'server.notSent');
  return { ...step, state: 'current', title: t('server.sending'), caption };
}

function buildAccountingStep({ inspection: { status, delivery }, t, format }: StepInput): Step {
  const step = {
    id: 'accounting',
    icon: 'office-building-outline',
    title: t('accounting.received'),
  } as const;
  if (status !== 'sent') return { ...step, state: 'upcoming', caption: t('notYet') };
  if (delivery?.state === 'refused')
    return { ...step, state: 'failed', title: t('accounting.refused') };
  if (delivery?.state === 'delivered') {
    const time = format.formatDateTime(delivery.deliveredAt ?? delivery.receivedAt);
    return {
      ...step,
      state: 'done',
      caption: t('server.accepted', { time, reference: delivery.accountingReference }),
    };
  }
  return {
    ...step,
    state: 'current',
    title: t('accounting.waiting'),
    caption: t('accounting.waitingCaption'),
  };
}

export function buildTimelineSteps(input: StepInput): Step[] {
  return [
    buildFormedStep(input),
    ...(input.progress.fileCount > 0 ? [buildFilesStep(input)] : []),
    buildServerStep(input),
    buildAccountingStep(input),
  ];
}
