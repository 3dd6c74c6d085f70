import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import type { VoiceRecorder } from '@/features/voiceNotes/createVoiceRecorder';
import { RecordButton } from '@/features/voiceNotes/RecordButton';
import { useVoiceNotes } from '@/features/voiceNotes/useVoiceNotes';
import { VoiceNoteList } from '@/features/voiceNotes/VoiceNoteList';
import { Card } from '@/shared/components/Card';
import { TextField } from '@/shared/components/TextField';

import { ReadOnlyText } from './ReadOnlyText';
import { useFindingField } from './useFindingField';
import type { FindingControl } from './useFindingField';

interface CommentCardProps {
  control: FindingControl;
  inspectionId: string;
  findingId: string;
  recorder: VoiceRecorder;
  isReadOnly: boolean;
}

/** The text comment and the voice notes. */
export function CommentCard({ control, ...listProps }: CommentCardProps): ReactElement {
  const { inspectionId, findingId, recorder, isReadOnly } = listProps;
  const voiceNotes = useVoiceNotes(inspectionId, findingId);
  return (
    <Card>
      <CommentField
        control={control}
        isReadOnly={isReadOnly}
        right={<RecordButton recorder={recorder} voiceNoteCount={voiceNotes.length} />}
      />
      <VoiceNoteList {...listProps} voiceNotes={voiceNotes} />
    </Card>
  );
}

interface CommentFieldProps extends Pick<CommentCardProps, 'control' | 'isReadOnly'> {
  right: ReactNode;
}

function CommentField({ control, isReadOnly, right }: CommentFieldProps): ReactElement {
  const { t } = useTranslation('finding');
  const { value, onChange } = useFindingField(control, 'text');
  if (isReadOnly) return <ReadOnlyText label={t('comment.label')} text={value} />;
  return (
    <TextField
      label={t('comment.label')}
      placeholder={t('comment.placeholder')}
      multiline
      maxLength={LIMITS.findingTextLength}
      value={value}
      onChangeText={onChange}
      right={right}
    />
  );
}
