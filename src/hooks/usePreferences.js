import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import { fetchPreferences, updatePreferences } from '../services/preferences';
import { showErrorToast } from '../utils/toast';

const queryKey = queryKeys.preferences;

export const usePreferences = () => {
  const { httpClient } = useSession();
  return useQuery({ queryKey, queryFn: () => fetchPreferences(httpClient) });
};

/** Applies `{ name, isEnabled }` optimistically, and rolls it back when the request fails. */
export const useSetPreference = () => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  const setCachedPreference = (name, isEnabled) =>
    queryClient.setQueryData(queryKey, preferences => ({
      ...preferences,
      [name]: isEnabled,
    }));

  return useMutation({
    mutationKey: queryKey,
    // Mutations of one scope run in order, so the last tap is the last write.
    scope: { id: 'preferences' },
    mutationFn: ({ name, isEnabled }) =>
      updatePreferences(httpClient, { [name]: isEnabled }),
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
