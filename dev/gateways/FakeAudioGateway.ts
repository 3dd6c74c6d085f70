import type {
  AudioGateway,
  Playback,
  PlaybackListener,
  RecordedAudio,
  Recording,
  RecordingProgress,
} from '@/device/audio/AudioGateway';
import type { PermissionResult } from '@/device/types';

import type { FakeFileGateway } from './FakeFileGateway';
import type { FakeLifecycleGateway } from './FakeLifecycleGateway';
import { createSilentM4a, getM4aDurationSec } from './media/silentM4a';

export interface AudioState {
  permission: PermissionResult;
  /** Recordings that started and never stopped. */
  unfinishedRecordingCount: number;
}

interface Timeline {
  /** Ends the timeline and reports its end. */
  finish(): void;
  /** Ends the timeline without a report. */
  cancel(): void;
}

const PROGRESS_INTERVAL_MS = 200;

function startTimeline(
  limitSec: number,
  onProgress: (elapsedSec: number) => void,
  onEnd: (elapsedSec: number) => void,
): Timeline {
  const startTime = Date.now();
  const getElapsedSec = (): number => Math.min(limitSec, (Date.now() - startTime) / 1000);
  let isRunning = true;
  const timer = setInterval(
    () => (getElapsedSec() < limitSec ? onProgress(getElapsedSec()) : finish()),
    PROGRESS_INTERVAL_MS,
  );
  function cancel(): void {
    isRunning = false;
    clearInterval(timer);
  }
  function finish(): void {
    if (!isRunning) return;
    cancel();
    onEnd(getElapsedSec());
  }
  return { finish, cancel };
}

/** Records silence in real time. Leaving the foreground ends the recording, as on the phone. */
export class FakeAudioGateway implements AudioGateway {
  readonly playedUris: string[] = [];
  private recording: Timeline | null = null;
  private playback: Timeline | null = null;
  private isNextStopFailing = false;

  constructor(
    private readonly state: AudioState,
    private readonly files: FakeFileGateway,
    lifecycle: FakeLifecycleGateway,
  ) {
    lifecycle.subscribe((visibility) => visibility === 'background' && this.interruptRecording());
  }

  get isRecording(): boolean {
    return this.recording !== null;
  }

  get isPlaying(): boolean {
    return this.playback !== null;
  }

  get unfinishedRecordingCount(): number {
    return this.state.unfinishedRecordingCount;
  }

  requestPermission(): Promise<PermissionResult> {
    return Promise.resolve(this.state.permission);
  }

  async startRecording(
    maxDurationSec: number,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<Recording> {
    await Promise.resolve();
    const { permission } = this.state;
    if (permission !== 'granted') throw new Error(`Cannot record with permission=${permission}`);
    if (this.recording) throw new Error('A recording is already in progress');
    this.playback?.finish();
    this.state.unfinishedRecordingCount += 1;

    let resolveDuration: (durationSec: number) => void;
    const duration = new Promise<number>((resolve) => (resolveDuration = resolve));
    const recording = startTimeline(
      maxDurationSec,
      (durationSec) => onProgress({ durationSec, level: 0.5 + 0.4 * Math.sin(durationSec * 9) }),
      (durationSec) => {
        this.recording = null;
        resolveDuration(durationSec);
      },
    );
    this.recording = recording;
    const result = duration.then((durationSec) => this.writeRecording(durationSec));
    return { result, stop: () => recording.finish() };
  }

  deleteUnfinishedRecordings(): void {
    this.state.unfinishedRecordingCount = this.recording ? 1 : 0;
  }

  async startPlayback(uri: string, listener: PlaybackListener): Promise<Playback> {
    await Promise.resolve();
    this.playback?.finish();
    const playback = startTimeline(
      getM4aDurationSec(this.files.readUri(uri)),
      (positionSec) => listener.onProgress(positionSec),
      () => {
        this.playback = null;
        listener.onEnd();
      },
    );
    this.playback = playback;
    this.playedUris.push(uri);
    return { stop: () => playback.finish() };
  }

  setPermission(permission: PermissionResult): void {
    this.state.permission = permission;
  }

  /** Ends the recording as an incoming call does. */
  interruptRecording(): void {
    this.recording?.finish();
  }

  /** Makes the next recording end without a playable file. */
  failNextStop(): void {
    this.isNextStopFailing = true;
  }

  /** Stops the timers without any callback, as the end of the process does. */
  terminate(): void {
    this.recording?.cancel();
    this.playback?.cancel();
  }

  private writeRecording(durationSec: number): RecordedAudio {
    this.state.unfinishedRecordingCount -= 1;
    if (this.isNextStopFailing) {
      this.isNextStopFailing = false;
      throw new Error('The recorder wrote no playable file');
    }
    const temporaryUri = this.files.createTemporaryFile('m4a', createSilentM4a(durationSec));
    return { temporaryUri, durationSec };
  }
}
