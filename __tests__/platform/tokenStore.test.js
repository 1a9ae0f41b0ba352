import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword } from 'react-native-keychain';
import { tokenStore } from '../../src/platform/tokenStore';
import { readStorage } from '../helpers/storage';

jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password, options) => {
      entry = { username, password, ...options };
    },
    resetGenericPassword: async () => {
      entry = false;
    },
  };
});

beforeEach(() => tokenStore.saveCredentials({ token: 'token-1', userId: '7' }));

test('reads the saved credentials', async () => {
  expect(await tokenStore.readCredentials()).toEqual({
    token: 'token-1',
    userId: '7',
  });
});

test('keeps the token only in a keychain item that stays on this device', async () => {
  expect(await getGenericPassword()).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
  expect(await readStorage()).not.toContain('token-1');
});

test('ignores a keychain item that survived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await tokenStore.readCredentials()).toBeNull();
});

test('removes the keychain item', async () => {
  await tokenStore.clearCredentials();

  expect(await getGenericPassword()).toBe(false);
});
