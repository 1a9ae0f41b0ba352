import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationRead } from './useNotifications';

/** Returns the function that opens a notification's screen and marks it as read. */
export const useOpenNotification = () => {
  const linkTo = useLinkTo();
  const { mutate: markRead } = useMarkNotificationRead();
  return useCallback(
    ({ path, notificationId }) => {
      linkTo(path);
      // A scheduled double day has no inbox entry yet.
      if (notificationId) {
        markRead(notificationId);
      }
    },
    [linkTo, markRead],
  );
};
