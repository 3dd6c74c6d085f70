import type { TextStyle } from 'react-native';

/** Each weight is its own family: `fontWeight` on a bundled font falls back to the system font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const tokens = {
  fontFamilies,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radii: { control: 14, button: 16, card: 20, sheet: 24, header: 32, round: 999 },
  sizes: { touchTarget: 48, button: 56, key: 64 },
  /** Values for the `boxShadow` style. */
  shadows: {
    card: '0 4px 14px rgba(20, 28, 26, 0.07)',
    bar: '0 -3px 14px rgba(20, 28, 26, 0.09)',
    floating: '0 6px 16px rgba(6, 37, 26, 0.3)',
  },
};
