import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import { fetchPrefs, updatePrefs } from '../services/notifications';
import { showErrorToast } from '../utils/toast';

const queryKey = queryKeys.preferences;

export const usePrefs = () => {
  const { httpClient } = useSession();
  return useQuery({ queryKey, queryFn: () => fetchPrefs(httpClient) });
};

/** Applies `{ name, isEnabled }` optimistically, and rolls it back when the request fails. */
export const useSetPreference = () => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  const setCachedPreference = (name, isEnabled) =>
    queryClient.setQueryData(queryKey, prefs => ({
      ...prefs,
      [name]: isEnabled,
    }));

  return useMutation({
    mutationKey: queryKey,
    // Mutations of one scope run in order, so the last tap is the last write.
    scope: { id: 'preferences' },
    mutationFn: ({ name, isEnabled }) =>
      updatePrefs(httpClient, { [name]: isEnabled }),
    onMutate: async ({ name, isEnabled }) => {
      await queryClient.cancelQueries({ queryKey });
      setCachedPreference(name, isEnabled);
    },
    onError: (error, { name, isEnabled }) => {
      setCachedPreference(name, !isEnabled);
      showErrorToast(error.message);
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
};
