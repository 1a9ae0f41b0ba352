import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { mutationKeys, queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import { fetchPreferences, updatePreferences } from '../services/preferences';
import { showErrorToast } from '../utils/toast';

/** `data` includes pending changes. The cache gets only saved ones, so a failure rolls back. */
export const usePreferences = () => {
  const { httpClient } = useSession();
  const pendingEntries = useMutationState({
    filters: { mutationKey: mutationKeys.setPreference, status: 'pending' },
    select: ({ state: { variables } }) => [variables.name, variables.isEnabled],
  });
  return useQuery({
    queryKey: queryKeys.preferences,
    queryFn: () => fetchPreferences(httpClient),
    select: preferences => ({
      ...preferences,
      ...Object.fromEntries(pendingEntries),
    }),
  });
};

export const useSetPreference = () => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: mutationKeys.setPreference,
    // Mutations in one scope run in order, so the last tap is the last write.
    scope: { id: 'preferences' },
    mutationFn: ({ name, isEnabled }) =>
      updatePreferences(httpClient, { [name]: isEnabled }),
    onSuccess: async preferences => {
      await queryClient.cancelQueries({ queryKey: queryKeys.preferences });
      queryClient.setQueryData(queryKeys.preferences, preferences);
      queryClient.invalidateQueries({ queryKey: queryKeys.reminders });
    },
    onError: error => showErrorToast(error.message),
  });
};
