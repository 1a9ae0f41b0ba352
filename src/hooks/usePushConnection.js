import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { updatePreferences } from '../services/preferences';
import { useIsOffline } from './useOffline';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const useIsInBackground = () =>
  useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

/** Registers this phone once per launch, then streams while the app is open and online. */
export const usePushConnection = () => {
  const { push } = usePlatform();
  const { httpClient, token, userId } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isInBackground = useIsInBackground();
  const canConnect = !isOffline && !isInBackground;

  // Registration is a query because a query's retries stop on unmount, and a mutation's do not.
  const { isSuccess: isRegistered } = useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: async () => {
      await push.initializeCursor({ httpClient, userId });
      return updatePreferences(httpClient, {
        pushToken: await push.getToken(),
      });
    },
    enabled: canConnect,
    retry: true,
    staleTime: 'static',
  });

  useEffect(() => {
    if (!isRegistered || !canConnect) {
      return undefined;
    }
    // The refetch gets the same 401, which signs the supporter out.
    const onUnauthorized = () =>
      queryClient.refetchQueries({ queryKey: queryKeys.profile });
    return push.connectStream({ token, userId, onUnauthorized });
  }, [isRegistered, canConnect, push, queryClient, token, userId]);
};
