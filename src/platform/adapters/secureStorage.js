import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** The iOS Keychain or Android Keystore, with one service per key. */
export const secureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  setItem: (key, value) =>
    setGenericPassword(key, value, {
      service: key,
      // Readable while the phone is locked, so that a sync can finish, and never backed up.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeItem: (key) => resetGenericPassword({ service: key }),
};
