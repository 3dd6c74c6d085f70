import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { VoiceRecorder } from '@/features/voiceNotes/createVoiceRecorder';
import { useDialog } from '@/shared/hooks/useDialog';

/**
 * Makes Back save a running recording, and ask before it drops anything unsaved. Returns a function
 * that closes the editor without asking.
 */
export function useCloseEditor(recorder: VoiceRecorder, hasUnsavedValues: boolean): () => void {
  const { t } = useTranslation('finding');
  const navigation = useNavigation();
  const dialog = useDialog();
  const isRecorderBusy = useStore(recorder.store, ({ phase }) => phase !== 'idle');
  const [isClosing, setIsClosing] = useState(false);

  async function prepareToLeave(): Promise<boolean> {
    const isRecordingSaved = await recorder.stopRecording();
    if (isRecordingSaved && !hasUnsavedValues) return true;
    return dialog.confirm({
      icon: 'content-save-alert',
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.leave'),
      cancelLabel: t('unsaved.stay'),
      isCancelPrimary: true,
    });
  }

  usePreventRemove((hasUnsavedValues || isRecorderBusy) && !isClosing, ({ data }) => {
    void prepareToLeave().then((canLeave) => canLeave && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
