import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports to TanStack Query whether `apiUrl` is reachable. Returns the unsubscribe function. */
export const watchConnection = apiUrl => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  // Both fields are null until the first check finishes, which counts as online.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(
      isConnected !== false && isInternetReachable !== false,
    ),
  );
};

/** Reports to TanStack Query whether the app is in the foreground. Returns the unsubscribe function. */
export const watchAppFocus = () => {
  const subscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState === 'active'),
  );
  return () => subscription.remove();
};
