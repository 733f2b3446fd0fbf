import type { Skin } from '../catalogue/types';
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
  const ownedLevelIds = new Set(inventory?.skinLevelIds);

  return (skin: Skin): SkinListing => {
    const firstLevelId = skin.levelIds[0] ?? skin.id;
    return {
      ...skin,
      kind: 'skin',
      weaponName: weapons.findRow(skin.weaponId)?.name ?? '',
      firstLevelId,
      isOwned: skin.origin !== 'collectible' || ownedLevelIds.has(firstLevelId),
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
