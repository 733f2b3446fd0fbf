import { isSkin } from '../store/inventory';
import { BLANK_TITLE_ID, DEFAULT_CARD_ID } from '../world/ids';
import { getStandardSkin } from '../world/skins';
import type { Item } from '../world/types';
import { createSkinFields } from './createLoadout';
import type { Gun, Loadout } from './types';

const unequipFromGun = (gun: Gun, item: Item): Gun => {
  if (isSkin(item) && gun.SkinID === item.id) {
    return { ...gun, ...createSkinFields(getStandardSkin(item.weapon)) };
  }
  return gun.CharmID === item.id
    ? {
        ...gun,
        CharmID: undefined,
        CharmLevelID: undefined,
        CharmInstanceID: undefined,
      }
    : gun;
};

/** The next version of `loadout`, with the default in each slot that held `item`. */
export const unequipItem = (loadout: Loadout, item: Item): Loadout => ({
  ...loadout,
  Version: loadout.Version + 1,
  Guns: loadout.Guns.map(gun => unequipFromGun(gun, item)),
  ActiveExpressions: loadout.ActiveExpressions.filter(
    ({ AssetID }) => AssetID !== item.id,
  ),
  Identity: {
    ...loadout.Identity,
    ...(loadout.Identity.PlayerCardID === item.id && {
      PlayerCardID: DEFAULT_CARD_ID,
    }),
    ...(loadout.Identity.PlayerTitleID === item.id && {
      PlayerTitleID: BLANK_TITLE_ID,
    }),
  },
});
