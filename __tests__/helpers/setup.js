import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { resetAppState } from './appState';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

const START_TIME = Date.now();

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(async () => {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  resetAppState();
  Linking.openURL.mockReset().mockResolvedValue();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
