import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { Touchable } from './Touchable';

interface BannerProps {
  /** A red banner is an alert, and is announced. */
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon = toneIcons[tone],
  title,
  message,
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const isError = tone === 'red';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }, style]}>
      <View style={[styles.content, Boolean(message) && styles.wideContent]}>
        <Icon name={icon} size={22} tone={tone} />
        <View accessible role={isError ? 'alert' : 'status'} style={styles.texts}>
          <Text variant="label" weight={message ? 'semiBold' : 'medium'} tone={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" weight="medium" tone={tone}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} aria-label={action.label} style={styles.action}>
          <Text variant="label" weight="bold" tone={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  // The action wraps onto a line of its own when the content would get less than its flexBasis.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  wideContent: { flexBasis: 250 },
  texts: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
}));
