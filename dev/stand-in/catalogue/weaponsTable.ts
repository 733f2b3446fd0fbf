import { createUuid } from '../utils/random';
import { RARITIES } from '../world/rarities';
import {
  getSkins,
  getStandardSkin,
  PATCH_DAY_SKIN,
  type Skin,
} from '../world/skins';
import { WEAPONS } from '../world/weapons';
import {
  createIdentityFields,
  createNullablePictureField,
  createPictureFields,
  type TableContext,
} from './fields';

const LEVEL_ITEMS = [null, 'VFX', 'Animation', 'Finisher', 'KillBanner'];

const createClipUrl = ({ id, hasClip }: { id: string; hasClip: boolean }) =>
  hasClip
    ? `https://valorant.dyn.riotcdn.net/x/videos/release-13.09/${createUuid('clip', id)}_default_universal.mp4`
    : null;

const createSkinRow = (skin: Skin, context: TableContext) => {
  const { rarity } = skin.theme;
  const hasIcon = !rarity || !skin.id.startsWith('f');
  return {
    ...createIdentityFields(skin, context),
    themeUuid: skin.theme.id,
    contentTierUuid: rarity && RARITIES[rarity].id,
    ...createNullablePictureField(
      `weaponskins/${skin.id}`,
      'displayIcon',
      hasIcon,
    ),
    wallpaper: null,
    chromas: skin.chromas.map((chroma, index) => {
      const resourcePath = `weaponskinchromas/${chroma.id}`;
      return {
        ...createIdentityFields(chroma, context),
        ...createNullablePictureField(
          resourcePath,
          'displayIcon',
          index > 0 || hasIcon,
        ),
        ...createPictureFields(resourcePath, 'fullRender'),
        ...createNullablePictureField(
          resourcePath,
          'swatch',
          skin.chromas.length > 1,
        ),
        streamedVideo: createClipUrl(chroma),
      };
    }),
    levels: skin.levels.map((level, index) => ({
      ...createIdentityFields(level, context),
      levelItem:
        LEVEL_ITEMS[index] && `EEquippableSkinLevelItem::${LEVEL_ITEMS[index]}`,
      ...createNullablePictureField(
        `weaponskinlevels/${level.id}`,
        'displayIcon',
        index < 2,
      ),
      streamedVideo: createClipUrl(level),
    })),
  };
};

export const createWeaponsTable = (context: TableContext) => {
  const skins = context.hasPatchDaySkin
    ? [...getSkins(), PATCH_DAY_SKIN]
    : getSkins();
  return WEAPONS.map(weapon => ({
    ...createIdentityFields(weapon, context),
    category: `EEquippableCategory::${weapon.category}`,
    defaultSkinUuid: getStandardSkin(weapon).id,
    ...createPictureFields(
      `weapons/${weapon.id}`,
      'displayIcon',
      'killStreamIcon',
    ),
    weaponStats: weapon.isMelee ? null : { fireRate: 9.75, magazineSize: 25 },
    shopData: weapon.isMelee ? null : { cost: 2900, category: weapon.category },
    skins: skins
      .filter(skin => skin.weapon === weapon)
      .map(skin => createSkinRow(skin, context)),
  }));
};
