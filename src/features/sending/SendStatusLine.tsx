import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Inspection } from '@/domain/inspection';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/shared/components/Button';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { useInspection } from '@/shared/hooks/useInspection';
import { createStyles } from '@/shared/theme/createStyles';

import { describeFailure } from './describeFailure';
import { StatusText } from './StatusText';
import { useHasCorrection } from './useHasCorrection';
import { useNextAttemptText } from './useNextAttemptText';
import { useSendProgress } from './useSendProgress';

/** One line for the list card of a queued, failed or refused inspection. It can hold a button. */
export function SendStatusLine({ inspectionId }: { inspectionId: string }): ReactNode {
  const { t } = useTranslation('sending');
  const { data: inspection } = useInspection(inspectionId);
  if (!inspection) return null;
  if (inspection.status === 'queued') return <QueuedLine inspection={inspection} />;
  if (inspection.failure) {
    return (
      <StatusText
        icon="alert-circle-outline"
        tone="red"
        text={describeFailure(inspection, inspection.failure, t)}
      />
    );
  }
  return inspection.delivery?.state === 'refused' ? <RefusedLine inspection={inspection} /> : null;
}

function QueuedLine({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation(['sending', 'common']);
  const styles = useStyles();
  const { sync } = useServices();
  const { activity, retryState, fileCount, uploadedCount, progressValue } =
    useSendProgress(inspection);
  const nextAttemptText = useNextAttemptText(retryState);

  switch (activity) {
    case 'offline':
      return <StatusText icon="cloud-off-outline" tone="amber" text={t('activity.offline')} />;
    case 'awaitingAttempt':
      return <StatusText icon="timer-sand" tone="amber" text={t('activity.awaitingAttempt')} />;
    case 'waitingForRetry':
      return <StatusText icon="clock-outline" tone="amber" text={nextAttemptText} />;
    case 'stopped':
      return (
        <StatusText icon="alert-outline" tone="amber" text={t('activity.unreachable')}>
          <Button
            isCompact
            variant="tonal"
            label={t('common:buttons.retry')}
            onPress={() => void sync.retryInspection(inspection.id)}
          />
        </StatusText>
      );
    case 'sending':
      if (uploadedCount === fileCount)
        return <StatusText icon="send" tone="amber" text={t('server.sending')} />;
      return (
        <View style={styles.progressLine}>
          <ProgressBar
            value={progressValue}
            max={fileCount}
            label={t('files.uploading')}
            style={styles.progressBar}
          />
          <Text variant="caption" tone="secondary">
            {t('files.progress', { uploadedCount, count: fileCount })}
          </Text>
        </View>
      );
  }
}

function RefusedLine({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation('sending');
  return useHasCorrection(inspection) ? (
    <StatusText icon="file-edit-outline" tone="grey" text={t('refusal.corrected')} />
  ) : (
    <StatusText icon="alert-circle-outline" tone="red" text={t('accounting.refused')} />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progressLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
}));
