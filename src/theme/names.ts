export const THEME_NAMES = ['light', 'dark', 'black'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

export const ACCENT_NAMES = [
  'violet',
  'blue',
  'teal',
  'lime',
  'amber',
  'rose',
] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];
