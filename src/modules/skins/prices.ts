import { MELEE_WEAPON_ID } from '../../config/itemTypes';
import type { Rarity } from '../../config/rarities';
import type { Skin } from '../catalogue/types';
import type { SkinPrice } from './types';

/** Neither the publisher nor the catalogue has a price list. */
const TYPICAL_GUN_PRICES: Record<Rarity, number> = {
  select: 875,
  deluxe: 1275,
  premium: 1775,
  exclusive: 2175,
  ultra: 2475,
};
const MELEE_PRICE_FACTOR = 2;

/** Prefers `seenPrice` to the typical price of the skin's rarity. */
export const getSkinPrice = (
  { rarity, weaponId }: Skin,
  seenPrice: number | undefined,
): SkinPrice | null => {
  if (seenPrice !== undefined) {
    return { amount: seenPrice, isEstimate: false };
  }
  if (rarity === null) {
    return null;
  }
  const factor = weaponId === MELEE_WEAPON_ID ? MELEE_PRICE_FACTOR : 1;
  return { amount: TYPICAL_GUN_PRICES[rarity] * factor, isEstimate: true };
};
