import type { Language } from '../config/languages';
import { accents, type Accent } from './accents';
import { fixedColors, palettes, type Palette } from './colors';
import type { AccentName, ThemeName } from './names';
import { createTypography, type Typography } from './typography';

export interface Theme {
  name: ThemeName;
  accentName: AccentName;
  language: Language;
  isDark: boolean;
  colors: Palette & typeof fixedColors & { accent: string; onAccent: string };
  accent: Accent;
  /** The accent's glow on the page background. */
  pageGlow: { color: string; strength: number };
  typography: Typography;
}

export type ColorToken = keyof Theme['colors'];

const BRIGHT_ACCENTS: readonly AccentName[] = ['teal', 'lime', 'amber'];

const getPageGlow = (name: ThemeName, accentName: AccentName) => {
  const { from, glow } = accents[accentName];
  switch (name) {
    case 'light':
      return { color: glow, strength: 0.3 };
    case 'dark':
      return {
        color: from,
        strength: BRIGHT_ACCENTS.includes(accentName) ? 0.2 : 0.45,
      };
    case 'black':
      return { color: from, strength: 0 };
  }
};

const createTheme = (
  name: ThemeName,
  accentName: AccentName,
  language: Language,
): Theme => {
  const isDark = name !== 'light';
  const accent = accents[accentName];
  return {
    name,
    accentName,
    language,
    isDark,
    colors: {
      ...fixedColors,
      ...palettes[name],
      accent: isDark ? accent.textOnDark : accent.textOnLight,
      onAccent: accent.onAccent,
    },
    accent,
    pageGlow: getPageGlow(name, accentName),
    typography: createTypography(language),
  };
};

const themeCache = new Map<string, Theme>();

/** Equal arguments return the same object, which keys the style caches. */
export const getTheme: typeof createTheme = (name, accentName, language) => {
  const key = `${name}/${accentName}/${language}`;
  const theme = themeCache.get(key) ?? createTheme(name, accentName, language);
  themeCache.set(key, theme);
  return theme;
};
