import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { LIMITS } from '@/domain/limits';
import type { PhotoTarget } from '@/domain/photoTarget';
import { Card } from '@/shared/components/Card';
import { FieldError } from '@/shared/components/FieldError';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

import { CaptureNotice } from './CaptureNotice';
import { PhotoGrid } from './PhotoGrid';
import { useTargetPhotos } from './useTargetPhotos';

interface PhotoSectionProps extends PhotoTarget {
  error?: string;
  /** Disables the camera, which would end the recording. */
  isRecording?: boolean;
}

/** A card with the thumbnails of a finding or of the whole car, which opens the camera and the viewer. */
export function PhotoSection({
  error,
  isRecording = false,
  ...target
}: PhotoSectionProps): ReactNode {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const navigation = useNavigation();
  const { data } = useTargetPhotos(target);
  if (!data) return null;

  const { photos, isReadOnly } = data;
  const canAdd = !isReadOnly && photos.length < LIMITS.photoCount;

  function openCamera(): void {
    Keyboard.dismiss();
    navigation.navigate('Camera', target);
  }

  return (
    <Card outlineTone={error ? 'red' : undefined} style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" style={styles.title}>
          {t(target.findingId === null ? 'section.carTitle' : 'section.findingTitle')}
        </Text>
        {!isReadOnly && (
          <Text variant="caption" tone="secondary">
            {t('section.count', { number: photos.length, limit: LIMITS.photoCount })}
          </Text>
        )}
      </View>
      {canAdd && <CaptureNotice target={target} onRetake={isRecording ? undefined : openCamera} />}
      <PhotoGrid
        photos={photos}
        onOpen={({ id }) => navigation.navigate('PhotoViewer', { ...target, photoId: id })}
        addButton={canAdd ? { onPress: openCamera, isDisabled: isRecording } : undefined}
      />
      {!isReadOnly && (!canAdd || isRecording) && (
        <Text variant="caption" tone="secondary">
          {t(canAdd ? 'section.recording' : 'limitReached')}
        </Text>
      )}
      <FieldError message={error} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
