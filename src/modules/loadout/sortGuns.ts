import { sortByKeyOrder } from '../../utils/collections';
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
  return sortByKeyOrder(guns, orderedIds, gun => gun.weaponId);
};
