import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  type RecordingStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';

import type { RecordedAudio, Recording, RecordingProgress } from './AudioGateway';

const RECORDING_OPTIONS: RecordingOptions = {
  // The LOW_QUALITY preset records AMR in 3GP on Android, which the server refuses.
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: 'document',
  isMeteringEnabled: true,
};
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** On Android a failed stop does not reject: only the status event reports it. */
function getPlayableUri({ hasError, error, url }: RecordingStatus): string {
  if (hasError || !url || !new File(url).size) {
    throw new Error(`The recorder wrote no playable file: url=${url}, error=${error}`);
  }
  return url;
}

function monitorRecorder(
  recorder: AudioRecorder,
  onProgress: (progress: RecordingProgress) => void,
): Recording {
  // The recorder resets its duration when it stops, so the last polled value is kept.
  let durationSec = 0;
  let isStopping = false;
  let failRecording: (error: unknown) => void;

  const finalStatus = new Promise<RecordingStatus>((resolve, reject) => {
    failRecording = reject;
    recorder.addListener('recordingStatusUpdate', (status) => status.isFinished && resolve(status));
  });

  function stop(): void {
    if (isStopping) return;
    isStopping = true;
    clearInterval(timer);
    durationSec = Math.max(durationSec, recorder.getStatus().durationMillis / 1000);
    recorder.stop().catch(failRecording);
  }

  const timer = setInterval(() => {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    // iOS pauses the recorder for a call, and would resume it afterwards without the user.
    if (!isRecording) return stop();
    durationSec = durationMillis / 1000;
    onProgress({ durationSec, level: convertDecibelsToLevel(metering) });
  }, POLL_INTERVAL_MS);

  const result = finalStatus
    .finally(() => {
      isStopping = true;
      clearInterval(timer);
      recorder.release();
    })
    .then((status): RecordedAudio => ({ temporaryUri: getPlayableUri(status), durationSec }));
  return { result, stop };
}

/** The audio mode must already allow recording. */
export async function startExpoRecording(
  maxDurationSec: number,
  onProgress: (progress: RecordingProgress) => void,
): Promise<Recording> {
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    // Only this call applies the `android` and `ios` options. The constructor ignores them.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: maxDurationSec });
  } catch (error) {
    recorder.release();
    throw error;
  }
  return monitorRecorder(recorder, onProgress);
}
