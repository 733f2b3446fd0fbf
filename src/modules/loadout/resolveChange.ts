import { shallow } from 'zustand/vanilla/shallow';
import { findGun, mergeChange } from './changes';
import { assignCharms } from './charms';
import { getSkinAvailability, listOwnedIdentityIds } from './ownership';
import type {
  Gun,
  IdentitySlot,
  Loadout,
  LoadoutChange,
  Ownership,
} from './types';

/** Applies the owned part of `change`, and lists each other item once. What is equipped counts as owned. */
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
    const availability = shallow(skin, gun.skin)
      ? 'owned'
      : getSkinAvailability(ownership, gun.weaponId, skin);
    if (availability === 'owned') {
      return { ...gun, skin };
    }
    skippedItems.push({ kind: 'skin', id: skin.skinId, reason: availability });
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
