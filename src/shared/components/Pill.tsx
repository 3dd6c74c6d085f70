import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillAppearance {
  tone: Tone;
  icon: IconName;
}

interface PillProps extends PillAppearance {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone, icon, style }: PillProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    // The outer row keeps the pill at its content width in a column, and centered in a row.
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={16} tone={tone} />
        <Text variant="caption" weight="semiBold" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
}));
