import { getRarityRank } from '../../config/rarities';
import type { CatalogueTable, Skin } from '../catalogue/types';
import type { EquippedWeapon } from './types';

export interface EquippedSkin extends EquippedWeapon {
  /** Undefined when the catalogue lacks it. */
  skin: Skin | undefined;
}

const getSkinRank = ({ skin }: EquippedSkin) =>
  getRarityRank(skin?.rarity ?? null);

/** Rarest first. */
export const listEquippedSkins = (
  weapons: readonly EquippedWeapon[],
  skins: CatalogueTable<Skin>,
): EquippedSkin[] =>
  weapons
    .map(weapon => ({ ...weapon, skin: skins.findRow(weapon.skinId) }))
    .sort((first, second) => getSkinRank(second) - getSkinRank(first));
