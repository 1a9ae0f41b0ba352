import { Linking } from 'react-native';

const EXTERNAL_URL_PATTERN = /^(https|mailto):/;

/** Opens an https or mailto `url` in another app, and ignores every other scheme. */
export const openExternalUrl = url => {
  if (EXTERNAL_URL_PATTERN.test(url)) {
    // openURL rejects when no installed app handles the scheme.
    Linking.openURL(url).catch(() => {});
  }
};
