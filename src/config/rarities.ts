/** Lowest first. */
export const RARITIES = [
  'select',
  'deluxe',
  'premium',
  'exclusive',
  'ultra',
] as const;

export type Rarity = (typeof RARITIES)[number];
