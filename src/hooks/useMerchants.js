import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { CURSOR_PAGINATION, getPageItems } from '../api/pagination';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import {
  fetchMapMerchants,
  fetchMerchant,
  fetchMerchants,
  searchMerchants,
} from '../services/merchants';
import { expireDoubleDay } from '../utils/merchantDates';
import { findCachedMerchant } from './merchantCache';
import { useCoordinatesLoader } from './useCoordinates';

export const DEFAULT_MERCHANT_FILTERS = { radiusKm: 10, followed: false };

const selectSearchResult = data => ({
  merchants: getPageItems(data).map(expireDoubleDay),
  totalCount: data.pages[0].totalCount,
  origin: data.pages[0].origin,
});

const selectMerchants = page => page.items.map(expireDoubleDay);

/** `filters` is `{ radiusKm, category, followed, query }`; `data` is `{ merchants, totalCount, origin }`. */
export const useMerchants = (filters, { enabled }) => {
  const { httpClient } = useSession();
  const { loadCurrentCoordinates, loadLastCoordinates } =
    useCoordinatesLoader();
  return useInfiniteQuery({
    queryKey: queryKeys.merchants.list(filters),
    queryFn: async ({ pageParam: cursor }) => {
      const coordinates = await (cursor
        ? loadLastCoordinates()
        : loadCurrentCoordinates());
      return fetchMerchants(httpClient, { ...filters, ...coordinates, cursor });
    },
    select: selectSearchResult,
    placeholderData: keepPreviousData,
    enabled,
    ...CURSOR_PAGINATION,
  });
};

/** `data` is every merchant that matches `filters`. */
export const useMapMerchants = (filters, { enabled }) => {
  const { httpClient } = useSession();
  const { loadCurrentCoordinates } = useCoordinatesLoader();
  return useQuery({
    queryKey: queryKeys.merchants.map(filters),
    queryFn: async () => {
      const coordinates = await loadCurrentCoordinates();
      return fetchMapMerchants(httpClient, { ...filters, ...coordinates });
    },
    select: selectMerchants,
    enabled,
  });
};

/** Until `detailQuery` has data, `merchant` is the list row, if one is cached. */
export const useMerchant = merchantId => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  const { loadLastCoordinates } = useCoordinatesLoader();
  const detailQuery = useQuery({
    queryKey: queryKeys.merchants.detail(merchantId),
    queryFn: async () =>
      fetchMerchant(httpClient, merchantId, await loadLastCoordinates()),
    // A donation may have changed the contribution since the last visit.
    staleTime: 0,
  });
  const merchant =
    detailQuery.data ?? findCachedMerchant(queryClient, merchantId);
  return { merchant: merchant && expireDoubleDay(merchant), detailQuery };
};

/** Searches by name at any distance, paused merchants included. */
export const useMerchantSearch = query => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.merchants.search(query),
    queryFn: () => searchMerchants(httpClient, query),
    placeholderData: keepPreviousData,
  });
};
