import { configureFonts } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { brandColors, darkPalette, lightPalette, type Palette } from './palettes';
import { fontFamilies, tokens } from './tokens';

export type AppTheme = MD3Theme & Palette & typeof tokens & { colors: typeof brandColors };

/**
 * Fills every Material color role from `palette`. Importing `MD3LightTheme` as a base would bundle
 * all of Paper, because its Babel plugin has no direct path for that export.
 */
function createMaterialColors({ colors, tones }: Palette): MD3Theme['colors'] {
  const { background, surface, text, secondaryText, primary, onPrimary } = colors;
  return {
    primary,
    onPrimary,
    primaryContainer: tones.green.background,
    onPrimaryContainer: tones.green.foreground,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: tones.green.background,
    onSecondaryContainer: tones.green.foreground,
    tertiary: tones.amber.foreground,
    onTertiary: onPrimary,
    tertiaryContainer: tones.amber.background,
    onTertiaryContainer: tones.amber.foreground,
    error: tones.red.foreground,
    onError: onPrimary,
    errorContainer: tones.red.background,
    onErrorContainer: tones.red.foreground,
    background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: tones.grey.background,
    onSurfaceVariant: secondaryText,
    surfaceDisabled: tones.grey.background,
    onSurfaceDisabled: secondaryText,
    inverseSurface: text,
    inverseOnSurface: surface,
    inversePrimary: tones.green.background,
    outline: colors.outline,
    outlineVariant: colors.divider,
    backdrop: colors.backdrop,
    scrim: colors.backdrop,
    shadow: 'black',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(palette: Palette, isDark: boolean): AppTheme {
  return {
    ...tokens,
    ...palette,
    version: 3,
    isV3: true,
    dark: isDark,
    roundness: 4,
    animation: { scale: 1 },
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: { ...createMaterialColors(palette), ...brandColors, ...palette.colors },
  };
}

export const lightTheme = createTheme(lightPalette, false);
export const darkTheme = createTheme(darkPalette, true);
