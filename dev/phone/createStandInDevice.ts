import type { Device } from '../../src/services/device/types';
import { phoneDevice } from '../../src/services/phone';
import { redirectToStandIn } from '../shared/redirectToStandIn';

// Keeps test accounts apart from real ones in the same installation.
const STORAGE_PREFIX = 'stand-in-';

const { keystore } = phoneDevice;

/** The phone's own libraries, with every URL that they load pointed at the stand-in. */
export const createStandInDevice = (standInUrl: string): Device =>
  redirectToStandIn(standInUrl, {
    ...phoneDevice,
    keystore: {
      read: key => keystore.read(STORAGE_PREFIX + key),
      write: (key, secret) => keystore.write(STORAGE_PREFIX + key, secret),
      remove: key => keystore.remove(STORAGE_PREFIX + key),
      listKeys: async () =>
        (await keystore.listKeys())
          .filter(key => key.startsWith(STORAGE_PREFIX))
          .map(key => key.slice(STORAGE_PREFIX.length)),
    },
    openDatabase: name => phoneDevice.openDatabase(STORAGE_PREFIX + name),
  });
