import { TABLES_BY_ITEM_KIND } from '../catalogue/items';
import type { Bundle, Description, Offer, Shop, ShopItem } from './types';

/** Anything in a shop that the catalogue describes. */
export type ShopEntry = Offer | ShopItem | Bundle;

/** `tableName` is null for an item type that has no catalogue table. */
export const getCatalogueKey = (entry: ShopEntry) => {
  if ('skinLevelId' in entry) {
    return { tableName: 'skins', id: entry.skinLevelId } as const;
  }
  if ('assetId' in entry) {
    return { tableName: 'bundles', id: entry.assetId } as const;
  }
  const { kind, itemId } = entry;
  return {
    tableName: kind === 'unknown' ? null : TABLES_BY_ITEM_KIND[kind],
    id: itemId,
  };
};

export const listEntries = (shop: Shop): ShopEntry[] => [
  ...shop.snapshot.offers,
  ...shop.bundles.flatMap(bundle => [bundle, ...bundle.items]),
  ...(shop.accessories?.items ?? []),
  ...(shop.nightMarket?.offers ?? []),
];

/** An entry for which `findDescription` returns undefined keeps its description. */
export const replaceDescriptions = (
  shop: Shop,
  findDescription: (entry: ShopEntry) => Description | undefined,
): Shop => {
  const { snapshot, bundles, accessories, nightMarket } = shop;
  const describeEntry = <Entry extends ShopEntry>(entry: Entry): Entry => {
    const { catalogueId, name, rarity, imageUrl } =
      findDescription(entry) ?? entry;
    return { ...entry, catalogueId, name, rarity, imageUrl };
  };

  return {
    ...shop,
    snapshot: { ...snapshot, offers: snapshot.offers.map(describeEntry) },
    bundles: bundles.map(bundle => ({
      ...describeEntry(bundle),
      items: bundle.items.map(describeEntry),
    })),
    accessories: accessories && {
      ...accessories,
      items: accessories.items.map(describeEntry),
    },
    nightMarket: nightMarket && {
      ...nightMarket,
      offers: nightMarket.offers.map(describeEntry),
    },
  };
};

/** Reuses the descriptions in `source`, so that refetching an unchanged shop reads no table. */
export const copyDescriptions = (source: Shop | null, target: Shop) => {
  const entries = source ? listEntries(source) : [];
  const entriesById = new Map(
    entries.map(entry => [getCatalogueKey(entry).id, entry]),
  );
  return replaceDescriptions(target, entry =>
    entriesById.get(getCatalogueKey(entry).id),
  );
};
