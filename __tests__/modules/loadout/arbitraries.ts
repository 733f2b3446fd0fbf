import fc from 'fast-check';
import { MELEE_WEAPON_ID } from '../../../src/config/itemTypes';
import type { DetailedSkin } from '../../../src/modules/loadout/types';

const WEAPON_IDS = ['rifle', 'smg', 'pistol', 'sniper', MELEE_WEAPON_ID];
const CARD_IDS = ['card0', 'card1', 'card2'];
const TITLE_IDS = ['title0', 'title1', 'title2'];

const createOption = (id: string) => ({
  id,
  name: id,
  imageUrl: null,
  videoUrl: null,
  upgrade: null,
});

/** Ids have the form `<weapon>/<skin>/<level or variant>`. */
export const SKINS = WEAPON_IDS.flatMap(weaponId =>
  ['standard', 'red', 'blue'].map((name): DetailedSkin => {
    const id = `${weaponId}/${name}`;
    const levelIds = [`${id}/level0`, `${id}/level1`];
    return {
      ...createOption(id),
      weaponId,
      rarity: null,
      origin: name === 'standard' ? 'standard' : 'collectible',
      levelIds,
      levels: levelIds.map(createOption),
      variants: [`${id}/variant0`, `${id}/variant1`].map(createOption),
    };
  }),
);

export const createCharm = (charmId: string, instanceIndex = 0) => ({
  charmId,
  levelId: `${charmId}/level`,
  instanceId: `${charmId}/instance${instanceIndex}`,
});

const CHARMS = ['cat', 'gem', 'bolt'].flatMap(charmId => [
  createCharm(charmId, 0),
  createCharm(charmId, 1),
]);

export const EMPTY_INVENTORY = {
  skinLevelIds: [],
  variantIds: [],
  charms: [],
  cardIds: [],
  titleIds: [],
  sprayIds: [],
  flexItemIds: [],
  agentIds: [],
  passIds: [],
};

const collectibleSkins = SKINS.filter(skin => skin.origin === 'collectible');

export const inventoryArbitrary = fc
  .record({
    skinLevelIds: fc.subarray(collectibleSkins.flatMap(skin => skin.levelIds)),
    variantIds: fc.subarray(collectibleSkins.map(skin => skin.variants[1].id)),
    charms: fc.shuffledSubarray(CHARMS),
    cardIds: fc.subarray(CARD_IDS),
    titleIds: fc.subarray(TITLE_IDS),
  })
  .map(lists => ({ ...EMPTY_INVENTORY, ...lists }));

const createSkinArbitrary = (skins: DetailedSkin[]) =>
  fc
    .tuple(fc.constantFrom(...skins), fc.nat(1), fc.nat(1))
    .map(([skin, levelIndex, variantIndex]) => ({
      skinId: skin.id,
      levelId: skin.levels[levelIndex].id,
      variantId: skin.variants[variantIndex].id,
    }));

const createWeaponSkinArbitrary = (weaponId: string) =>
  createSkinArbitrary(SKINS.filter(skin => skin.weaponId === weaponId));

/** May hold unowned items, one instance twice, a charm on the melee weapon or another weapon's skin. */
export const presetArbitrary = fc.record({
  guns: fc.subarray(WEAPON_IDS).chain(weaponIds =>
    fc.tuple(
      ...weaponIds.map(weaponId =>
        fc.record({
          weaponId: fc.constant(weaponId),
          skin: fc.oneof(
            { arbitrary: createWeaponSkinArbitrary(weaponId), weight: 5 },
            createSkinArbitrary(SKINS),
          ),
          charm: fc.constantFrom(null, ...CHARMS),
        }),
      ),
    ),
  ),
  cardId: fc.constantFrom(...CARD_IDS),
  titleId: fc.constantFrom(...TITLE_IDS),
});

const unknownValueArbitrary = fc.jsonValue({ maxDepth: 2 });

const rawGunsArbitrary = fc
  .tuple(
    fc.tuple(...WEAPON_IDS.map(createWeaponSkinArbitrary)),
    fc.shuffledSubarray(CHARMS, { maxLength: WEAPON_IDS.length - 1 }),
    unknownValueArbitrary,
  )
  .map(([skins, charms, unknownValue]) =>
    WEAPON_IDS.map((weaponId, index) => ({
      ID: weaponId,
      SkinID: skins[index].skinId,
      SkinLevelID: skins[index].levelId,
      ChromaID: skins[index].variantId,
      ...(charms[index] && {
        CharmInstanceID: charms[index].instanceId,
        CharmID: charms[index].charmId,
        CharmLevelID: charms[index].levelId,
      }),
      UnknownKey: unknownValue,
    })),
  )
  .chain(guns => fc.shuffledSubarray(guns, { minLength: 2 }))
  // A null `ChromaID` makes a row unparseable.
  .chain(([first, ...rest]) =>
    fc.constantFrom([first, ...rest], [{ ...first, ChromaID: null }, ...rest]),
  );

export const rawLoadoutArbitrary = fc.record({
  Version: fc.nat(),
  Guns: rawGunsArbitrary,
  ActiveExpressions: unknownValueArbitrary,
  UnknownKey: unknownValueArbitrary,
  Identity: fc.record({
    PlayerCardID: fc.constantFrom(...CARD_IDS),
    PlayerTitleID: fc.constantFrom(...TITLE_IDS),
    HideAccountLevel: fc.boolean(),
    UnknownKey: unknownValueArbitrary,
  }),
  Incognito: fc.boolean(),
});
