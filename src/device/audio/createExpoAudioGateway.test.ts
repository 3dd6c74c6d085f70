import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { FakeLifecycleGateway } from '@dev/gateways/FakeLifecycleGateway';

import { createExpoAudioGateway } from './createExpoAudioGateway';

const recordingFile = new File(Paths.document, 'ExpoAudio', 'recording.m4a');

/** Behaves as the native recorders do: the duration resets at the end, which arrives as an event. */
class MockRecorder {
  static current: MockRecorder;
  state = { isRecording: false, durationMillis: 0, metering: -30 };
  finalStatus = { isFinished: true, hasError: false, error: null, url: recordingFile.uri };
  emitStatus = (_: unknown) => {};
  prepareToRecordAsync = jest.fn(async () => {});
  record = jest.fn(() => (this.state.isRecording = true));
  release = jest.fn();
  stop = jest.fn(async () => this.finish());

  constructor() {
    MockRecorder.current = this;
  }

  addListener(_: string, listener: (status: unknown) => void) {
    this.emitStatus = listener;
  }

  getStatus() {
    if (this.release.mock.calls.length > 0) throw new Error('The recorder was released');
    return this.state;
  }

  finish() {
    this.state = { ...this.state, isRecording: false, durationMillis: 0 };
    this.emitStatus(this.finalStatus);
  }
}

jest.mock('expo-audio', () => ({
  get AudioModule() {
    return { AudioRecorder: MockRecorder };
  },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', numberOfChannels: 2 } },
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  })),
}));

function createGateway() {
  const lifecycle = new FakeLifecycleGateway();
  return { lifecycle, audio: createExpoAudioGateway(lifecycle) };
}

async function startRecording() {
  const gateway = createGateway();
  const onProgress = jest.fn();
  const recording = await gateway.audio.startRecording(120, onProgress);
  return { ...gateway, onProgress, recording, recorder: MockRecorder.current };
}

async function startPlayback({ audio, lifecycle } = createGateway()) {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  const playback = await audio.startPlayback('file:///note.m4a', listener);
  const player = jest.mocked(createAudioPlayer).mock.results.at(-1)!.value;
  return {
    audio,
    lifecycle,
    listener,
    playback,
    player,
    emitStatus: player.addListener.mock.calls[0][1],
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  new Directory(Paths.document, 'ExpoAudio').create({ idempotent: true });
  await recordingFile.write('audio');
});
afterEach(() => jest.useRealTimers());

describe('recording', () => {
  it('records mono into the documents directory with a native duration limit', async () => {
    const { recorder } = await startRecording();

    expect(recorder.prepareToRecordAsync).toHaveBeenCalledWith(
      expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, directory: 'document' }),
    );
    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 120 });
  });

  it.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('reports %d dB as level %d', async (metering, level) => {
    const { recorder, onProgress } = await startRecording();
    Object.assign(recorder.state, { metering, durationMillis: 1500 });
    jest.advanceTimersByTime(100);

    expect(onProgress).toHaveBeenCalledWith({ durationSec: 1.5, level });
  });

  it('resolves to the file and its duration after a stop', async () => {
    const { recorder, recording } = await startRecording();
    recorder.state.durationMillis = 4200;
    recording.stop();

    expect(await recording.result).toEqual({ temporaryUri: recordingFile.uri, durationSec: 4.2 });
  });

  it('keeps the last polled duration when the limit ends the recording', async () => {
    const { recorder, recording } = await startRecording();
    recorder.state.durationMillis = 119_950;
    jest.advanceTimersByTime(100);
    recorder.finish();

    expect((await recording.result).durationSec).toBe(119.95);
  });

  it('ignores a stop after the recorder is released', async () => {
    const { recorder, recording } = await startRecording();
    recorder.finish();
    await recording.result;
    recording.stop();

    expect(recorder.release).toHaveBeenCalledTimes(1);
    expect(recorder.stop).not.toHaveBeenCalled();
  });

  it('saves the recording when a call pauses the recorder', async () => {
    const { recorder, recording } = await startRecording();
    Object.assign(recorder.state, { isRecording: false, durationMillis: 7000 });
    jest.advanceTimersByTime(100);

    expect((await recording.result).durationSec).toBe(7);
  });

  it('saves the recording when the app leaves the foreground', async () => {
    const { lifecycle, recording } = await startRecording();
    lifecycle.setVisibility('background');

    expect((await recording.result).temporaryUri).toBe(recordingFile.uri);
  });

  it('rejects when only the status event reports a failed stop', async () => {
    const { recorder, recording } = await startRecording();
    recorder.finalStatus.hasError = true;
    recording.stop();

    await expect(recording.result).rejects.toThrow('no playable file');
  });

  it('rejects when the file is empty', async () => {
    const { recording } = await startRecording();
    await recordingFile.write('');
    recording.stop();

    await expect(recording.result).rejects.toThrow('no playable file');
  });

  it('refuses a second recording while one is in progress', async () => {
    const { audio } = await startRecording();

    await expect(audio.startRecording(120, jest.fn())).rejects.toThrow('already in progress');
  });

  it('records again after a failed start', async () => {
    const { audio } = createGateway();
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));

    await expect(audio.startRecording(120, jest.fn())).rejects.toThrow('Session is busy');
    await expect(audio.startRecording(120, jest.fn())).resolves.toHaveProperty('result');
  });

  it('deletes the file that a force-quit left', () => {
    createGateway().audio.deleteUnfinishedRecordings();

    expect(recordingFile.exists).toBe(false);
  });

  it('keeps the file of a recording in progress', async () => {
    (await startRecording()).audio.deleteUnfinishedRecordings();

    expect(recordingFile.exists).toBe(true);
  });
});

describe('playback', () => {
  it('switches recording off and stays audible in silent mode', async () => {
    await startPlayback();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
    );
  });

  it.each([{ didJustFinish: true }, { error: 'Corrupt file' }])(
    'ends once on %j',
    async (status) => {
      const { emitStatus, listener, playback, player } = await startPlayback();
      emitStatus(status);
      playback.stop();

      expect(listener.onEnd).toHaveBeenCalledTimes(1);
      expect(player.release).toHaveBeenCalledTimes(1);
    },
  );

  it('ends an earlier playback', async () => {
    const first = await startPlayback();
    await startPlayback(first);

    expect(first.listener.onEnd).toHaveBeenCalled();
  });

  it('ends when the app leaves the foreground', async () => {
    const { lifecycle, listener } = await startPlayback();
    lifecycle.setVisibility('background');

    expect(listener.onEnd).toHaveBeenCalled();
  });
});
