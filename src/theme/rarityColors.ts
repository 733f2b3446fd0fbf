import type { Rarity } from '../config/rarities';
import type { Theme } from './getTheme';

const rarityPalettes = {
  select: { fill: '#62AEFF', textOnLight: '#145FBA', deep: '#1F55DB' },
  deluxe: { fill: '#3DDBA0', textOnLight: '#066B48', deep: '#057A66' },
  premium: { fill: '#FF7DBE', textOnLight: '#B31A69', deep: '#BC2280' },
  exclusive: { fill: '#FF9A52', textOnLight: '#A34300', deep: '#C63D14' },
  ultra: { fill: '#F8D65A', textOnLight: '#7A5C00', deep: '#A36500' },
  neutral: { fill: '#BDB5D4', textOnLight: '#4E4667', deep: '#574E78' },
};

export interface RarityColors {
  /** Borders, bars and coins. */
  fill: string;
  /** Card backs. */
  deep: string;
  /** Text and icons on the theme's backgrounds. */
  text: string;
  /** Glows and tints on the theme's backgrounds. */
  glow: string;
}

/** A null `rarity` (a standard skin, or an item missing from the catalogue) is neutral. */
export const getRarityColors = (
  { isDark }: Theme,
  rarity: Rarity | null,
): RarityColors => {
  const { fill, textOnLight, deep } = rarityPalettes[rarity ?? 'neutral'];
  return {
    fill,
    deep,
    text: isDark ? fill : textOnLight,
    glow: isDark ? deep : fill,
  };
};
