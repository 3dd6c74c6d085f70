import { useContext, type ComponentProps, type ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBarContext } from './BottomBarContext';

/** Leaves room for the error text under the focused field. */
const FIELD_CLEARANCE = 48;

export type KeyboardScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** Keeps the focused field above the keyboard and above the `BottomBar` that moves up with it. */
export function KeyboardScrollView(props: KeyboardScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomBar = useContext(BottomBarContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={Math.max(0, bottomBar.height - insets.bottom) + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
