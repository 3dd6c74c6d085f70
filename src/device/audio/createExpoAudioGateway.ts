import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { convertPermissionResponse } from '../convertPermissionResponse';
import type { LifecycleGateway } from '../lifecycle/LifecycleGateway';
import type { AudioGateway, Playback, Recording } from './AudioGateway';
import { startExpoPlayback } from './startExpoPlayback';
import { startExpoRecording } from './startExpoRecording';

/** iOS resets every omitted field, and refuses `allowsRecording` without `playsInSilentMode`. */
function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

export function createExpoAudioGateway(lifecycle: LifecycleGateway): AudioGateway {
  let isRecorderInUse = false;
  let recording: Recording | null = null;
  let playback: Playback | null = null;

  function releaseRecorder(): void {
    isRecorderInUse = false;
    recording = null;
  }

  // expo-audio would pause in the background and resume on return, and a paused recording is
  // unplayable if the system then ends the process.
  lifecycle.subscribe((visibility) => {
    if (visibility !== 'background') return;
    recording?.stop();
    playback?.stop();
  });

  return {
    requestPermission: async () =>
      convertPermissionResponse(await requestRecordingPermissionsAsync()),

    async startRecording(maxDurationSec, onProgress) {
      if (isRecorderInUse) throw new Error('A recording is already in progress');
      isRecorderInUse = true;
      playback?.stop();
      try {
        await setAudioMode(true);
        recording = await startExpoRecording(maxDurationSec, onProgress);
      } catch (error) {
        releaseRecorder();
        throw error;
      }
      recording.result.then(releaseRecorder, releaseRecorder);
      return recording;
    },

    deleteUnfinishedRecordings() {
      // expo-audio records into this directory. The app moves finished recordings out of it.
      const directory = new Directory(
        Paths.document,
        Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio',
      );
      if (!isRecorderInUse && directory.exists) directory.delete();
    },

    async startPlayback(uri, listener) {
      recording?.stop();
      await setAudioMode(false);
      playback?.stop();
      playback = startExpoPlayback(uri, listener);
      return playback;
    },
  };
}
