import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The tone while selected; green by default. */
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  variant?: 'surface' | 'onGradient';
}

interface SegmentButtonProps {
  segment: Segment<string>;
  isSelected: boolean;
  onPress: () => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const SegmentButton = variant === 'surface' ? SurfaceSegment : GradientSegment;
  return (
    <View role="radiogroup" aria-label={label} style={styles[variant]}>
      {options.map((segment) => (
        <SegmentButton
          key={segment.value}
          segment={segment}
          isSelected={segment.value === value}
          onPress={() => onChange(segment.value)}
        />
      ))}
    </View>
  );
}

function SurfaceSegment({ segment, isSelected, onPress }: SegmentButtonProps): ReactElement {
  const { label, icon, tone = 'green' } = segment;
  const styles = useStyles();
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <Touchable
      onPress={onPress}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hasHaptics
      style={[
        styles.surfaceSegment,
        isSelected && [
          styles.selectedSurfaceSegment,
          { borderColor: foreground, backgroundColor: background },
        ],
      ]}
    >
      {icon && <Icon name={icon} size={22} tone={isSelected ? tone : 'default'} />}
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

function GradientSegment({ segment, isSelected, onPress }: SegmentButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      role="radio"
      aria-label={segment.label}
      aria-checked={isSelected}
      hasHaptics
      isOnGradient={!isSelected}
      style={[styles.gradientSegment, isSelected && styles.selectedGradientSegment]}
    >
      <Text variant="label" tone={isSelected ? 'green' : 'onGradient'}>
        {segment.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  surface: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  surfaceSegment: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedSurfaceSegment: { borderWidth: 2, paddingHorizontal: spacing.sm - 1 },
  onGradient: {
    flexDirection: 'row',
    alignSelf: 'center',
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.gradientHighlight,
  },
  gradientSegment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  selectedGradientSegment: { backgroundColor: colors.surface },
}));
