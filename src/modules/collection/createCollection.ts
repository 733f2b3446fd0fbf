import { RARITIES } from '../../config/rarities';
import { groupBy, sumBy } from '../../utils/collections';
import type { Inventory } from '../inventory/types';
import { createListingMapper } from '../skins/listings';
import type { ListingSources } from '../skins/types';
import { countOwnedItems, listOwnedSkins } from './ownedItems';
import type { Collection } from './types';

export const createCollection = (
  inventory: Inventory,
  sources: ListingSources,
): Collection => {
  const skins = listOwnedSkins(inventory, sources.skins).map(
    createListingMapper(sources),
  );
  const skinsByRarity = groupBy(skins, skin => skin.rarity);

  return {
    skins,
    hasUnknownSkins: !inventory.skinLevelIds.every(sources.skins.findRow),
    estimatedValue: sumBy(skins, skin => skin.price?.amount ?? 0),
    rarityCounts: RARITIES.map(rarity => ({
      rarity,
      count: skinsByRarity.get(rarity)?.length ?? 0,
    })),
    countsByKind: countOwnedItems(inventory, skins.length),
  };
};
