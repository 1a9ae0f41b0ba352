import { useTranslation } from 'react-i18next';
import { PromptCard } from '../common';
import { useWriteGuard } from '../../hooks/useOffline';
import { useResendVerification } from '../../hooks/useProfile';
import { showErrorToast, showSuccessToast } from '../../utils/toast';

export const VerificationPrompt = ({ email }) => {
  const { t } = useTranslation('account');
  const resendMutation = useResendVerification();
  const { guardWrite } = useWriteGuard();

  const resendEmail = () =>
    resendMutation.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('verification.sent', { email })),
      onError: error => showErrorToast(error.message),
    });

  return (
    <PromptCard
      icon="email-check-outline"
      tone="info"
      title={t('verification.title')}
      message={t('verification.message')}
      action={{
        label: t('verification.resend'),
        disabled: resendMutation.isPending,
        onPress: guardWrite(resendEmail),
      }}
    />
  );
};
