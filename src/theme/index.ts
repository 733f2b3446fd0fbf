export { accents } from './accents';
export { applyAlpha, mixColors } from './colorMath';
export { fixedColors, partyColors } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { getTheme, type ColorToken, type Theme } from './getTheme';
export {
  ACCENT_NAMES,
  THEME_NAMES,
  type AccentName,
  type ThemeName,
} from './names';
export { getRarityColors, type RarityColors } from './rarityColors';
export { DISABLED_OPACITY, MIN_TARGET_SIZE, radii, spacing } from './spacing';
export { DarkThemeProvider, ThemeProvider, useTheme } from './ThemeProvider';
export { getMaxFontScale, type TextVariant } from './typography';
