const lightColors = {
  background: '#f8f6f2',
  card: '#ffffff',
  raised: '#ffffff',
  muted: '#f0ebe3',
  border: '#e8dfd0',
  inputBorder: '#94836f',
  foreground: '#1a1410',
  mutedForeground: '#5c4a3a',
  primary: '#0b565a',
  onPrimary: '#ffffff',
  accent: '#9c4d06',
  success: '#276c2d',
  danger: '#bb2424',
  chartBackground: '#fffaf0',
  chartLine: '#b8862f',
  sun: '#a34a07',
  moon: '#3f5f8f',
  mars: '#bb2424',
  mercury: '#276c2d',
  jupiter: '#805d00',
  venus: '#a83074',
  saturn: '#3b3f9e',
  rahu: '#565a66',
  ketu: '#7a4a2b',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0f1220',
  card: '#171c31',
  raised: '#39416b',
  muted: '#202741',
  border: '#272e4a',
  inputBorder: '#6a7296',
  foreground: '#f3efe8',
  mutedForeground: '#a6abc0',
  primary: '#e8c36a',
  onPrimary: '#1a1410',
  accent: '#f59e42',
  success: '#7fd48a',
  danger: '#ff8f85',
  chartBackground: '#141929',
  chartLine: '#a88a45',
  sun: '#ffb35c',
  moon: '#c5d8f7',
  mars: '#ff8f85',
  mercury: '#7fd48a',
  jupiter: '#f0d060',
  venus: '#f7a1d0',
  saturn: '#a5abff',
  rahu: '#b9bdcc',
  ketu: '#dcae8c',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The dark palette with secondary text lightened to keep 4.5:1 on `HERO_GRADIENT`. */
export const HERO_COLORS: Colors = { ...darkColors, mutedForeground: '#cfe0e3' };
export const HERO_GRADIENT = ['#0f1a3a', '#0b565a'] as const;

/** Opacity of a colour when it is the background of text in the same colour. */
export const TINT_OPACITY = 0.12;

export const MOON_COLORS = { lit: '#f9ecc4', maria: '#e9d8a6', shadow: '#34466b' } as const;

export const PALM_LINE_COLORS = {
  heart: '#e5484d',
  head: '#3e83f8',
  life: '#30a46c',
  fate: '#8e4ec6',
  sun: '#f5a524',
} as const;

/** A drawn hand on `HERO_GRADIENT`. */
export const HAND_SILHOUETTE_FILL = 'rgba(255, 255, 255, 0.07)';

export const FONT_FAMILIES = {
  regular: 'NotoSansDevanagari_400Regular',
  medium: 'NotoSansDevanagari_500Medium',
  semibold: 'NotoSansDevanagari_600SemiBold',
  bold: 'NotoSansDevanagari_700Bold',
  serif: 'Fraunces_600SemiBold',
} as const;

export const FONT_SIZES = { caption: 13, body: 16, title: 20, display: 28 } as const;

/** Devanagari stacks marks above and below its letters, so it needs the taller line. */
export const LINE_HEIGHT_RATIOS = { devanagari: 1.6, latin: 1.5, serif: 1.3 } as const;

export const SCREEN_PADDING = 16;
export const CARD_RADIUS = 16;
