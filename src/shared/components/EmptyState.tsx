import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/useAppTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_DISC_SIZE = 200;

interface EmptyStateProps {
  /** A drawing up to 150 pt wide, shown in place of `icon`. */
  illustration?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** For an empty section or list inside a screen that has other content. */
  isCompact?: boolean;
  /** Drawn under the message. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  icon,
  tone = 'green',
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const fullDiscSize = useIsShortScreen() ? 96 : 128;
  const iconDiscSize = isCompact ? 64 : fullDiscSize;
  const discSize = illustration ? ILLUSTRATION_DISC_SIZE : iconDiscSize;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View
        style={[
          styles.disc,
          { width: discSize, height: discSize, backgroundColor: tones[tone].background },
        ]}
      >
        {illustration ?? (icon && <Icon name={icon} size={discSize / 2} tone={tone} />)}
      </View>
      <View style={styles.texts}>
        {title ? (
          <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text
            variant={title || isCompact ? 'body' : 'heading'}
            weight="regular"
            tone={title ? 'secondary' : 'default'}
            align="center"
          >
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {action && <Button {...action} variant="tonal" isCompact={isCompact} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.lg,
  },
  compact: { flexGrow: 0, gap: spacing.md },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  texts: { width: '100%', maxWidth: 330, gap: spacing.sm },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
}));
