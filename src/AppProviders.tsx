import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Services } from '@/services/createServices';
import { ServicesContext } from '@/services/ServicesContext';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const appearance = useStore(services.settings, (state) => state.appearance);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <I18nextProvider i18n={services.i18n}>
                <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
