import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/useAppTheme';
import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card a button, which must then hold no other control. */
  onPress?: () => void;
  /** Replaces the card's text as the name of the button. */
  'aria-label'?: string;
  outlineTone?: Tone;
  /** `rows` is for a stack of `ListRow`s, which bring their own padding. */
  padding?: 'regular' | 'compact' | 'rows';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  'aria-label': ariaLabel,
  outlineTone,
  padding = 'regular',
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  // An outline, unlike a border, does not move the content when it appears.
  const outlineStyle = outlineTone && [
    styles.outlined,
    { outlineColor: tones[outlineTone].foreground },
  ];
  const cardStyle = [styles.card, styles[padding], outlineStyle, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={ariaLabel} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: shadows.card },
  outlined: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  regular: { padding: spacing.lg, gap: spacing.sm },
  compact: { padding: spacing.md, gap: spacing.sm },
  rows: { padding: spacing.xs },
}));
