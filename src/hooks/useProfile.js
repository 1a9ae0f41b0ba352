import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import {
  deleteAccount,
  fetchProfile,
  resendVerificationEmail,
  updateProfile,
} from '../services/profile';
import { showSuccessToast } from '../utils/toast';
import { invalidateMerchantsAndEvents } from './merchantCache';

export const useProfile = () => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => fetchProfile(httpClient),
  });
};

export const useUpdateProfile = () => {
  const { httpClient } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => updateProfile(httpClient, changes),
    onSuccess: async (profile, changes) => {
      // A refresh that started before the update would overwrite its result.
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, profile);
      if ('postalCode' in changes) {
        invalidateMerchantsAndEvents(queryClient);
      }
    },
  });
};

export const useDeleteAccount = () => {
  const { httpClient, clearSession } = useSession();
  const { t } = useTranslation('account');
  return useMutation({
    mutationFn: () => deleteAccount(httpClient),
    onSuccess: () => {
      showSuccessToast(t('deletion.success'));
      clearSession();
    },
  });
};

export const useResendVerification = () => {
  const { httpClient } = useSession();
  return useMutation({ mutationFn: () => resendVerificationEmail(httpClient) });
};
