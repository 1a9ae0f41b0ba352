import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'nearkind.session';
/**
 * iOS keeps keychain items after an uninstall but deletes AsyncStorage, so a
 * token is valid only while this key exists.
 */
const SIGNED_IN_KEY = 'isSignedIn';

export const tokenStore = {
  /** @returns {Promise<{ token: string, userId: string } | null>} */
  async readCredentials() {
    if (!(await AsyncStorage.getItem(SIGNED_IN_KEY))) {
      return null;
    }
    const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return entry ? { token: entry.password, userId: entry.username } : null;
  },

  async saveCredentials({ token, userId }) {
    await setGenericPassword(userId, token, {
      service: KEYCHAIN_SERVICE,
      // Background fetch reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(SIGNED_IN_KEY, 'true');
  },

  async clearCredentials() {
    await Promise.all([
      AsyncStorage.removeItem(SIGNED_IN_KEY),
      resetGenericPassword({ service: KEYCHAIN_SERVICE }),
    ]);
  },
};
