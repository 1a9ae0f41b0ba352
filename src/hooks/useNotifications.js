import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { CURSOR_PAGINATION, getPageItems } from '../api/pagination';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import {
  fetchNotifications,
  fetchUnreadCount,
  markNotificationRead,
  markNotificationsRead,
} from '../services/notifications';
import { isKnownNotification } from '../utils/notificationContent';

const PAGE_SIZE = 20;

const selectNotifications = data =>
  getPageItems(data).filter(isKnownNotification);

/** `data` is the array of loaded notifications, newest first. */
export const useNotifications = () => {
  const { httpClient } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.notifications.list,
    queryFn: ({ pageParam }) =>
      fetchNotifications(httpClient, { cursor: pageParam, limit: PAGE_SIZE }),
    select: selectNotifications,
    ...CURSOR_PAGINATION,
  });
};

export const useUnreadNotificationCount = () => {
  const { httpClient } = useSession();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: queryKeys.notifications.unreadCount,
    queryFn: () => fetchUnreadCount(httpClient),
  });
  return unreadCount;
};

const useInboxMutation = sendRequest => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: notificationId => sendRequest(httpClient, notificationId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.notifications.all }),
  });
};

export const useMarkNotificationRead = () =>
  useInboxMutation(markNotificationRead);

/** Takes the id of the newest notification on screen, so that a later one stays unread. */
export const useMarkAllNotificationsRead = () =>
  useInboxMutation(markNotificationsRead);
