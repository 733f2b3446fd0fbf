import type { AccountConfig } from '../state/accountConfig';
import {
  isSkin,
  listEntitledItems,
  type Entitlement,
} from '../store/inventory';
import { getCyclic } from '../utils/collections';
import { createUuid } from '../utils/random';
import {
  BLANK_TITLE_ID,
  DEFAULT_CARD_ID,
  ITEM_TYPE_IDS,
  NIL_UUID,
} from '../world/ids';
import { getStandardSkin, type Skin } from '../world/skins';
import { WEAPONS } from '../world/weapons';
import type { Gun, Loadout } from './types';

/** Only the first guns carry a charm, each a different one. */
const EQUIPPED_CHARM_COUNT = 3;

const UNKNOWN_GUN: Gun = {
  ID: createUuid('unknown', 'weapon'),
  SkinID: createUuid('unknown', 'skin'),
  SkinLevelID: createUuid('unknown', 'level'),
  ChromaID: createUuid('unknown', 'chroma'),
  Attachments: [],
};

export const createSkinFields = (skin: Skin) => ({
  SkinID: skin.id,
  SkinLevelID: skin.grantId,
  ChromaID: getCyclic(skin.chromas, 0).id,
});

export const createLoadout = (
  puuid: string,
  config: AccountConfig,
  entitlements: Entitlement[],
): Loadout => {
  const items = listEntitledItems(entitlements);
  const listItems = (kind: string) => items.filter(item => item.kind === kind);
  const equippedCharms = listItems('charm').slice(0, EQUIPPED_CHARM_COUNT);

  const guns = WEAPONS.map((weapon, index): Gun => {
    const skin = items
      .filter(isSkin)
      .find(candidate => candidate.weapon === weapon);
    const charm = entitlements.find(
      ({ item }) => item === equippedCharms[index],
    );
    return {
      ID: weapon.id,
      ...createSkinFields(skin ?? getStandardSkin(weapon)),
      ...(charm && {
        CharmInstanceID: charm.instanceId,
        CharmID: charm.item.id,
        CharmLevelID: charm.itemId,
      }),
      Attachments: [],
    };
  });

  return {
    Subject: puuid,
    Version: 25,
    Guns: config.hasUnknownWeapon ? [...guns, UNKNOWN_GUN] : guns,
    ActiveExpressions: [
      ...listItems('flex').slice(0, 1),
      ...listItems('spray').slice(0, 3),
    ].map(item => ({ TypeID: ITEM_TYPE_IDS[item.kind], AssetID: item.id })),
    DynamicOptions: {},
    Identity: {
      PlayerCardID: listItems('card')[config.cardIndex]?.id ?? DEFAULT_CARD_ID,
      PlayerTitleID: listItems('title')[config.cardIndex]?.id ?? BLANK_TITLE_ID,
      AccountLevel: 0,
      PreferredLevelBorderID: NIL_UUID,
      HideAccountLevel: config.hidesAccountLevel,
    },
    Incognito: config.isIncognito,
  };
};
