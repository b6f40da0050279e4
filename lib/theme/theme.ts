import { createContext, use } from 'react';
import { COLORS, HERO_COLORS, type Colors, type ColorScheme } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export type ThemeName = ColorScheme | 'hero';

export const THEMES: Record<ThemeName, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
  hero: { scheme: 'dark', colors: HERO_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
