import type { Inventory } from '../inventory/types';
import { listOwnedLevels } from './ownership';
import type { DetailedSkin, EquippedSkin } from './types';

/**
 * Defaults to the highest owned level and the first variant, because a variant is a recolor of
 * the top level. Returns undefined when no level is owned or given.
 */
export const selectSkin = (
  inventory: Inventory,
  skin: DetailedSkin,
  {
    levelId = listOwnedLevels(inventory, skin).pop()?.id,
    variantId = skin.variants[0]?.id,
  }: Partial<EquippedSkin> = {},
): EquippedSkin | undefined =>
  levelId && variantId ? { skinId: skin.id, levelId, variantId } : undefined;
