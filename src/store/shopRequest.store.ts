import { createStore } from 'zustand/vanilla';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';

/** A link's request to show the Shop, which may arrive before the navigator is mounted. */
export const getShopRequestStore = memoizeByOwner((_scope: AccountScope) =>
  createStore(() => ({ isRequested: false })),
);
