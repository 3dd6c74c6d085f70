import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { isExtraFault } from '@/domain/finding';
import { removeExtraFinding } from '@/domain/inspectionEdits';
import { isEditable } from '@/domain/status';
import { LowStorageBanner } from '@/features/camera/LowStorageBanner';
import { useVoiceRecorder } from '@/features/voiceNotes/useVoiceRecorder';
import { useServices } from '@/services/ServicesContext';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { useDeleteEvidence } from '@/shared/hooks/useDeleteEvidence';
import { useInspection } from '@/shared/hooks/useInspection';

import { CommentCard } from './CommentCard';
import { DescriptionField } from './DescriptionField';
import { FaultSummary } from './FaultSummary';
import { FormScrollView } from './FormScrollView';
import { PhotosField } from './PhotosField';
import { ReadingField } from './ReadingField';
import { ReadOnlyBar } from './ReadOnlyBar';
import { SaveBar } from './SaveBar';
import { useCloseEditor } from './useCloseEditor';
import { useFindingForm } from './useFindingForm';
import type { OpenedFinding } from './useOpenedFinding';

/** Edits a reported or an extra fault. */
export function FindingEditor({
  inspectionId,
  finding,
  repeatSource,
}: OpenedFinding): ReactElement {
  const { t } = useTranslation('finding');
  const navigation = useNavigation();
  const { haptics } = useServices().device;
  // Draft and ready are one value here, so that a keystroke that switches them renders nothing.
  const { data: lockedStatus } = useInspection(inspectionId, ({ status }) =>
    isEditable(status) ? null : status,
  );
  const { form, hasUnsavedValues, submitForm } = useFindingForm(inspectionId, finding);
  const recorder = useVoiceRecorder(inspectionId, finding.id);
  const closeEditor = useCloseEditor(recorder, hasUnsavedValues);
  const deleteEvidence = useDeleteEvidence(inspectionId);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  const { control } = form;
  const ids = { inspectionId, findingId: finding.id };
  const isExtra = isExtraFault(finding);
  const isReadOnly = Boolean(lockedStatus);

  async function saveAndClose(): Promise<void> {
    Keyboard.dismiss();
    if (!(await recorder.finishRecording())) return;
    const result = await submitForm();
    if (result === 'invalid') haptics.play('error');
    if (result !== 'saved') return;
    haptics.play('success');
    closeEditor();
  }

  async function stopAndShowRecording(): Promise<void> {
    await recorder.stopRecording();
    requestAnimationFrame(() => scrollView.current?.scrollToEnd());
  }

  async function deleteAndClose(): Promise<void> {
    await recorder.stopRecording();
    const question = { title: t('deleteExtra.title'), message: t('deleteExtra.message') };
    if (await deleteEvidence(question, removeExtraFinding(finding.id))) closeEditor();
  }

  return (
    <Screen>
      <GradientHeader
        title={t(isExtra ? 'extraTitle' : 'title', { code: finding.faultCode })}
        onBack={navigation.goBack}
        right={
          isExtra &&
          !isReadOnly && (
            <IconButton
              icon="trash-can-outline"
              variant="onGradient"
              label={t('deleteExtra.label')}
              onPress={() => void deleteAndClose()}
            />
          )
        }
      />
      <FormScrollView ref={scrollView}>
        {!isReadOnly && <LowStorageBanner />}
        <FaultSummary finding={finding} repeatSource={repeatSource} />
        {isExtra && <DescriptionField control={control} isReadOnly={isReadOnly} />}
        {finding.templates.map((template, index) => (
          <ReadingField
            key={template.id}
            control={control}
            template={template}
            index={index}
            isExtraFault={isExtra}
            isReadOnly={isReadOnly}
          />
        ))}
        <PhotosField {...ids} form={form} recorder={recorder} />
        <CommentCard {...ids} control={control} recorder={recorder} isReadOnly={isReadOnly} />
      </FormScrollView>
      {isReadOnly ? (
        <ReadOnlyBar finding={finding} isSent={lockedStatus === 'sent'} />
      ) : (
        <SaveBar
          control={control}
          finding={finding}
          recorder={recorder}
          hasUnsavedValues={hasUnsavedValues}
          onStopRecording={() => void stopAndShowRecording()}
          onSave={() => void saveAndClose()}
        />
      )}
    </Screen>
  );
}
