import { QueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY_KEYS } from './queryKeys';

const STALE_TIME_MS = 30_000;
const RECOVERY_INTERVAL_MS = 10_000;

/** No reconnect event follows a timeout, so a query with saved data polls until a refetch succeeds. */
const getRefetchInterval = ({ state }) =>
  state.data !== undefined && state.error?.isConnectionError
    ? RECOVERY_INTERVAL_MS
    : false;

export const createQueryClient = () => {
  // networkMode 'always' makes an offline request fail; the default would queue it.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchInterval: getRefetchInterval,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
  // A garbage-collected query would also leave the persisted cache.
  PERSISTED_QUERY_KEYS.forEach(queryKey =>
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity }),
  );
  return queryClient;
};
