import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';

/** Draws the sheets of `children` above them, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useStore(useServices().dialog, (state) => state.openSheetCount > 0);
  return (
    <Portal.Host>
      <View collapsable={false} aria-hidden={hasOpenSheet} style={{ flex: 1 }}>
        {children}
      </View>
    </Portal.Host>
  );
}
