import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { VoiceNote } from '@/domain/finding';
import { removeVoiceNote } from '@/domain/inspectionEdits';
import { LIMITS } from '@/domain/limits';
import { Banner } from '@/shared/components/Banner';
import { Text } from '@/shared/components/Text';
import { useDeleteEvidence } from '@/shared/hooks/useDeleteEvidence';

import type { VoiceRecorder } from './createVoiceRecorder';
import { VoiceNoteRow } from './VoiceNoteRow';

interface VoiceNoteListProps {
  inspectionId: string;
  findingId: string;
  voiceNotes: VoiceNote[];
  recorder: VoiceRecorder;
  isReadOnly: boolean;
}

export function VoiceNoteList({
  inspectionId,
  findingId,
  voiceNotes,
  recorder,
  isReadOnly,
}: VoiceNoteListProps): ReactElement {
  const { t } = useTranslation('finding');
  const deleteEvidence = useDeleteEvidence(inspectionId);
  const phase = useStore(recorder.store, (state) => state.phase);

  function deleteVoiceNote({ id }: VoiceNote): void {
    const question = { title: t('voice.deleteTitle'), message: t('voice.deleteMessage') };
    void deleteEvidence(question, removeVoiceNote(findingId, id));
  }

  return (
    <>
      {voiceNotes.map((voiceNote, index) => (
        <VoiceNoteRow
          key={voiceNote.id}
          voiceNote={voiceNote}
          number={index + 1}
          isPlaybackDisabled={phase === 'recording'}
          onDelete={isReadOnly ? undefined : () => deleteVoiceNote(voiceNote)}
        />
      ))}
      {phase === 'unsaved' && (
        <Banner
          tone="red"
          icon="content-save-alert"
          title={t('voice.unsaved.title')}
          message={t('voice.unsaved.message')}
          action={{
            label: t('voice.unsaved.retry'),
            onPress: () => void recorder.finishRecording(),
          }}
        />
      )}
      {!isReadOnly && voiceNotes.length >= LIMITS.voiceNoteCount && (
        <Text variant="caption" tone="secondary">
          {t('voice.limitReached', { limit: LIMITS.voiceNoteCount })}
        </Text>
      )}
    </>
  );
}
