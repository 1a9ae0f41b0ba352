import { Platform } from 'react-native';
import Config from 'react-native-config';

// 10.0.2.2 is the Android emulator's alias for the host's loopback interface.
const getDevelopmentApiUrl = () =>
  Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://127.0.0.1:3000';

/** Returns API_URL, which the native build reads from .env, without a trailing slash. */
export const getApiUrl = () => {
  const apiUrl = Config.API_URL?.replace(/\/$/, '');
  if (__DEV__) {
    return apiUrl || getDevelopmentApiUrl();
  }
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, received ${apiUrl}`,
    );
  }
  return apiUrl;
};
