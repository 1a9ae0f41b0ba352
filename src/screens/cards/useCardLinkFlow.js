import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCards,
  useCreateCardSetup,
  useLinkCard,
  useRemoveCard,
} from '../../hooks/useCards';
import { usePushPrompt } from '../../hooks/usePushPrompt';
import { showErrorToast, showSuccessToast } from '../../utils/toast';

/** The payment method is still attached after these errors; a refusal detaches it. */
const isRetryableError = error =>
  error.isConnectionError || error.status >= 500;

/** `step.name` is one of: consent, entry, formError, linkError, firstCard. */
export const useCardLinkFlow = ({ replacedCardId, onLinked }) => {
  const { t } = useTranslation('cards');
  const { data: cards } = useCards();
  const setupMutation = useCreateCardSetup();
  const linkMutation = useLinkCard();
  const removeMutation = useRemoveCard();
  const offerPushPrompt = usePushPrompt();
  const [step, setStep] = useState({ name: 'consent' });
  const replacedCard = cards?.find(
    card => card.id === replacedCardId && card.status === 'expired',
  );

  const showFormError = () => setStep({ name: 'formError' });

  const openForm = refusalMessage =>
    setupMutation.mutate(
      { hasConsent: true },
      {
        onSuccess: () => setStep({ name: 'entry', refusalMessage }),
        onError: showFormError,
      },
    );

  const finishFlow = card => {
    onLinked(card);
    offerPushPrompt();
  };

  const handleLinkSuccess = card => {
    // The same card number renews the expired row, which then must not be removed.
    if (replacedCard && replacedCard.id !== card.id) {
      // The callbacks of mutate would not run, because this screen unmounts first.
      removeMutation
        .mutateAsync(replacedCard.id)
        .catch(() => showErrorToast(t('remove.replacedCardError')));
    }
    if (cards?.length === 0) {
      setStep({ name: 'firstCard', card });
    } else {
      showSuccessToast(t('linked.title'));
      finishFlow(card);
    }
  };

  const handleLinkError = error => {
    if (isRetryableError(error)) {
      setStep({ name: 'linkError', errorMessage: error.message });
    } else {
      openForm(error.message);
    }
  };

  const linkPaymentMethod = paymentMethodId =>
    linkMutation.mutate(paymentMethodId, {
      onSuccess: handleLinkSuccess,
      onError: handleLinkError,
    });

  return {
    step,
    cards,
    replacedCard,
    formPath: setupMutation.data?.formPath,
    setupErrorMessage: setupMutation.error?.message,
    isPending: setupMutation.isPending || linkMutation.isPending,
    openForm,
    showFormError,
    linkPaymentMethod,
    retryLink: () => linkPaymentMethod(linkMutation.variables),
    finishFlow,
  };
};
