import type { SkinSighting } from '../history/types';
import { createListingMapper } from '../skins/listings';
import type { ListingSources } from '../skins/types';
import type { WishlistEntry, WishlistItem } from './types';

/** Skins in the current shop first, then the most recently added. */
export const createWishlistEntries = (
  items: readonly WishlistItem[],
  sources: ListingSources,
  sightings?: ReadonlyMap<string, SkinSighting>,
): WishlistEntry[] => {
  const toListing = createListingMapper(sources);
  const entries = items.map(item => {
    const row = sources.skins.findRow(item.skinId);
    const skin = row ? toListing(row) : null;
    const sighting = skin && sightings?.get(skin.firstLevelId);
    return { item, skin, isInCurrentShop: sighting?.isInCurrentShop ?? false };
  });
  return entries.sort(
    (a, b) =>
      Number(b.isInCurrentShop) - Number(a.isInCurrentShop) ||
      b.item.addedAt - a.item.addedAt,
  );
};
