import type { SkinDetail } from '../catalogue/types';
import { getOwnedIds } from '../inventory/ownership';
import type { Inventory } from '../inventory/types';

/** The levels and variants that the owner of a skin has yet to buy. The first of each comes with the skin. */
export const listLockedIds = (
  { levels, variants }: SkinDetail,
  inventory: Inventory,
) =>
  [...levels.slice(1), ...variants.slice(1)]
    .map(upgrade => upgrade.id)
    .filter(id => !getOwnedIds(inventory).has(id));
