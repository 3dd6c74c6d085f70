import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';

import { useNextAttemptText } from './useNextAttemptText';
import type { SendProgress } from './useSendProgress';

/** Says why a queued inspection is not being sent right now. */
export function QueueNotice({
  inspectionId,
  progress,
}: {
  inspectionId: string;
  progress: SendProgress;
}): ReactNode {
  const { t } = useTranslation(['sending', 'common']);
  const { sync } = useServices();
  const nextAttemptText = useNextAttemptText(progress.retryState);
  const { activity } = progress;

  if (activity === 'sending') return null;
  if (activity === 'awaitingAttempt')
    return <Banner tone="amber" icon="timer-sand" title={t('activity.awaitingAttempt')} />;
  if (activity === 'offline') {
    return (
      <Banner
        tone="amber"
        icon="cloud-off-outline"
        title={t('activity.offline')}
        message={t('activity.offlineHint')}
      />
    );
  }
  const isStopped = activity === 'stopped';
  return (
    <>
      <Banner
        tone="amber"
        icon={isStopped ? 'alert-outline' : 'clock-outline'}
        title={t('activity.unreachable')}
        message={isStopped ? t('activity.stoppedHint') : nextAttemptText}
      />
      <Button
        isCompact
        variant={isStopped ? 'primary' : 'tonal'}
        icon="refresh"
        label={isStopped ? t('common:buttons.retry') : t('buttons.retryNow')}
        onPress={() => void sync.retryInspection(inspectionId)}
      />
    </>
  );
}
