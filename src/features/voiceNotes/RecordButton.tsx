import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { LIMITS } from '@/domain/limits';
import { IconButton } from '@/shared/components/IconButton';
import { useAppTheme } from '@/shared/theme/useAppTheme';

import type { VoiceRecorder } from './createVoiceRecorder';

interface RecordButtonProps {
  recorder: VoiceRecorder;
  voiceNoteCount: number;
}

export function RecordButton({ recorder, voiceNoteCount }: RecordButtonProps): ReactElement {
  const { t } = useTranslation('finding');
  const { sizes } = useAppTheme();
  const phase = useStore(recorder.store, (state) => state.phase);
  return (
    <IconButton
      icon="microphone"
      variant="tonal"
      shape="square"
      size={sizes.button}
      label={t('voice.record')}
      hasHaptics
      isLoading={phase === 'starting' || phase === 'saving'}
      isDisabled={phase !== 'idle' || voiceNoteCount >= LIMITS.voiceNoteCount}
      onPress={() => {
        Keyboard.dismiss();
        recorder.startRecording();
      }}
    />
  );
}
