import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from '../../models';

const service = 'session';

export const keychain: Keychain = {
  read: async () => {
    const item = await getGenericPassword({service});
    return item ? item.password : null;
  },
  write: async token => {
    await setGenericPassword('token', token, {
      service,
      // Out of backups, and readable while the phone lies locked in a dry bag.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clear: async () => {
    await resetGenericPassword({service});
  },
};
