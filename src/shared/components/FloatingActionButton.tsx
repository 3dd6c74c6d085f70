import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingActionButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Floats at the bottom right of its parent, above the safe area. */
export function FloatingActionButton({
  label,
  icon,
  onPress,
}: FloatingActionButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { marginBottom: insets.bottom }]}>
      <Touchable onPress={onPress} isOnGradient aria-label={label} style={styles.button}>
        <Gradient variant="action" style={styles.content}>
          <Icon name={icon} tone="onPrimary" />
          <Text variant="heading" tone="onPrimary" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Gradient>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes, shadows }) => ({
  anchor: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
  button: { borderRadius: radii.round },
  content: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 20,
    paddingRight: spacing.xl,
  },
}));
