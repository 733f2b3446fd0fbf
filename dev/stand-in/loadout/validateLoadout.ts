import type { Entitlement } from '../store/inventory';
import {
  BLANK_TITLE_ID,
  DEFAULT_CARD_ID,
  MELEE_WEAPON_ID,
  NIL_UUID,
} from '../world/ids';
import { getSkins } from '../world/skins';
import type { Gun, Loadout } from './types';

export const listEquippedIds = ({
  Guns,
  ActiveExpressions,
  Identity,
}: Loadout) => [
  ...Guns.flatMap(gun =>
    [
      gun.SkinID,
      gun.SkinLevelID,
      gun.ChromaID,
      gun.CharmID,
      gun.CharmLevelID,
    ].filter(id => id !== undefined),
  ),
  ...ActiveExpressions.map(({ AssetID }) => AssetID),
  Identity.PlayerCardID,
  Identity.PlayerTitleID,
];

const hasValidSkin = (gun: Gun, previousGun: Gun, ownedIds: Set<string>) => {
  if (
    gun.SkinID === previousGun.SkinID &&
    gun.SkinLevelID === previousGun.SkinLevelID &&
    gun.ChromaID === previousGun.ChromaID
  ) {
    return true;
  }
  const skin = getSkins().find(
    ({ id, weapon }) => id === gun.SkinID && weapon.id === gun.ID,
  );
  if (!skin?.levels.some(({ id }) => id === gun.SkinLevelID)) {
    return false;
  }
  const chromaIndex = skin.chromas.findIndex(({ id }) => id === gun.ChromaID);
  const ownsLevel = !skin.theme.rarity || ownedIds.has(gun.SkinLevelID);
  const ownsChroma =
    chromaIndex === 0 || (chromaIndex > 0 && ownedIds.has(gun.ChromaID));
  return ownsLevel && ownsChroma;
};

const hasValidCharm = (gun: Gun, entitlements: Entitlement[]) => {
  if (
    [gun.CharmInstanceID, gun.CharmID, gun.CharmLevelID].every(
      id => id === undefined,
    )
  ) {
    return true;
  }
  return (
    gun.ID !== MELEE_WEAPON_ID &&
    entitlements.some(
      ({ instanceId, itemId, item }) =>
        item.kind === 'charm' &&
        instanceId === gun.CharmInstanceID &&
        itemId === gun.CharmLevelID &&
        item.id === gun.CharmID,
    )
  );
};

/** Why `loadout` may not replace `previous`, or null if it may. What is equipped counts as owned. */
export const findRefusalReason = (
  loadout: Loadout,
  previous: Loadout,
  entitlements: Entitlement[],
) => {
  if (
    !Array.isArray(loadout.Guns) ||
    !Array.isArray(loadout.ActiveExpressions) ||
    !loadout.Identity ||
    typeof loadout.Incognito !== 'boolean'
  ) {
    return 'Guns, ActiveExpressions, Identity and Incognito are required';
  }
  if (loadout.Guns.length !== previous.Guns.length) {
    return `Expected ${previous.Guns.length} Guns, received ${loadout.Guns.length}`;
  }

  const ownedIds = new Set([
    ...entitlements.map(({ itemId }) => itemId),
    ...listEquippedIds(previous),
    DEFAULT_CARD_ID,
    BLANK_TITLE_ID,
    NIL_UUID,
  ]);
  for (const previousGun of previous.Guns) {
    const gun = loadout.Guns.find(({ ID }) => ID === previousGun.ID);
    if (!gun || !hasValidSkin(gun, previousGun, ownedIds)) {
      return `Weapon ${previousGun.ID} has no owned skin, level and chroma`;
    }
    if (
      gun.CharmInstanceID !== previousGun.CharmInstanceID ||
      gun.CharmID !== previousGun.CharmID ||
      gun.CharmLevelID !== previousGun.CharmLevelID
    ) {
      if (!hasValidCharm(gun, entitlements)) {
        return `Weapon ${gun.ID} has an invalid charm`;
      }
    }
  }

  const instanceIds = loadout.Guns.flatMap(gun => gun.CharmInstanceID ?? []);
  if (new Set(instanceIds).size < instanceIds.length) {
    return 'A CharmInstanceID is on two weapons';
  }

  const { PlayerCardID, PlayerTitleID } = loadout.Identity;
  const accessoryIds = [
    PlayerCardID,
    PlayerTitleID,
    ...loadout.ActiveExpressions.map(({ AssetID }) => AssetID),
  ];
  return accessoryIds.every(id => ownedIds.has(id))
    ? null
    : 'The card, the title or an expression is not owned';
};
