import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { BottomBarContext } from './BottomBarContext';

interface BottomBarProps {
  /** False leaves the bar under the keyboard, which suits a tab bar. */
  isAboveKeyboard?: boolean;
  /** The style of the content, which is a column by default. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The last child of a `Screen`. Holds its main action above the safe area and the keyboard. */
export function BottomBar({
  isAboveKeyboard = true,
  style,
  children,
}: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { setHeight } = useContext(BottomBarContext);
  useEffect(() => () => setHeight(0), [setHeight]);
  return (
    <KeyboardStickyView enabled={isAboveKeyboard} offset={{ opened: insets.bottom }}>
      <View
        style={[styles.bar, { paddingBottom: insets.bottom }]}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <View style={[styles.content, style]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // The line separates the bar from cards in the dark theme, where a shadow does not show.
    boxShadow: `0 -1px 0 ${colors.divider}, ${shadows.bar}`,
  },
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
