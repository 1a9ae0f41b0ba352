import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Makes AppState's mock keep its listeners, and returns `setAppState(state)`. */
export const controlAppState = () => {
  const listeners = new Set();
  beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  return state =>
    act(async () => {
      AppState.currentState = state;
      listeners.forEach(listener => listener(state));
    });
};
