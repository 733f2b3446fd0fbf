/** Lowest first. */
export const RARITIES = [
  'select',
  'deluxe',
  'premium',
  'exclusive',
  'ultra',
] as const;

export type Rarity = (typeof RARITIES)[number];

/** Higher is rarer; a skin without a rarity ranks lowest. */
export const getRarityRank = (rarity: Rarity | null) =>
  rarity === null ? -1 : RARITIES.indexOf(rarity);
