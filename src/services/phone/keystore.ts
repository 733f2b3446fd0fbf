import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keystore } from '../device/types';

export const keystore: Keystore = {
  read: async key => {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  write: async (key, secret) => {
    // The background task reads entries while the phone is locked, and cannot show a prompt.
    await setGenericPassword(key, secret, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  remove: async key => {
    await resetGenericPassword({ service: key });
  },
  listKeys: () => getAllGenericPasswordServices({ skipUIAuth: true }),
};
