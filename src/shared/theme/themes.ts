import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { brandColors, darkPalette, lightPalette, type Palette } from './palettes';
import { fontFamilies, tokens } from './tokens';

export type AppTheme = MD3Theme & Palette & typeof tokens & { colors: typeof brandColors };

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  const { colors, tones } = palette;
  return {
    ...baseTheme,
    ...tokens,
    ...palette,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...brandColors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: tones.grey.background,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.divider,
      primaryContainer: tones.green.background,
      onPrimaryContainer: tones.green.foreground,
      secondary: colors.primary,
      secondaryContainer: tones.green.background,
      onSecondaryContainer: tones.green.foreground,
      error: tones.red.foreground,
      errorContainer: tones.red.background,
      onErrorContainer: tones.red.foreground,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);
