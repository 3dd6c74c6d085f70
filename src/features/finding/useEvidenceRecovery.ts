import { useEffect } from 'react';

import { reportLostRecording } from '@/features/voiceNotes/recordingMarker';
import { useServices } from '@/services/ServicesContext';

/** Finishes or reports the user's interrupted photo and recording, at start and on each return. */
export function useEvidenceRecovery(userId: string): void {
  const services = useServices();
  useEffect(() => {
    const { device, photoCapture } = services;
    // A rejection leaves the markers in place, so the next start tries again.
    void Promise.allSettled([
      photoCapture.recoverCapture(userId),
      reportLostRecording(services, userId),
    ]);
    return device.lifecycle.subscribe((visibility) => {
      if (visibility === 'foreground') void photoCapture.checkOpenCamera();
    });
  }, [services, userId]);
}
