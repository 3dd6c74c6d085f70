import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { RecordedAudio, Recording, RecordingProgress } from '@/device/audio/AudioGateway';
import { addVoiceNote } from '@/domain/inspectionEdits';
import { LIMITS } from '@/domain/limits';
import { getVoiceNotePath } from '@/domain/mediaPaths';
import type { Services } from '@/services/createServices';
import { showWriteFailure } from '@/services/showWriteFailure';

import { deleteRecordingMarker, storeRecordingMarker } from './recordingMarker';
import { showRecordingFailure } from './showRecordingFailure';
import type { RecordingFailure } from './showRecordingFailure';

interface RecorderState extends RecordingProgress {
  /** `unsaved`: the recording is complete, and storing it failed. */
  phase: 'idle' | 'starting' | 'recording' | 'saving' | 'unsaved';
}

export interface VoiceRecorder {
  store: StoreApi<RecorderState>;
  startRecording(): void;
  /** Stops and stores the recording, if one is running. Resolves to false while one is unsaved. */
  stopRecording(): Promise<boolean>;
  /** Like `stopRecording`, and also tries again to store an unsaved recording. */
  finishRecording(): Promise<boolean>;
}

interface RecorderOwner {
  userId: string;
  inspectionId: string;
  findingId: string;
}

interface VoiceNoteAudio extends RecordedAudio {
  id: string;
}

const IDLE_STATE: RecorderState = { phase: 'idle', durationSec: 0, level: 0 };

export function createVoiceRecorder(
  services: Services,
  { userId, inspectionId, findingId }: RecorderOwner,
): VoiceRecorder {
  const { audio, crypto, files, haptics } = services.device;
  const store = createStore<RecorderState>(() => IDLE_STATE);
  let recording: Recording | null = null;
  let unsavedAudio: VoiceNoteAudio | null = null;
  let isStopRequested = false;
  /** Settles when the phase is `idle` or `unsaved` again. */
  let activeTask = Promise.resolve();

  async function endAttempt(failure: RecordingFailure | null): Promise<void> {
    await deleteRecordingMarker(services, userId);
    store.setState(IDLE_STATE);
    if (failure) void showRecordingFailure(services, failure);
  }

  async function saveAudio(recorded: VoiceNoteAudio): Promise<void> {
    store.setState({ phase: 'saving' });
    const path = getVoiceNotePath(inspectionId, recorded.id);
    const durationSec = Math.min(Math.ceil(recorded.durationSec), LIMITS.voiceNoteDurationSec);
    try {
      // An earlier attempt may have moved the file and failed on the record.
      if (files.getSizeBytes(path) === null)
        await files.moveToDocuments(recorded.temporaryUri, path);
      const edit = addVoiceNote(findingId, { id: recorded.id, path, durationSec });
      await services.repositories.inspections.editInspection(inspectionId, edit);
    } catch (error) {
      unsavedAudio = recorded;
      store.setState({ phase: 'unsaved' });
      return showWriteFailure(services, error);
    }
    haptics.play('success');
    await endAttempt(null);
  }

  async function recordAudio(): Promise<VoiceNoteAudio | null> {
    try {
      recording = await audio.startRecording(LIMITS.voiceNoteDurationSec, store.setState);
      store.setState({ phase: 'recording' });
      if (isStopRequested) recording.stop();
      return { ...(await recording.result), id: crypto.createUuid() };
    } catch {
      return null;
    } finally {
      recording = null;
    }
  }

  async function recordAndSave(): Promise<void> {
    const permission = await audio.requestPermission().catch(() => 'denied');
    if (permission === 'denied') return endAttempt('permissionDenied');
    if (permission === 'blocked') return endAttempt('permissionBlocked');
    if (isStopRequested) return endAttempt(null);
    try {
      await storeRecordingMarker(services, userId);
    } catch (error) {
      store.setState(IDLE_STATE);
      return showWriteFailure(services, error);
    }
    const recorded = await recordAudio();
    return recorded ? saveAudio(recorded) : endAttempt('recordingFailed');
  }

  async function stopRecording(): Promise<boolean> {
    isStopRequested = true;
    recording?.stop();
    await activeTask;
    return unsavedAudio === null;
  }

  return {
    store,
    stopRecording,

    startRecording() {
      if (store.getState().phase !== 'idle') return;
      isStopRequested = false;
      store.setState({ ...IDLE_STATE, phase: 'starting' });
      activeTask = recordAndSave();
    },

    finishRecording() {
      if (unsavedAudio) {
        activeTask = saveAudio(unsavedAudio);
        unsavedAudio = null;
      }
      return stopRecording();
    },
  };
}
