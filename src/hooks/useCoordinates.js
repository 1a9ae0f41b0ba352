import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { invalidateMerchantsAndEvents } from './merchantCache';

const POSITION_STALE_TIME_MS = 120000;
// About 100 m: precise enough for the distances shown, and coarse enough to ignore GPS jitter.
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
        invalidateMerchantsAndEvents(client);
      }
      return current;
    },
    staleTime: POSITION_STALE_TIME_MS,
  };
};

/** `data` is the device's `{ lat, lng }`, or null. */
export const useCoordinates = () => useQuery(useCoordinatesOptions());

/**
 * Gives query functions the coordinates. A page after the first must use `loadLastCoordinates`,
 * because its cursor is a distance from the position that the first page used.
 */
export const useCoordinatesLoader = () => {
  const queryClient = useQueryClient();
  const options = useCoordinatesOptions();
  return {
    loadCurrentCoordinates: () => queryClient.fetchQuery(options),
    loadLastCoordinates: () => queryClient.ensureQueryData(options),
  };
};
