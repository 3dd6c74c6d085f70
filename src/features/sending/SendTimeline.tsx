import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Inspection } from '@/domain/inspection';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useInspection } from '@/shared/hooks/useInspection';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { createStyles } from '@/shared/theme/createStyles';

import { buildTimelineSteps } from './buildTimelineSteps';
import { FailureNotice } from './FailureNotice';
import { QueueNotice } from './QueueNotice';
import { RefusalNotice } from './RefusalNotice';
import { TimelineStep } from './TimelineStep';
import { useSendProgress } from './useSendProgress';

interface SendTimelineProps {
  inspectionId: string;
  onRefreshCar(): void;
}

/** The sending and delivery steps of a conclusion. Renders nothing before Send. */
export function SendTimeline({ inspectionId, onRefreshCar }: SendTimelineProps): ReactNode {
  const { data: inspection } = useInspection(inspectionId, (stored) =>
    stored.status === 'draft' || stored.status === 'ready' ? null : stored,
  );
  return inspection ? <TimelineCard inspection={inspection} onRefreshCar={onRefreshCar} /> : null;
}

function TimelineCard({
  inspection,
  onRefreshCar,
}: {
  inspection: Inspection;
  onRefreshCar(): void;
}): ReactNode {
  const { t } = useTranslation('sending');
  const styles = useStyles();
  const format = useFormat();
  const isShortScreen = useIsShortScreen();
  const progress = useSendProgress(inspection);
  const steps = buildTimelineSteps({ inspection, progress, t, format });
  const { id, status, failure, delivery, isEarlierVersionKept } = inspection;

  const stepList = (
    <View>
      {steps.map((step, index) => (
        <TimelineStep key={step.id} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );

  // On a short screen the steps would push the notices and their buttons out of view.
  return (
    <Card style={styles.card}>
      {!isShortScreen && stepList}
      {status === 'queued' && <QueueNotice inspectionId={id} progress={progress} />}
      {failure && (
        <FailureNotice inspection={inspection} failure={failure} onRefreshCar={onRefreshCar} />
      )}
      {isEarlierVersionKept && (
        <Banner
          tone="blue"
          title={t('earlierVersion.title')}
          message={t('earlierVersion.message')}
        />
      )}
      {delivery?.state === 'refused' && <RefusalNotice inspection={inspection} />}
      {isShortScreen && stepList}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.md } }));
