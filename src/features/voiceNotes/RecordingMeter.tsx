import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LIMITS } from '@/domain/limits';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

import type { VoiceRecorder } from './createVoiceRecorder';

interface RecordingMeterProps {
  recorder: VoiceRecorder;
  onStop: () => void;
}

/** The timer, input level and stop button of a running recording. */
export function RecordingMeter({ recorder, onStop }: RecordingMeterProps): ReactElement {
  const { t } = useTranslation('finding');
  const styles = useStyles();
  const format = useFormat();
  const { durationSec, level } = useStore(recorder.store);
  return (
    <View style={styles.meter}>
      <View style={styles.readout}>
        <View style={styles.labels}>
          <Icon name="record-circle" size={18} tone="red" />
          <Text variant="label" tone="red" style={styles.title}>
            {t('voice.recording')}
          </Text>
          <Text variant="caption" weight="medium" tone="red">
            {t('voice.timer', {
              elapsed: format.formatDuration(durationSec),
              limit: format.formatDuration(LIMITS.voiceNoteDurationSec),
            })}
          </Text>
        </View>
        <ProgressBar label={t('voice.level')} value={level} tone="red" style={styles.level} />
      </View>
      <IconButton
        icon="stop"
        variant="destructive"
        label={t('voice.stop')}
        onPress={onStop}
        style={styles.stopButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.red.background,
  },
  readout: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  title: { flexGrow: 1 },
  level: { backgroundColor: colors.surface },
  stopButton: { backgroundColor: colors.surface },
}));
