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
import { updateProfile } from '../services/profile';

export const MAX_CHARITY_COUNT = 10;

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
    // Mutations in one scope run in order, so the last choice is the one that stays.
    scope: { id: 'charities' },
    mutationFn: variables => sendRequest(httpClient, variables),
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

const activateCharity = (httpClient, charityId) =>
  updateProfile(httpClient, { activeCharityId: charityId });

export const useActivateCharity = () => useCharityMutation(activateCharity);

/** The choice in onboarding. A supporter who goes back and chooses again replaces `previousCharityId`. */
export const useChooseFirstCharity = () =>
  useCharityMutation(async (httpClient, { charityId, previousCharityId }) => {
    await addCharity(httpClient, charityId);
    await activateCharity(httpClient, charityId);
    if (previousCharityId && previousCharityId !== charityId) {
      await removeCharity(httpClient, previousCharityId);
    }
  });
