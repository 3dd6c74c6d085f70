import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../theme/useAppTheme';

/** The mark on its tile. `assets/mark.svg` has the same geometry. */
export function Logo({ size = 96 }: { size?: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.markBackground} />
        <G fill="none" strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={48} cy={43} r={22} stroke={colors.markWheel} />
          <Path d="M22 75h52" stroke={colors.markWheel} />
          <Path d="m38 43.5 7 7.5 13-15" stroke={colors.markCheck} />
        </G>
      </Svg>
    </View>
  );
}
