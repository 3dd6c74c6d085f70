import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';

import { createVoiceRecorder } from './createVoiceRecorder';
import type { VoiceRecorder } from './createVoiceRecorder';

/**
 * A recorder that stops and saves when its screen loses focus or a gate covers the app. The audio
 * gateway stops it when the app leaves the foreground.
 */
export function useVoiceRecorder(inspectionId: string, findingId: string): VoiceRecorder {
  const services = useServices();
  const userId = useCurrentUser().id;
  const [recorder] = useState(() =>
    createVoiceRecorder(services, { userId, inspectionId, findingId }),
  );

  useFocusEffect(
    useCallback(() => {
      // The PIN screen and the location gate call `dismissAll` when they cover the app.
      const unsubscribe = services.dialog.subscribe((state, previousState) => {
        if (state.dismissalCount !== previousState.dismissalCount) void recorder.stopRecording();
      });
      return () => {
        unsubscribe();
        void recorder.stopRecording();
      };
    }, [recorder, services]),
  );

  return recorder;
}
