import { useLinkTo } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { showInfoToast, showSuccessToast } from '../utils/toast';
import { useMarkNotificationRead } from './useNotifications';

// A reconnection delivers its backlog at once; one refetch serves all of it.
const REFRESH_DEBOUNCE_MS = 50;

const STALE_KEYS_BY_TYPE = {
  donation_recorded: [
    queryKeys.donations.all,
    queryKeys.charities.supported,
    queryKeys.merchants.all,
  ],
  donation_confirmed: [queryKeys.donations.all],
  donation_paid_out: [queryKeys.donations.all],
  double_day: [queryKeys.events.all, queryKeys.merchants.all],
  offer: [queryKeys.merchants.all],
  card_expired: [queryKeys.cards],
  charity_closed: [queryKeys.charities.all],
  claim_answered: [queryKeys.claims],
};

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

/** Refreshes the data that a notification changed, shows its banner, and handles taps. */
export const usePushMessages = () => {
  const { push } = usePlatform();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const [staleKeys] = useState(() => new Set());

  const invalidateStaleKeys = useDebouncedCallback(() => {
    staleKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    staleKeys.clear();
  }, REFRESH_DEBOUNCE_MS);

  useEffect(() => push.onPress(openNotification), [push, openNotification]);

  useEffect(
    () =>
      push.onMessage(({ notification, alert }) => {
        staleKeys.add(queryKeys.notifications.all);
        STALE_KEYS_BY_TYPE[notification.type]?.forEach(key =>
          staleKeys.add(key),
        );
        invalidateStaleKeys();
        if (alert) {
          const showToast =
            alert.channel === 'donations' ? showSuccessToast : showInfoToast;
          showToast(alert.title, {
            description: alert.body,
            onPress: () => openNotification(alert.target),
          });
        }
      }),
    [push, staleKeys, invalidateStaleKeys, openNotification],
  );
};
