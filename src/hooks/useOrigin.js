import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { useProfile } from './useProfile';

const POSITION_STALE_TIME_MS = 120000;
// About 100 m: enough for the distances shown, and GPS jitter reloads no list.
const COORDINATE_DECIMALS = 3;

const roundDegrees = degrees => Number(degrees.toFixed(COORDINATE_DECIMALS));

/** Resolves with null when permission is missing or the device gets no fix. */
const readCoordinates = async ({ location, permissions }) => {
  if ((await permissions.getLocationStatus()) !== 'granted') {
    return null;
  }
  return location.getCurrentPosition().then(
    ({ lat, lng }) => ({ lat: roundDegrees(lat), lng: roundDegrees(lng) }),
    () => null,
  );
};

/**
 * Coordinates stay in this one query, which is never persisted. The keys of the
 * lists leave them out, so a change of position invalidates those lists here.
 */
const useCoordinatesOptions = () => {
  const platform = usePlatform();
  return {
    queryKey: queryKeys.deviceLocation,
    queryFn: async ({ client, queryKey }) => {
      const previous = client.getQueryData(queryKey);
      const current = await readCoordinates(platform);
      const hasMoved =
        previous?.lat !== current?.lat || previous?.lng !== current?.lng;
      if (previous !== undefined && hasMoved) {
        client.setQueryData(queryKey, current);
        client.invalidateQueries({ queryKey: queryKeys.merchants.all });
        client.invalidateQueries({ queryKey: queryKeys.events.all });
      }
      return current;
    },
    staleTime: POSITION_STALE_TIME_MS,
  };
};

/**
 * For query functions; both resolve with `{ lat, lng }` or null. A later page
 * uses `loadLastCoordinates`, because its cursor is a distance from that position.
 */
export const useCoordinatesLoader = () => {
  const queryClient = useQueryClient();
  const options = useCoordinatesOptions();
  return {
    loadCurrentCoordinates: () => queryClient.fetchQuery(options),
    loadLastCoordinates: () => queryClient.ensureQueryData(options),
  };
};

/** The search origin is `coordinates`, else the saved `postalCode`, which the server applies. */
export const useOrigin = () => {
  const {
    data: coordinates,
    isPending,
    isFetching,
  } = useQuery(useCoordinatesOptions());
  const { data: profile, isLoadingError } = useProfile();
  const postalCode = profile?.postalCode;
  const hasOrigin = Boolean(coordinates || postalCode);
  return {
    coordinates,
    postalCode,
    // The server knows the postal code even when the profile failed to load.
    canSearch: hasOrigin || isLoadingError,
    isOriginMissing: !hasOrigin && !isPending && profile !== undefined,
    isLocating: isFetching,
  };
};
