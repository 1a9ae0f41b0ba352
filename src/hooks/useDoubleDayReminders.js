import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { fetchReminders } from '../services/notifications';

/** Keeps the double days scheduled on this phone equal to the server's list. */
export const useDoubleDayReminders = () => {
  const { push } = usePlatform();
  const { httpClient, userId } = useSession();
  const queryClient = useQueryClient();

  const { refetch } = useQuery({
    queryKey: queryKeys.reminders,
    queryFn: async ({ signal }) => {
      const reminders = await fetchReminders(httpClient);
      // A newer fetch aborts this one, whose list may be out of date.
      if (!signal.aborted) {
        await push.scheduleReminders(userId, reminders);
      }
      return reminders;
    },
    // With data, a refetch replaces a request in flight instead of joining it.
    initialData: [],
    staleTime: 0,
  });

  // Follows, preferences and the permission all change through mutations.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action }) => {
        if (action?.type === 'success') {
          refetch();
        }
      }),
    [queryClient, refetch],
  );
};
