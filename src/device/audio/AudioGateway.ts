import type { PermissionResult } from '../types';

export interface RecordingProgress {
  durationSec: number;
  /** Input level, 0 to 1. */
  level: number;
}

export interface RecordedAudio {
  temporaryUri: string;
  durationSec: number;
}

export interface Recording {
  /**
   * Settles once: after `stop`, at the duration limit, or when the system interrupts the recorder.
   * Rejects when no playable file was written.
   */
  result: Promise<RecordedAudio>;
  stop(): void;
}

export interface PlaybackListener {
  onProgress(positionSec: number): void;
  /** Called once, at the end of the file or after `stop`. */
  onEnd(): void;
}

export interface Playback {
  stop(): void;
}

export interface AudioGateway {
  requestPermission(): Promise<PermissionResult>;
  /** Records mono AAC in an MP4 container. */
  startRecording(
    maxDurationSec: number,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<Recording>;
  /** Deletes the unplayable files that a force-quit during a recording leaves. */
  deleteUnfinishedRecordings(): void;
  /** Stops any earlier playback. */
  startPlayback(uri: string, listener: PlaybackListener): Promise<Playback>;
}
