import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { useContentColor } from '../theme/useContentColor';

interface ProgressBarProps {
  value: number;
  /** The value of a full bar. The bar is empty when this is 0. */
  max?: number;
  /** The name that screen readers announce. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  max = 1,
  label,
  tone = 'green',
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useContentColor(tone);
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.round },
}));
