import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../theme/useAppTheme';
import { BottomBarContext } from './BottomBarContext';
import { Gradient } from './Gradient';

interface ScreenProps {
  /** `page` starts with a `GradientHeader`. The other two have none, and pad the top inset. */
  variant?: 'page' | 'plain' | 'gradient';
  children: ReactNode;
}

export function Screen({ variant = 'page', children }: ScreenProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const bottomBarLayout = useMemo(() => ({ height, setHeight }), [height]);
  const paddingTop = variant === 'page' ? 0 : insets.top;
  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: colors.background }}>
      <StatusBar style={dark || variant !== 'plain' ? 'light' : 'dark'} />
      {variant === 'gradient' && <Gradient style={StyleSheet.absoluteFill} />}
      <BottomBarContext value={bottomBarLayout}>{children}</BottomBarContext>
    </View>
  );
}
