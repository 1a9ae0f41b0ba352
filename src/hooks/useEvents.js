import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { CURSOR_PAGINATION, getPageItems } from '../api/pagination';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import { fetchEvents } from '../services/events';
import { countDaysUntil } from '../utils/merchantDates';
import { useCoordinatesLoader } from './useCoordinates';
import { useProfile } from './useProfile';

export const EVENT_RADIUS_KM = 50;

/** Saved data can hold events that have since ended. */
const removePastEvents = events =>
  events.filter(event => countDaysUntil(event) >= 0);

const selectEvents = page => removePastEvents(page.items);

const selectPagedEvents = data => removePastEvents(getPageItems(data));

/** The first page of followed merchants' events, soonest first. It needs no coordinates. */
export const useFollowedEvents = () => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.events.upcoming,
    queryFn: () => fetchEvents(httpClient, { followed: true }),
    select: selectEvents,
  });
};

/** With an origin, "all merchants" means those that are followed or within EVENT_RADIUS_KM. */
export const useEvents = ({ isFollowedOnly }) => {
  const { httpClient } = useSession();
  const { loadLastCoordinates } = useCoordinatesLoader();
  const profileQuery = useProfile();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: queryKeys.events.list({ isFollowedOnly }),
    queryFn: async ({ pageParam }) => {
      const coordinates = await loadLastCoordinates();
      // A change of postal code refetches before this hook renders with the new profile.
      const postalCode = queryClient.getQueryData(
        queryKeys.profile,
      )?.postalCode;
      return fetchEvents(httpClient, {
        ...coordinates,
        radiusKm: coordinates || postalCode ? EVENT_RADIUS_KM : undefined,
        followed: isFollowedOnly,
        cursor: pageParam,
      });
    },
    select: selectPagedEvents,
    enabled: !profileQuery.isPending,
    ...CURSOR_PAGINATION,
  });
};
