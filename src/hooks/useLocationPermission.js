import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';

const requiresSettings = status => ['blocked', 'unavailable'].includes(status);

/** `requestPermission` resolves with the new status, and opens the settings when no prompt can show. */
export const useLocationPermission = () => {
  const { permissions } = usePlatform();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.locationPermission;

  const { data: status } = useQuery({
    queryKey,
    queryFn: async () => {
      const checkedStatus = await permissions.getLocationStatus();
      // Android's check reports a blocked permission as 'denied'.
      const isStillBlocked =
        checkedStatus === 'denied' &&
        queryClient.getQueryData(queryKey) === 'blocked';
      return isStillBlocked ? 'blocked' : checkedStatus;
    },
    staleTime: 0,
  });

  const requestPermission = async () => {
    const newStatus = await permissions.requestLocation();
    queryClient.setQueryData(queryKey, newStatus);
    queryClient.refetchQueries({ queryKey: queryKeys.deviceLocation });
    if (requiresSettings(status) && requiresSettings(newStatus)) {
      await permissions.openSettings();
    }
    return newStatus;
  };

  return { status, isBlocked: requiresSettings(status), requestPermission };
};
