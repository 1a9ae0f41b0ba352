import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { CURSOR_PAGINATION, getPageItems } from '../api/pagination';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import {
  checkPurchase,
  fetchCardHistory,
  fetchClaims,
  fileClaim,
  searchMerchants,
} from '../services/claims';

/** Searches by name at any distance, paused merchants included. */
export const useMerchantSearch = query => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.merchants.search(query),
    queryFn: () => searchMerchants(httpClient, query),
    placeholderData: keepPreviousData,
  });
};

/** Every card that the supporter has linked, removed ones included. */
export const useCardHistory = () => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.cardHistory,
    queryFn: () => fetchCardHistory(httpClient),
  });
};

export const useCheckPurchase = () => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: purchase => checkPurchase(httpClient, purchase),
    onSuccess: check => {
      // The supporter may have missed the donation only because the cached history is stale.
      if (check.donations.length > 0) {
        queryClient.invalidateQueries({ queryKey: queryKeys.donations.all });
      }
    },
  });
};

export const useClaims = () => {
  const { httpClient } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.claims,
    queryFn: ({ pageParam }) => fetchClaims(httpClient, { cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: getPageItems,
  });
};

export const useFileClaim = () => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: claim => fileClaim(httpClient, claim),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.claims }),
  });
};
