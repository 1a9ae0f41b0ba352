import { useCoordinates } from './useCoordinates';
import { useProfile } from './useProfile';

/** The search origin is `coordinates`. Without them, the server uses the saved `postalCode`. */
export const useOrigin = () => {
  const { data: coordinates, isPending, isFetching } = useCoordinates();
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
