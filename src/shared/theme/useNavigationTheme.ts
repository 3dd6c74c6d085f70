import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppTheme } from './useAppTheme';

/** Returns the current theme in the form that `NavigationContainer` takes. */
export function useNavigationTheme(): Theme {
  const { dark, colors, fontFamilies } = useAppTheme();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
      fonts: {
        regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
        heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      },
    }),
    [dark, colors, fontFamilies],
  );
}
