import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { isExtraFault } from '@/domain/finding';
import type { Finding } from '@/domain/finding';
import type { VoiceRecorder } from '@/features/voiceNotes/createVoiceRecorder';
import { RecordingMeter } from '@/features/voiceNotes/RecordingMeter';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

import type { FindingControl } from './useFindingField';
import { VerdictField } from './VerdictField';

interface SaveBarProps {
  control: FindingControl;
  finding: Finding;
  recorder: VoiceRecorder;
  hasUnsavedValues: boolean;
  onStopRecording: () => void;
  onSave: () => void;
}

/** Holds what must stay visible while the form scrolls: a running recording, the verdict and Save. */
export function SaveBar({
  control,
  finding,
  recorder,
  hasUnsavedValues,
  onStopRecording,
  onSave,
}: SaveBarProps): ReactElement {
  const { t } = useTranslation('finding');
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // On a short screen the keyboard and the whole bar leave no room for the focused field.
  const isCollapsed = useIsShortScreen() && isKeyboardVisible;
  const recorderPhase = useStore(recorder.store, ({ phase }) => phase);
  const hasUnsavedChanges = hasUnsavedValues || recorderPhase === 'unsaved';
  const isExtra = isExtraFault(finding);
  return (
    <BottomBar>
      {recorderPhase === 'recording' && (
        <RecordingMeter recorder={recorder} onStop={onStopRecording} />
      )}
      {!isExtra && (
        <View style={{ gap: 10, display: isCollapsed ? 'none' : 'flex' }}>
          <VerdictField control={control} templates={finding.templates} />
        </View>
      )}
      <FieldError message={hasUnsavedChanges ? t('unsaved.notice') : null} isCentered />
      <Button label={t(isExtra ? 'saveExtra' : 'save')} onPress={onSave} />
    </BottomBar>
  );
}
