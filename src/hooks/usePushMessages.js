import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { showInfoToast, showSuccessToast } from '../utils/toast';
import { useOpenNotification } from './useOpenNotification';

// A reconnection delivers several notifications at once, and one refetch covers them all.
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
