import type { CatalogueTable, Weapon } from '../catalogue/types';
import type { Gun } from './types';

const CATEGORY_ORDER = [
  'Rifle',
  'Melee',
  'Sidearm',
  'Sniper',
  'SMG',
  'Shotgun',
  'Heavy',
];

/** The publisher's order is arbitrary. Weapons that the catalogue lacks come last. */
export const sortGuns = (guns: Gun[], weapons: CatalogueTable<Weapon>) => {
  const orderedIds = CATEGORY_ORDER.flatMap(category =>
    weapons.rows.filter(row => row.category === category).map(row => row.id),
  );
  const getSortIndex = ({ weaponId }: Gun) => {
    const index = orderedIds.indexOf(weaponId);
    return index === -1 ? orderedIds.length : index;
  };
  return [...guns].sort((a, b) => getSortIndex(a) - getSortIndex(b));
};
