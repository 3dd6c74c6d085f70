import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Also hosts sheets and dialogs, so the contexts that they read must be provided above it. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>{children}</PaperProvider>
  );
}
