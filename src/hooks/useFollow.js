import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import { followMerchant, unfollowMerchant } from '../services/merchants';
import { showErrorToast } from '../utils/toast';
import {
  invalidateMerchantsAndEvents,
  updateCachedMerchant,
} from './merchantCache';

/**
 * `isFollowed` is the requested state while a request is pending. The cache gets
 * only confirmed states, so a failure rolls back and is never saved for offline use.
 */
export const useFollow = merchant => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();

  const mutation = useMutation({
    // Mutations in one scope run in order, so the last tap is the last write.
    scope: { id: `follow:${merchant.id}` },
    mutationFn: shouldFollow =>
      shouldFollow
        ? followMerchant(httpClient, merchant.id)
        : unfollowMerchant(httpClient, merchant.id),
    onSuccess: async (_result, isFollowed) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.merchants.all });
      updateCachedMerchant(queryClient, merchant.id, { isFollowed });
      invalidateMerchantsAndEvents(queryClient);
      queryClient.invalidateQueries({ queryKey: queryKeys.profile });
      queryClient.invalidateQueries({ queryKey: queryKeys.reminders });
    },
    onError: error => showErrorToast(error.message),
  });

  const isFollowed = mutation.isPending
    ? mutation.variables
    : merchant.isFollowed;
  return { isFollowed, toggleFollow: () => mutation.mutate(!isFollowed) };
};
