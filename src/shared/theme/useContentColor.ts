import type { Tone } from './palettes';
import { useAppTheme } from './useAppTheme';

export type ContentTone =
  Tone | 'default' | 'secondary' | 'onPrimary' | 'onGradient' | 'onGradientSecondary';

/** Returns the color of text, icons and drawings in `tone`. */
export function useContentColor(tone: ContentTone): string {
  const { colors, tones } = useAppTheme();
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'onPrimary':
    case 'onGradient':
    case 'onGradientSecondary':
      return colors[tone];
    default:
      return tones[tone].foreground;
  }
}
