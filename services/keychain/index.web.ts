import type {Keychain} from '../../models';

const key = 'sessionToken';

/** A browser has no keychain. */
export const keychain: Keychain = {
  read: async () => localStorage.getItem(key),
  write: async token => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
};
