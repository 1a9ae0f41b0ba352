import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const HAS_REQUESTED_KEY = 'nearkind.push.hasRequestedPermission';

/** @returns {Promise<'granted' | 'undetermined' | 'denied'>} */
const getPermissionStatus = async () => {
  const { status } = await checkNotifications();
  if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) {
    return 'granted';
  }
  // Android reports DENIED both before the first request and after a refusal.
  const canRequest =
    status === RESULTS.DENIED &&
    !(await AsyncStorage.getItem(HAS_REQUESTED_KEY));
  return canRequest ? 'undetermined' : 'denied';
};

const requestPermission = async () => {
  await requestNotifications(['alert', 'sound']);
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermissionStatus();
};

export const notificationPermission = {
  getPermissionStatus,
  requestPermission,
  openSettings: () => openSettings('notifications'),
};
