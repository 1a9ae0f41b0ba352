import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { CURSOR_PAGINATION, getPageItems } from '../api/pagination';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import { checkPurchase, fetchClaims, fileClaim } from '../services/claims';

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
