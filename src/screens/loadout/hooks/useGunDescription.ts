import { useTranslation } from 'react-i18next';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import type { Gun, GunTables } from '../../../modules/loadout/types';

/** The names and pictures of what is on `gun`, with placeholders for ids that the catalogue lacks. */
export const useGunDescription = (gun: Gun, tables: GunTables) => {
  const { t } = useTranslation();
  const details = useCatalogueTable('skinDetails', gun.weaponId).data;
  const weapon = tables.weapons.findRow(gun.weaponId);
  const skin = tables.skins.findRow(gun.skin.skinId);
  const charm = tables.charms.findRow(gun.charm?.levelId);
  const detail = details?.findRow(skin?.id);
  // In the first variant, the picture depends on the level.
  const pictureSource =
    detail?.variants.slice(1).find(({ id }) => id === gun.skin.variantId) ??
    detail?.levels.find(({ id }) => id === gun.skin.levelId) ??
    skin;

  return {
    weaponName: weapon?.name ?? t('loadout.unknownWeapon'),
    skinName: skin?.name ?? t('common.unknownItem'),
    rarity: skin?.rarity ?? null,
    imageUrl: pictureSource?.imageUrl ?? null,
    charm: gun.charm && {
      name: charm?.name ?? t('common.unknownItem'),
      imageUrl: charm?.imageUrl ?? null,
    },
  };
};

export type GunDescription = ReturnType<typeof useGunDescription>;
