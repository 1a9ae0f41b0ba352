import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  notifyManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction(notify => act(notify));

// A throttled cache write that outlived its test would reach the next test's storage.
const queryTimers = new Set();
const trackTimer = timer => {
  queryTimers.add(timer);
  return timer;
};
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    trackTimer(setTimeout(callback, delay).unref()),
  setInterval: (callback, delay) =>
    trackTimer(setInterval(callback, delay).unref()),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(async () => {
  queryTimers.forEach(timer => clearTimeout(timer));
  queryTimers.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
