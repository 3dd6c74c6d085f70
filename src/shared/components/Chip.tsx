import type { ReactElement } from 'react';

import { createStyles } from '../theme/createStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Has a smaller label and shares the width of its row with its siblings. */
  isCompact?: boolean;
}

/** One choice of several. Its parent has the `radiogroup` role. */
export function Chip({ label, isSelected, isCompact, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hasHaptics
      onPress={onPress}
      style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected]}
    >
      <Text
        variant={isCompact ? 'caption' : 'label'}
        weight="semiBold"
        tone={isSelected ? 'onPrimary' : 'default'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  compact: { flexGrow: 1, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
