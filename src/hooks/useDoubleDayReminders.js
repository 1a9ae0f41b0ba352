import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { fetchReminders } from '../services/notifications';

/** Keeps the double days scheduled on this phone equal to the server's list. */
export const useDoubleDayReminders = () => {
  const { push } = usePlatform();
  const { httpClient, userId } = useSession();
  useQuery({
    queryKey: queryKeys.reminders,
    queryFn: async ({ signal }) => {
      const reminders = await fetchReminders(httpClient);
      // signal is aborted once a newer fetch has started, so reminders may be out of date.
      if (!signal.aborted) {
        await push.scheduleReminders(userId, reminders);
      }
      return reminders;
    },
    // An invalidation restarts a request in flight only if the query has data.
    initialData: [],
    staleTime: 0,
  });
};
