import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { findSendBlockers } from '@/domain/decision';
import type { SendBlocker } from '@/domain/decision';
import type { Inspection } from '@/domain/inspection';
import { isEditable } from '@/domain/status';
import { useUnsavedPhotoTarget } from '@/features/camera/useUnsavedPhotoTarget';
import { StationSheet } from '@/features/inspection/StationSheet';
import { CarNumberHeader } from '@/features/report/CarNumberHeader';
import { useSavePdf } from '@/features/report/useSavePdf';
import { describeFailure } from '@/features/sending/describeFailure';
import { Banner } from '@/shared/components/Banner';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { ActionChoice } from './choices/ActionChoice';
import { RepairTypeSheet } from './choices/RepairTypeSheet';
import { TransferChoice } from './choices/TransferChoice';
import { EvidenceCard } from './evidence/EvidenceCard';
import { ReadOnlyDecision } from './ReadOnlyDecision';
import { MissingItemsSheet } from './send/MissingItemsSheet';
import { SendBar } from './send/SendBar';
import { useSendConclusion } from './send/useSendConclusion';
import { SummarySection } from './summary/SummarySection';
import { useSummaryField } from './summary/useSummaryField';
import { useDecisionExit } from './useDecisionExit';

type SheetName = 'missingItems' | 'station' | 'newRepairType';

export function DecisionContent({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation(['decision', 'report']);
  const { t: translateSending } = useTranslation('sending');
  const navigation = useNavigation();
  const { id: inspectionId, car, findings, equipment, failure } = inspection;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isValidated, setIsValidated] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const transferOffset = useRef(0);

  const { savePdf, isSaving } = useSavePdf(inspectionId);
  const summary = useSummaryField(inspection);
  const unsavedPhotoTarget = useUnsavedPhotoTarget(inspectionId);
  const sender = useSendConclusion({
    inspectionId,
    summary,
    unsavedPhotoTarget,
    onBlocked() {
      setIsValidated(true);
      setOpenSheet('missingItems');
    },
  });
  const blockers = findSendBlockers(inspection, unsavedPhotoTarget);
  useDecisionExit(inspectionId, sender, summary.isUnsaved);
  const isDisabled = sender.phase !== 'idle';

  function getSheetProps(name: SheetName): { isOpen: boolean; onClose: () => void } {
    return {
      isOpen: openSheet === name,
      onClose: () => setOpenSheet((current) => (current === name ? null : current)),
    };
  }

  function openField(blocker: SendBlocker): void {
    const { field } = blocker;
    setOpenSheet(field === 'station' || field === 'newRepairType' ? field : null);
    if (field === 'transferVerdict') scrollView.current?.scrollTo({ y: transferOffset.current });
    if (field === 'unsavedPhoto') navigation.navigate('Camera', blocker.target);
    if (field === 'carPhotos') {
      navigation.navigate('Overview', { inspectionId, screen: 'Faults' }, { pop: true });
    }
    if (field === 'finding') {
      navigation.navigate('Finding', { inspectionId, findingId: blocker.finding.id });
    }
  }

  // After its own Send, the form stays on screen until the overview replaces it.
  if (!isEditable(inspection.status) && !isDisabled) {
    return <ReadOnlyDecision inspection={inspection} />;
  }

  return (
    <Screen>
      <CarNumberHeader
        title={t('title')}
        carNumber={car.number}
        right={
          <IconButton
            variant="onGradient"
            icon="file-pdf-box"
            label={t('report:savePdf')}
            isLoading={isSaving}
            isDisabled={isDisabled}
            onPress={savePdf}
          />
        }
      />
      <ScrollContent ref={scrollView}>
        {failure && (
          <Banner
            tone="red"
            title={t('failed')}
            message={describeFailure(inspection, failure, translateSending)}
          />
        )}
        <EvidenceCard {...{ inspectionId, car, findings, equipment, isDisabled }} />
        <View onLayout={({ nativeEvent }) => (transferOffset.current = nativeEvent.layout.y)}>
          <TransferChoice
            inspection={inspection}
            isDisabled={isDisabled}
            isValidated={isValidated}
          />
        </View>
        <ActionChoice
          inspection={inspection}
          isDisabled={isDisabled}
          onOpenRepairTypes={() => setOpenSheet('newRepairType')}
        />
        <SummarySection inspection={inspection} field={summary} isDisabled={isDisabled} />
      </ScrollContent>
      <SendBar inspection={inspection} sender={sender} />
      <MissingItemsSheet
        {...getSheetProps('missingItems')}
        blockers={blockers}
        onSelect={openField}
      />
      <StationSheet {...getSheetProps('station')} inspectionId={inspectionId} />
      <RepairTypeSheet {...getSheetProps('newRepairType')} inspection={inspection} />
    </Screen>
  );
}
