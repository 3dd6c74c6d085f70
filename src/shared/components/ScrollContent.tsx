import { useContext, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../theme/useAppTheme';
import { BottomBarContext } from './BottomBarContext';
import { KeyboardScrollView, type KeyboardScrollViewProps } from './KeyboardScrollView';

/** The scrolling body of a screen, with the page margins and a gap between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: KeyboardScrollViewProps): ReactElement {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasBottomBar = useContext(BottomBarContext).height > 0;
  const paddingBottom = spacing.lg + (hasBottomBar ? 0 : insets.bottom);
  return (
    <KeyboardScrollView
      // Lets a hardware keyboard scroll content that holds no control.
      tabIndex={0}
      {...scrollProps}
      contentContainerStyle={[
        { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}
