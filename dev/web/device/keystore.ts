import type { Keystore } from '../../../src/services/device/types';

const KEY_PREFIX = 'keystore/';

/** Holds only the stand-in's tokens, so localStorage is enough. */
export const browserKeystore: Keystore = {
  read: async key => localStorage.getItem(KEY_PREFIX + key),
  write: async (key, secret) => localStorage.setItem(KEY_PREFIX + key, secret),
  remove: async key => localStorage.removeItem(KEY_PREFIX + key),
  listKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};
