import { shallow } from 'zustand/vanilla/shallow';
import { findGun, mergeChange } from './changes';
import { assignCharms } from './charms';
import { canEquipSkin, listOwnedIdentityIds } from './ownership';
import type {
  Gun,
  IdentitySlot,
  Loadout,
  LoadoutChange,
  Ownership,
} from './types';

/** Applies the part of `change` that the account can equip, and lists each other item once. */
export const resolveChange = (
  loadout: Loadout,
  change: LoadoutChange,
  ownership: Ownership,
) => {
  const { inventory } = ownership;
  const { guns, skippedItems } = assignCharms(
    loadout,
    change,
    inventory.charms,
  );

  const resolveSkin = (gun: Gun): Gun => {
    const skin = findGun(change.guns, gun.weaponId)?.skin ?? gun.skin;
    if (
      shallow(skin, gun.skin) ||
      canEquipSkin(ownership, gun.weaponId, skin)
    ) {
      return { ...gun, skin };
    }
    skippedItems.push({ kind: 'skin', id: skin.skinId, reason: 'notOwned' });
    return gun;
  };

  const resolveId = (kind: IdentitySlot) => {
    const equippedId = loadout[`${kind}Id`];
    const id = change[`${kind}Id`] ?? equippedId;
    if (listOwnedIdentityIds(inventory, kind, equippedId).includes(id)) {
      return id;
    }
    skippedItems.push({ kind, id, reason: 'notOwned' });
    return equippedId;
  };

  const target: Loadout = {
    ...loadout,
    guns: mergeChange(loadout, { guns }).guns.map(resolveSkin),
    cardId: resolveId('card'),
    titleId: resolveId('title'),
  };
  const skippedItemsById = new Map(skippedItems.map(item => [item.id, item]));

  return { target, skippedItems: [...skippedItemsById.values()] };
};
