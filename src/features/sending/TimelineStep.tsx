import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/shared/components/IconDisc';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';
import type { IconName } from '@/shared/theme/IconName';
import type { Tone } from '@/shared/theme/palettes';

import type { Step } from './buildTimelineSteps';

const DISC_SIZE = 36;

const appearances: Record<Step['state'], { tone: Tone; icon?: IconName }> = {
  done: { tone: 'green', icon: 'check' },
  current: { tone: 'amber' },
  upcoming: { tone: 'grey' },
  failed: { tone: 'red', icon: 'close' },
};

export function TimelineStep({ step, isLast }: { step: Step; isLast: boolean }): ReactNode {
  const styles = useStyles();
  const { state, title, caption, progress } = step;
  const { tone, icon = step.icon } = appearances[state];
  return (
    <View style={styles.step}>
      <View style={styles.track}>
        <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />
        {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <View accessible style={styles.texts}>
          <Text variant="label" tone={state === 'upcoming' ? 'secondary' : 'default'}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" tone="secondary" selectable>
              {caption}
            </Text>
          )}
        </View>
        {progress && <ProgressBar {...progress} label={title} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  doneConnector: { backgroundColor: tones.green.foreground },
  content: { flex: 1, gap: 6 },
  spacedContent: { paddingBottom: spacing.lg },
  texts: { minHeight: DISC_SIZE, justifyContent: 'center', gap: 2 },
}));
