import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';

interface GradientProps {
  variant?: 'header' | 'action';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Gradient({ variant = 'header', style, children }: GradientProps): ReactElement {
  const { gradient, actionGradient } = useAppTheme();
  const colors = variant === 'action' ? actionGradient : gradient;
  return (
    <LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      {children}
    </LinearGradient>
  );
}
