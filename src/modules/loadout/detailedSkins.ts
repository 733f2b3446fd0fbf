import type { Services } from '../../services/types';
import { loadCatalogueTable } from '../catalogue/tables';
import type { CatalogueTable, Skin, SkinDetail } from '../catalogue/types';
import type { DetailedSkin, LoadoutChange } from './types';

export const joinSkinDetails = (
  skins: CatalogueTable<Skin>,
  details: readonly SkinDetail[],
): DetailedSkin[] =>
  details.flatMap(detail => {
    const skin = skins.findRow(detail.id);
    return skin ? { ...skin, ...detail } : [];
  });

/** Loads no table when `change` sets no skin. */
export const loadDetailedSkins = async (
  services: Services,
  { guns = [] }: LoadoutChange,
) => {
  const skinsByGun = await Promise.all(
    guns.map(async ({ weaponId, skin }) => {
      if (!skin) {
        return [];
      }
      const [skins, details] = await Promise.all([
        loadCatalogueTable(services, 'skins'),
        loadCatalogueTable(services, 'skinDetails', weaponId),
      ]);
      const detail = details.findRow(skin.skinId);
      const row = skins.findRow(skin.skinId);
      // Another weapon's skin has no detail in this partition, and so nothing to equip.
      return row ? [{ levels: [], variants: [], ...row, ...detail }] : [];
    }),
  );
  return skinsByGun.flat();
};
