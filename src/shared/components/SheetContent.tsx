import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';

import { useAppTheme } from '../theme/useAppTheme';

/** The scrolling body of a `Sheet`, with the page margins and a gap between its children. */
export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const { spacing } = useAppTheme();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 10,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg,
      }}
    >
      {children}
    </BottomSheetScrollView>
  );
}
