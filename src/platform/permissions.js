import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

// The first permission decides the status: on Android, approximate location is enough.
const LOCATION_PERMISSIONS = Platform.select({
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  android: [
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
  ],
});

/**
 * A status is 'granted', 'denied' (a request can still show the prompt), 'blocked'
 * or 'unavailable'. Android reports a blocked permission only in reply to a request.
 */
export const permissions = {
  getLocationStatus: () => check(LOCATION_PERMISSIONS[0]),
  requestLocation: async () => {
    const statuses = await requestMultiple(LOCATION_PERMISSIONS);
    return statuses[LOCATION_PERMISSIONS[0]];
  },
  openSettings: () => openSettings('application'),
};
