import { memoizeByOwner } from '../../utils/memoizeByOwner';
import type { Inventory } from './types';

/** Every listed id of every item type; skins and charms appear by level id. */
export const getOwnedIds = memoizeByOwner(
  ({ charms, ...idLists }: Inventory): ReadonlySet<string> =>
    new Set([
      ...Object.values(idLists).flat(),
      ...charms.map(charm => charm.levelId),
    ]),
);
