import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { ContentTone } from '../theme/useContentColor';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const contentTones = {
  primary: 'onPrimary',
  tonal: 'green',
  neutral: 'grey',
  destructive: 'red',
  text: 'green',
} satisfies Record<string, ContentTone>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentTones;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button truncates its label to one line, which long Russian labels do not fit. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = isDisabled ? 'secondary' : contentTones[variant];
  const fillStyle = isDisabled && variant !== 'text' ? styles.neutral : styles[variant];
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-label={ariaLabel}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, fillStyle, style]}
    >
      {isLoading && <Spinner tone={tone} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 20 : 22} tone={tone} />}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, borderRadius: radii.control },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: tones.green.background },
  neutral: { backgroundColor: tones.grey.background },
  destructive: { backgroundColor: tones.red.background },
  text: { paddingHorizontal: spacing.sm },
}));
