import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useServices } from '@/services/ServicesContext';

import { useAppTheme } from '../theme/useAppTheme';

type AccessibilityProps = Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
  | 'testID'
>;

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** Plays the selection haptic on press. */
  hasHaptics?: boolean;
  /** Uses a light pressed state, for a dark background in either theme. */
  isOnGradient?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a pressed state clipped to the radius in `style`, and a role. */
export function Touchable({
  onPress,
  isDisabled = false,
  hasHaptics = false,
  isOnGradient = false,
  role = 'button',
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  const { haptics } = useServices().device;
  const { colors } = useAppTheme();

  function handlePress(): void {
    if (hasHaptics) haptics.play('selection');
    onPress();
  }

  return (
    <TouchableRipple
      {...rippleProps}
      borderless
      role={role}
      disabled={isDisabled}
      rippleColor={isOnGradient ? colors.gradientHighlight : undefined}
      onPress={handlePress}
    >
      {/* TouchableRipple takes exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
