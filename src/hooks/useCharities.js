import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { CURSOR_PAGINATION, getPageItems } from '../api/pagination';
import { mutationKeys, queryKeys } from '../api/queryKeys';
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

/** `updateCharities` edits the cached list first, so it is correct even if the refetch fails. */
const useCharityMutation = ({ mutationKey, sendRequest, updateCharities }) => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.charities.supported;
  return useMutation({
    mutationKey,
    // Mutations in one scope run in order, so the last tap is the last write.
    scope: { id: 'charities' },
    mutationFn: variables => sendRequest(httpClient, variables),
    onSuccess: (result, variables) => {
      queryClient.setQueryData(
        queryKey,
        charities => charities && updateCharities(charities, variables, result),
      );
      queryClient.invalidateQueries({ queryKey });
      queryClient.invalidateQueries({ queryKey: queryKeys.profile });
    },
  });
};

const excludeCharity = (charities, charityId) =>
  charities.filter(charity => charity.id !== charityId);

const activateCharity = (httpClient, charityId) =>
  updateProfile(httpClient, { activeCharityId: charityId });

export const useAddCharity = () =>
  useCharityMutation({
    sendRequest: addCharity,
    updateCharities: (charities, charityId, addedCharity) => [
      ...excludeCharity(charities, charityId),
      addedCharity,
    ],
  });

export const useRemoveCharity = () =>
  useCharityMutation({
    sendRequest: removeCharity,
    updateCharities: excludeCharity,
  });

export const useActivateCharity = () =>
  useCharityMutation({
    sendRequest: activateCharity,
    updateCharities: (charities, charityId) =>
      charities.map(charity => ({
        ...charity,
        isActive: charity.id === charityId,
      })),
  });

/** Step 1 of onboarding. A supporter who goes back and chooses again replaces `previousCharityId`. */
export const useChooseFirstCharity = () =>
  useCharityMutation({
    mutationKey: mutationKeys.chooseFirstCharity,
    sendRequest: async (httpClient, { charityId, previousCharityId }) => {
      const charity = await addCharity(httpClient, charityId);
      await activateCharity(httpClient, charityId);
      if (previousCharityId && previousCharityId !== charityId) {
        await removeCharity(httpClient, previousCharityId);
      }
      return { ...charity, isActive: true };
    },
    updateCharities: (_charities, _variables, chosenCharity) => [chosenCharity],
  });
