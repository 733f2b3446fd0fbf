import { sortByName } from '../../utils/search';
import type {
  CatalogueItem,
  CatalogueTable,
  PlayerCard,
  Skin,
} from '../catalogue/types';
import { getOwnedIds } from '../inventory/ownership';
import type { Inventory } from '../inventory/types';
import type { AccessoryKind, AccessoryListing, CollectionKind } from './types';

const getAccessoryIds = (
  inventory: Inventory,
): Record<AccessoryKind, string[]> => ({
  // The inventory has one entry per copy of a charm.
  charm: [...new Set(inventory.charms.map(charm => charm.levelId))],
  card: inventory.cardIds,
  spray: inventory.sprayIds,
  title: inventory.titleIds,
});

/** One entry per skin, however many of its levels are owned, in the order of `skins`. */
export const listOwnedSkins = (
  inventory: Inventory,
  skins: CatalogueTable<Skin>,
) => {
  const ownedIds = getOwnedIds(inventory);
  return skins.rows.filter(
    skin =>
      skin.origin === 'collectible' &&
      ownedIds.has(skin.levelIds[0] ?? skin.id),
  );
};

export const listOwnedAccessories = (
  inventory: Inventory,
  kind: AccessoryKind,
  table: CatalogueTable<CatalogueItem & Partial<PlayerCard>>,
): AccessoryListing[] =>
  sortByName(
    getAccessoryIds(inventory)[kind].map(id => {
      const {
        name = '',
        imageUrl = null,
        tallImageUrl,
      } = table.findRow(id) ?? {};
      return { kind, id, name, imageUrl, previewUrl: tallImageUrl ?? imageUrl };
    }),
  );

/** Needs no accessory table, so that only the visible category has to be loaded. */
export const countOwnedItems = (
  inventory: Inventory,
  ownedSkinCount: number,
): Record<CollectionKind, number> => {
  const { charm, card, spray, title } = getAccessoryIds(inventory);
  return {
    skin: ownedSkinCount,
    charm: charm.length,
    card: card.length,
    spray: spray.length,
    title: title.length,
  };
};
