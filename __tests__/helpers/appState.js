import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

/** Puts the app in the foreground, and makes the AppState mock record its listeners. */
export const resetAppState = () => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
};

export const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  });

/** Sends the app to the background and back. */
export const reopenApp = async () => {
  await setAppState('background');
  await setAppState('active');
};
