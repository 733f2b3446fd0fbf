import { getRarityRank } from '../../config/rarities';
import { sortDescendingBy, sumBy } from '../../utils/collections';
import type { CatalogueTable, Skin } from '../catalogue/types';
import type { Inventory } from '../inventory/types';
import { countOwnedItems, listOwnedSkins } from './ownedItems';
import type { CollectionSummary } from './types';

const SUMMARY_IMAGE_COUNT = 2;

export const summarizeCollection = (
  inventory: Inventory,
  skins: CatalogueTable<Skin>,
): CollectionSummary => {
  const ownedSkins = listOwnedSkins(inventory, skins);
  const countsByKind = countOwnedItems(inventory, ownedSkins.length);
  return {
    itemCount: sumBy(Object.values(countsByKind), count => count),
    imageUrls: sortDescendingBy(ownedSkins, skin => getRarityRank(skin.rarity))
      .slice(0, SUMMARY_IMAGE_COUNT)
      .flatMap(skin => skin.imageUrl ?? []),
  };
};
