import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: ReactNode;
  /** Why the option is refused. Replaces `description`, and is announced. */
  error?: string | null;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A radio button as a card. Its parent has the `radiogroup` role. */
export function OptionCard({
  title,
  description,
  error,
  isSelected,
  onPress,
  isDisabled,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  const details = error || description;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptics
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, Boolean(error) && styles.invalid]}
    >
      {error ? (
        <Icon name="cancel" tone="red" />
      ) : (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          tone={isSelected ? 'green' : 'secondary'}
        />
      )}
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {details ? (
          <Text variant="caption" tone={error ? 'red' : 'secondary'}>
            {details}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, sizes }) => ({
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tones.green.background,
  },
  invalid: { borderColor: colors.error, backgroundColor: colors.surface },
  texts: { flex: 1, gap: 2 },
}));
