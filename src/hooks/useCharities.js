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
  addCharity,
  fetchSupportedCharities,
  removeCharity,
  searchCharities,
} from '../services/charities';

export const useCharities = ({ select } = {}) => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.charities.supported,
    queryFn: () =>
      fetchSupportedCharities(httpClient, { year: new Date().getFullYear() }),
    select,
  });
};

const findActiveCharity = charities =>
  charities.find(charity => charity.isActive) ?? null;

/** `data` is the supported charity that receives new donations, or null. */
export const useActiveCharity = () =>
  useCharities({ select: findActiveCharity });

export const useCharitySearch = query => {
  const { httpClient } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.charities.search(query),
    queryFn: ({ pageParam }) =>
      searchCharities(httpClient, { query, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: getPageItems,
    placeholderData: keepPreviousData,
  });
};

const useCharityMutation = sendRequest => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: charityId => sendRequest(httpClient, charityId),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({
          queryKey: queryKeys.charities.supported,
        }),
        queryClient.invalidateQueries({ queryKey: queryKeys.profile }),
      ]),
  });
};

export const useAddCharity = () => useCharityMutation(addCharity);

export const useRemoveCharity = () => useCharityMutation(removeCharity);
