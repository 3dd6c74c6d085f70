import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { VoiceRecorder } from '@/features/voiceNotes/createVoiceRecorder';
import { useConfirmLeaving } from '@/shared/hooks/useConfirmLeaving';

/**
 * Makes Back save a running recording, and ask before it drops anything unsaved. Returns a function
 * that closes the editor without asking.
 */
export function useCloseEditor(recorder: VoiceRecorder, hasUnsavedValues: boolean): () => void {
  const navigation = useNavigation();
  const confirmLeaving = useConfirmLeaving();
  const isRecorderBusy = useStore(recorder.store, ({ phase }) => phase !== 'idle');
  const [isClosing, setIsClosing] = useState(false);

  async function prepareToLeave(): Promise<boolean> {
    const isRecordingSaved = await recorder.stopRecording();
    if (isRecordingSaved && !hasUnsavedValues) return true;
    return confirmLeaving();
  }

  usePreventRemove((hasUnsavedValues || isRecorderBusy) && !isClosing, ({ data }) => {
    void prepareToLeave().then((canLeave) => canLeave && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
