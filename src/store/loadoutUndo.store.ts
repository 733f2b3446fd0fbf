import { createStore } from 'zustand/vanilla';
import type { LoadoutChange } from '../modules/loadout/types';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';

interface LoadoutUndo {
  change: LoadoutChange;
  /** The loadout version that `change` reverts. */
  version: number;
}

/** The inverse of the latest edit. It is kept in memory only. */
export const getLoadoutUndoStore = memoizeByOwner((_scope: AccountScope) =>
  createStore<LoadoutUndo | null>(() => null),
);
