import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api/queryKeys';
import { usePlatform } from '../context/PlatformContext';
import { showErrorToast } from '../utils/toast';

/**
 * `status` is read again whenever the app returns to the foreground.
 * `enablePush` shows the OS's prompt or, after a refusal, its settings.
 */
export const usePushPermission = () => {
  const { push } = usePlatform();
  const { t } = useTranslation('notifications');
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => push.getPermissionStatus(),
  });
  const { mutate } = useMutation({
    mutationFn: () =>
      status === 'denied' ? push.openSettings() : push.requestPermission(),
    onSuccess: () => {
      queryClient.invalidateQueries({
        queryKey: queryKeys.notificationPermission,
      });
      queryClient.invalidateQueries({ queryKey: queryKeys.reminders });
    },
    onError: () => showErrorToast(t('permission.error')),
  });
  return { status, enablePush: () => mutate() };
};
