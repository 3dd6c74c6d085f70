import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { ContentTone } from '../theme/useContentColor';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const contentTones = {
  plain: 'secondary',
  primary: 'onPrimary',
  tonal: 'green',
  neutral: 'grey',
  destructive: 'red',
  onGradient: 'onGradient',
} satisfies Record<string, ContentTone>;

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentTones;
  shape?: 'circle' | 'square';
  size?: number;
  hasHaptics?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  shape = 'circle',
  size,
  hasHaptics,
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const tone = contentTones[variant];
  return (
    <Touchable
      onPress={onPress}
      hasHaptics={hasHaptics}
      isDisabled={isDisabled || isLoading}
      isOnGradient={variant === 'onGradient'}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        styles[shape],
        size !== undefined && { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.round },
  square: { borderRadius: radii.control },
  disabled: { opacity: 0.4 },
  plain: {},
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: tones.green.background },
  neutral: { backgroundColor: tones.grey.background },
  destructive: { backgroundColor: tones.red.background },
  onGradient: { backgroundColor: colors.gradientHighlight },
}));
