import { useDonations, useRecentDonations } from '../hooks/useDonations';
import { useEvents } from '../hooks/useEvents';
import { DEFAULT_MERCHANT_FILTERS, useMerchants } from '../hooks/useMerchants';
import { useOrigin } from '../hooks/useOrigin';
import { usePreferences } from '../hooks/usePreferences';

const InitialQueries = () => {
  const { canSearch } = useOrigin();
  useMerchants(DEFAULT_MERCHANT_FILTERS, { enabled: canSearch });
  useEvents({ isFollowedOnly: false });
  useDonations({ year: new Date().getFullYear() });
  usePreferences();
  return null;
};

/**
 * Keeps the initial queries of Merchants, Events, Donations and Notification Settings active, so
 * those screens open offline without an earlier visit. They start after Home's own requests.
 */
export const OfflinePrefetch = () =>
  useRecentDonations().isFetchedAfterMount ? <InitialQueries /> : null;
