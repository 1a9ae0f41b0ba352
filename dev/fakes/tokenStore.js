import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'fakeCredentials';

/** Keeps the credentials in AsyncStorage, so that they survive a reload of the preview. */
export const fakeTokenStore = {
  readCredentials: async () =>
    JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)),
  saveCredentials: credentials =>
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: () => AsyncStorage.removeItem(STORAGE_KEY),
};
