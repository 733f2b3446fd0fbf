import type { Skin } from '../catalogue/types';
import { getOwnedIds } from '../inventory/ownership';
import type { Inventory } from '../inventory/types';
import { BLANK_TITLE_ID, DEFAULT_CARD_ID } from './defaultItems';
import type {
  DetailedSkin,
  EquippedSkin,
  IdentitySlot,
  Ownership,
} from './types';

const DEFAULT_IDS = { card: DEFAULT_CARD_ID, title: BLANK_TITLE_ID };

/** The equipped item counts as owned. */
export const listOwnedIdentityIds = (
  inventory: Inventory,
  slot: IdentitySlot,
  equippedId: string,
) => [...new Set([...inventory[`${slot}Ids`], equippedId, DEFAULT_IDS[slot]])];

const isLevelOwned = (inventory: Inventory, skin: Skin, levelId: string) =>
  skin.origin !== 'collectible' || getOwnedIds(inventory).has(levelId);

export const listOwnedLevels = (inventory: Inventory, skin: DetailedSkin) =>
  skin.levels.filter(level => isLevelOwned(inventory, skin, level.id));

/** The first variant comes with the skin, and the inventory never lists it. */
export const listOwnedVariants = (inventory: Inventory, skin: DetailedSkin) =>
  skin.variants.filter(
    (variant, index) => index === 0 || getOwnedIds(inventory).has(variant.id),
  );

export const getSkinAvailability = (
  { inventory, skins }: Ownership,
  weaponId: string,
  { skinId, levelId, variantId }: EquippedSkin,
): 'owned' | 'locked' | 'notOwned' => {
  const skin = skins.find(({ id }) => id === skinId);
  if (!skin) {
    // A skin that is newer than the catalogue comes from an earlier loadout, so its ids belong together.
    return getOwnedIds(inventory).has(levelId) ? 'owned' : 'notOwned';
  }
  const levels = listOwnedLevels(inventory, skin);
  if (skin.weaponId !== weaponId || levels.length === 0) {
    return 'notOwned';
  }
  const isUnlocked =
    levels.some(({ id }) => id === levelId) &&
    listOwnedVariants(inventory, skin).some(({ id }) => id === variantId);
  return isUnlocked ? 'owned' : 'locked';
};
