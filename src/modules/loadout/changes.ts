import { shallow } from 'zustand/vanilla/shallow';
import type { GunChange, Loadout, LoadoutChange } from './types';

export const findGun = <Row extends GunChange>(
  guns: readonly Row[] | undefined,
  weaponId: string,
) => guns?.find(gun => gun.weaponId === weaponId);

/** Sets every slot in `change` without checking ownership. */
export const mergeChange = (
  loadout: Loadout,
  change: LoadoutChange,
): Loadout => ({
  ...loadout,
  guns: loadout.guns.map(gun => {
    const gunChange = findGun(change.guns, gun.weaponId);
    if (!gunChange) {
      return gun;
    }
    const { skin = gun.skin, charm = gun.charm } = gunChange;
    return { ...gun, skin, charm };
  }),
  cardId: change.cardId ?? loadout.cardId,
  titleId: change.titleId ?? loadout.titleId,
});

const diffSlot = <Value>(source: Value, target: Value) =>
  shallow(source, target) ? undefined : target;

/** The smallest change that turns `source` into `target`, or null when they are equal. */
export const diffLoadouts = (
  source: Loadout,
  target: Loadout,
): LoadoutChange | null => {
  const guns = target.guns
    .map(({ weaponId, skin, charm }) => {
      const sourceGun = findGun(source.guns, weaponId);
      return {
        weaponId,
        skin: diffSlot(sourceGun?.skin, skin),
        charm: diffSlot(sourceGun?.charm, charm),
      };
    })
    .filter(({ skin, charm }) => skin !== undefined || charm !== undefined);
  const cardId = diffSlot(source.cardId, target.cardId);
  const titleId = diffSlot(source.titleId, target.titleId);

  return guns.length > 0 || cardId || titleId
    ? { guns, cardId, titleId }
    : null;
};

export const includesChange = (loadout: Loadout, change: LoadoutChange) =>
  (change.guns ?? []).every(gun => findGun(loadout.guns, gun.weaponId)) &&
  diffLoadouts(loadout, mergeChange(loadout, change)) === null;
