import { applyAlpha } from './colorMath';
import type { ThemeName } from './names';

const white = '#FFFFFF';
const black = '#000000';
const ink = '#170F2E';
const darkBackground = '#0E0A1A';

/** The same in every theme. */
export const fixedColors = {
  white,
  black,
  ink,
  transparent: applyAlpha(black, 0),
  glassOverArt: applyAlpha(darkBackground, 0.6),
  heroEnd: '#150A38',
  cardBackEnd: '#140E26',
  logoBackCard: '#7742F0',
  teamLogoBacking: '#332A4F',
  goldFill: '#F8D65A',
};

const dark = {
  bg: darkBackground,
  surface: '#191428',
  raised: '#251E3A',
  text: '#F7F4FF',
  text2: '#BDB5D4',
  text3: '#A198BC',
  line: applyAlpha(white, 0.07),
  track: applyAlpha(white, 0.1),
  glassTop: applyAlpha(white, 0.12),
  glassBottom: applyAlpha(white, 0.04),
  glassBorder: applyAlpha(white, 0.12),
  win: '#4BE3AC',
  loss: '#FF8593',
  draw: '#BDB5D4',
  warning: '#FFC163',
  warningFill: applyAlpha('#FFC163', 0.12),
  gold: fixedColors.goldFill,
};

export type Palette = typeof dark;

const light: Palette = {
  bg: '#F5F2FC',
  surface: white,
  raised: '#ECE7F8',
  text: ink,
  text2: '#4E4667',
  text3: '#615979',
  line: applyAlpha(ink, 0.08),
  track: applyAlpha(ink, 0.1),
  glassTop: applyAlpha(white, 0.95),
  glassBottom: applyAlpha(white, 0.65),
  glassBorder: applyAlpha(ink, 0.08),
  win: '#066B48',
  loss: '#B81C37',
  draw: '#4E4667',
  warning: '#8A4700',
  warningFill: '#FFEBCB',
  gold: '#7A5C00',
};

export const palettes: Record<ThemeName, Palette> = {
  light,
  dark,
  black: { ...dark, bg: black, surface: '#0F0E13', raised: '#1C1A23' },
};

/** Backgrounds for a party's letter, which is drawn in `ink`. Ten players form at most five parties. */
export const partyColors = {
  A: '#5CD3F5',
  B: '#FFC163',
  C: '#F59BF0',
  D: '#BDEB62',
  E: '#C3A6FF',
};
