import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { CURSOR_PAGINATION, getPageItems } from '../api/pagination';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import {
  fetchDonation,
  fetchDonations,
  fetchDonationSummary,
} from '../services/donations';

const RECENT_DONATION_COUNT = 3;

/** `data` holds the donations of every loaded page. */
export const useDonations = filter => {
  const { httpClient } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.donations.list(filter),
    queryFn: ({ pageParam }) =>
      fetchDonations(httpClient, { ...filter, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: getPageItems,
  });
};

export const useRecentDonations = () => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.donations.recent,
    queryFn: async () => {
      const page = await fetchDonations(httpClient, {
        limit: RECENT_DONATION_COUNT,
      });
      return page.items;
    },
  });
};

export const useDonationSummary = (filter = {}) => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.donations.summary(filter),
    queryFn: () => fetchDonationSummary(httpClient, filter),
  });
};

export const useDonation = donationId => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.donations.detail(donationId),
    queryFn: () => fetchDonation(httpClient, donationId),
    // The list row that opened this detail may be newer than the cached detail.
    staleTime: 0,
  });
};

/** Returns `{ data, dataUpdatedAt }` for `donationId` from the newest cached list that has it. */
export const useCachedDonation = donationId => {
  const queryCache = useQueryClient().getQueryCache();
  return [queryKeys.donations.recent, queryKeys.donations.list({})]
    .flatMap(queryKey => queryCache.findAll({ queryKey }))
    .map(({ state: { data = [], dataUpdatedAt } }) => {
      const donations = data.pages ? getPageItems(data) : data;
      return {
        data: donations.find(({ id }) => id === donationId),
        dataUpdatedAt,
      };
    })
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .find(({ data }) => data);
};
