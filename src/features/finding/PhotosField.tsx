import { useEffect } from 'react';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import { LIMITS } from '@/domain/limits';
import type { PhotoTarget } from '@/domain/photoTarget';
import { PhotoSection } from '@/features/camera/PhotoSection';
import { useTargetPhotos } from '@/features/camera/useTargetPhotos';
import type { VoiceRecorder } from '@/features/voiceNotes/createVoiceRecorder';

import type { FindingFormValues } from './findingForm';
import { ScrollTarget } from './FormScrollView';
import { useFindingField } from './useFindingField';

interface PhotosFieldProps extends PhotoTarget {
  form: UseFormReturn<FindingFormValues>;
  recorder: VoiceRecorder;
}

export function PhotosField({ form, recorder, ...target }: PhotosFieldProps): ReactElement {
  const { ref, error } = useFindingField(form.control, 'photos', { limit: LIMITS.photoCount });
  const photos = useTargetPhotos(target).data?.photos;
  const isRecording = useStore(
    recorder.store,
    ({ phase }) => phase === 'starting' || phase === 'recording',
  );

  useEffect(() => {
    if (!photos) return;
    form.setValue('photos', photos, { shouldValidate: form.getFieldState('photos').invalid });
  }, [form, photos]);

  return (
    <ScrollTarget ref={ref}>
      <PhotoSection {...target} error={error} isRecording={isRecording} />
    </ScrollTarget>
  );
}
