import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { DecisionSummaryCard } from '@/features/inspection/faults/DecisionSummaryCard';
import { CarNumberHeader } from '@/features/report/CarNumberHeader';
import { SavePdfButton } from '@/features/report/SavePdfButton';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { EvidenceCard } from './evidence/EvidenceCard';

export function ReadOnlyDecision({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation('decision');
  const navigation = useNavigation();
  const { id: inspectionId, status, car, findings, equipment } = inspection;
  return (
    <Screen>
      <CarNumberHeader title={t('title')} carNumber={car.number} />
      <ScrollContent>
        <Banner
          tone={status === 'sent' ? 'green' : 'amber'}
          icon="lock-outline"
          title={t(status === 'sent' ? 'readOnly.sent' : 'readOnly.queued')}
        />
        <DecisionSummaryCard inspection={inspection} />
        <EvidenceCard {...{ inspectionId, car, findings, equipment }} isDisabled={false} />
      </ScrollContent>
      <BottomBar style={{ flexDirection: 'row' }}>
        <Button
          variant="tonal"
          label={t('preview')}
          onPress={() => navigation.navigate('Report', { inspectionId })}
        />
        <SavePdfButton inspectionId={inspectionId} style={{ flex: 1 }} />
      </BottomBar>
    </Screen>
  );
}
