import type { Skin } from '../catalogue/types';
import { getOwnedIds } from '../inventory/ownership';
import { getSkinPrice } from './prices';
import type { ListingSources, SkinListing } from './types';

/** Returns a function that joins one skin with `sources`. */
export const createListingMapper = ({
  weapons,
  rewardLevels,
  inventory,
  seenPrices = {},
}: ListingSources) => {
  const rewardLevelIds = new Set(rewardLevels.rows.map(level => level.id));
  const ownedIds = inventory ? getOwnedIds(inventory) : new Set();

  return (skin: Skin): SkinListing => {
    const firstLevelId = skin.levelIds[0] ?? skin.id;
    // Object spread is several times slower on Hermes, and this runs for every skin.
    return {
      kind: 'skin',
      id: skin.id,
      name: skin.name,
      imageUrl: skin.imageUrl,
      rarity: skin.rarity,
      origin: skin.origin,
      levelIds: skin.levelIds,
      weaponId: skin.weaponId,
      weaponName: weapons.findRow(skin.weaponId)?.name ?? '',
      firstLevelId,
      isOwned: skin.origin !== 'collectible' || ownedIds.has(firstLevelId),
      price: rewardLevelIds.has(firstLevelId)
        ? null
        : getSkinPrice(skin, seenPrices[firstLevelId]),
    };
  };
};

/** In name order, without the skins that every player has. */
export const listCollectibleSkins = (sources: ListingSources) =>
  sources.skins.rows
    .filter(skin => skin.origin === 'collectible')
    .map(createListingMapper(sources));

/** `id` is a skin id or a level id. Returns null when the catalogue lacks the skin. */
export const findSkinListing = (sources: ListingSources, id: string) => {
  const skin = sources.skins.findRow(id);
  return skin ? createListingMapper(sources)(skin) : null;
};
