export type Tone = 'green' | 'amber' | 'blue' | 'red' | 'grey';

export interface Palette {
  colors: {
    background: string;
    surface: string;
    text: string;
    secondaryText: string;
    divider: string;
    outline: string;
    primary: string;
    onPrimary: string;
    backdrop: string;
    /** The operating range on a gauge. */
    gaugeNorm: string;
  };
  gradient: readonly [string, string];
  /** Under `onPrimary` content. The dark header gradient is too dim for a main action. */
  actionGradient: readonly [string, string];
  tones: Record<Tone, { foreground: string; background: string }>;
}

/** Colors that are the same in both themes: those of the mark and of content on the gradient. */
export const brandColors = {
  markBackground: '#FFFFFF',
  markWheel: '#0A6B4D',
  markCheck: '#D2751E',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#F0FAF5',
  gradientHighlight: 'rgba(255, 255, 255, 0.14)',
  gradientOutline: 'rgba(255, 255, 255, 0.36)',
  gradientShade: 'rgba(0, 0, 0, 0.2)',
};

export const lightPalette: Palette = {
  colors: {
    background: '#F3F2F0',
    surface: '#FFFFFF',
    text: '#141C1A',
    secondaryText: '#56615D',
    divider: '#E3E2DE',
    outline: '#7C8783',
    primary: '#0A6B4D',
    onPrimary: '#FFFFFF',
    backdrop: 'rgba(15, 23, 32, 0.5)',
    gaugeNorm: '#8AD6B8',
  },
  gradient: ['#06503C', '#11805C'],
  actionGradient: ['#06503C', '#11805C'],
  tones: {
    green: { foreground: '#0A6B4D', background: '#DDF3E9' },
    amber: { foreground: '#8A4708', background: '#FCEBD5' },
    blue: { foreground: '#17608C', background: '#DFEEF8' },
    red: { foreground: '#B3261E', background: '#FDE5E2' },
    grey: { foreground: '#47514E', background: '#E9E8E5' },
  },
};

export const darkPalette: Palette = {
  colors: {
    background: '#0F1514',
    surface: '#1A2220',
    text: '#EEF2F0',
    secondaryText: '#A5B1AC',
    divider: '#2A3431',
    outline: '#73807B',
    primary: '#5BD3A4',
    onPrimary: '#06251A',
    backdrop: 'rgba(0, 0, 0, 0.66)',
    gaugeNorm: '#27795A',
  },
  gradient: ['#06332A', '#0C5A41'],
  actionGradient: ['#45BF90', '#6FDDB2'],
  tones: {
    green: { foreground: '#5BD3A4', background: '#14372B' },
    amber: { foreground: '#F2B36B', background: '#3D2A12' },
    blue: { foreground: '#84C5EE', background: '#14303F' },
    red: { foreground: '#FF9C93', background: '#45201D' },
    grey: { foreground: '#C2CCC8', background: '#2A3431' },
  },
};
