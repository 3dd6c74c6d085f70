import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VoiceNote } from '@/domain/finding';
import { useServices } from '@/services/ServicesContext';
import { FieldError } from '@/shared/components/FieldError';
import { IconButton } from '@/shared/components/IconButton';
import { IconDisc } from '@/shared/components/IconDisc';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

import { usePlayback } from './usePlayback';

interface VoiceNoteRowProps {
  voiceNote: VoiceNote;
  /** Its position in the finding, from 1. */
  number: number;
  isPlaybackDisabled: boolean;
  /** Undefined when the inspection is read-only. */
  onDelete?: () => void;
}

export function VoiceNoteRow({
  voiceNote: { path, durationSec },
  number,
  isPlaybackDisabled,
  onDelete,
}: VoiceNoteRowProps): ReactElement {
  const { t } = useTranslation('finding');
  const styles = useStyles();
  const format = useFormat();
  const { files } = useServices().device;
  const { positionSec, hasFailed, startPlayback, stopPlayback } = usePlayback(path);
  const isPlaying = positionSec !== null;
  const isRemoved = !isPlaying && files.getSizeBytes(path) === null;

  return (
    <View style={styles.note}>
      <View style={styles.row}>
        {isRemoved ? (
          <>
            <IconDisc icon="microphone-off" size={48} />
            <Text variant="caption" tone="secondary" style={styles.middle}>
              {t('voice.removed')}
            </Text>
          </>
        ) : (
          <>
            <IconButton
              icon={isPlaying ? 'stop' : 'play'}
              variant={isPlaying ? 'primary' : 'neutral'}
              label={t(isPlaying ? 'voice.stopPlayback' : 'voice.play', { number })}
              isDisabled={isPlaybackDisabled}
              onPress={isPlaying ? stopPlayback : startPlayback}
            />
            <ProgressBar
              label={t('voice.position', { number })}
              value={positionSec ?? 0}
              max={durationSec}
              style={styles.middle}
            />
          </>
        )}
        <Text variant="caption" tone="secondary">
          {format.formatDuration(positionSec ?? durationSec)}
        </Text>
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            label={t('voice.delete', { number })}
            onPress={onDelete}
          />
        )}
      </View>
      <FieldError message={hasFailed ? t('voice.playbackFailed') : null} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  middle: { flex: 1, marginHorizontal: spacing.xs },
}));
