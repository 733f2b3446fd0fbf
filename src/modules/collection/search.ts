import { createSearch } from '../../utils/search';
import type { ItemListing } from './types';

/** A skin also matches its weapon's name, which the names of melee skins leave out. */
export const createItemSearch = (items: readonly ItemListing[]) =>
  createSearch(items, item =>
    item.kind === 'skin' ? `${item.name} ${item.weaponName}` : item.name,
  );
