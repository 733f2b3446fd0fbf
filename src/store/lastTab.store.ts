import { createStore } from 'zustand/vanilla';
import type { TabName } from '../navigation/types';
import type { Services } from '../services/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';

/** Keeps the tab through an account switch. It is not stored, because a launch opens the shop. */
export const getLastTabStore = memoizeByOwner((_services: Services) =>
  createStore<TabName>(() => 'Shop'),
);
