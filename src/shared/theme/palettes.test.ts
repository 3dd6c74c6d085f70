import { brandColors, darkPalette, lightPalette } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrast(colors: string[]) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function findLowContrastPairs(foregrounds: string[], backgrounds: readonly string[]) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => calculateContrast(pair) < MIN_TEXT_CONTRAST);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('text contrast in the %s palette is at least 4.5', (_, { colors, gradient, tones }) => {
  test.each(Object.entries(tones))('on the page, on cards and in the %s tone', (_, tone) => {
    const foregrounds = [colors.text, colors.secondaryText, tone.foreground];
    const backgrounds = [colors.background, colors.surface, tone.background];

    expect(findLowContrastPairs(foregrounds, backgrounds)).toEqual([]);
  });

  test('on a primary button', () => {
    expect(findLowContrastPairs([colors.onPrimary], [colors.primary])).toEqual([]);
  });

  test('at both ends of the gradient', () => {
    const foregrounds = [brandColors.onGradient, brandColors.onGradientSecondary];

    expect(findLowContrastPairs(foregrounds, gradient)).toEqual([]);
  });
});
