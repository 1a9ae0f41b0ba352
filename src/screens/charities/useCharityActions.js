import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivateCharity, useRemoveCharity } from '../../hooks/useCharities';
import {
  showErrorToast,
  showInfoToast,
  showSuccessToast,
} from '../../utils/toast';

/** `activeCharity` is the requested charity while its request is pending, so the radio moves at once. */
export const useCharitySelection = charities => {
  const { t } = useTranslation('charities');
  const activateMutation = useActivateCharity();
  const activeCharity = charities.find(charity =>
    activateMutation.isPending
      ? charity.id === activateMutation.variables
      : charity.isActive,
  );

  const selectCharity = ({ id, name, active }) => {
    if (!active) {
      showInfoToast(t('closedMessage', { name }));
    } else if (id !== activeCharity?.id) {
      activateMutation.mutate(id, {
        onSuccess: () => showSuccessToast(t('activated', { name })),
        onError: error => showErrorToast(error.message),
      });
    }
  };

  return { activeCharity, selectCharity };
};

/** `sheetProps` are the props of the ConfirmationSheet that `requestRemoval` opens. */
export const useCharityRemoval = ({ charities, activeCharity }) => {
  const { t } = useTranslation('charities');
  const removeMutation = useRemoveCharity();
  // Kept after the sheet closes, so that its text does not change while it fades.
  const [charity, setCharity] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);

  const requestRemoval = requestedCharity => {
    if (requestedCharity === activeCharity) {
      showInfoToast(
        t(charities.length === 1 ? 'removal.isOnly' : 'removal.isActive'),
      );
      return;
    }
    removeMutation.reset();
    setCharity(requestedCharity);
    setIsVisible(true);
  };

  return {
    requestRemoval,
    sheetProps: {
      isVisible,
      title: t('removal.title'),
      message: t('removal.message', { name: charity?.name }),
      confirmLabel: t('removal.confirm'),
      cancelLabel: t('removal.cancel'),
      isLoading: removeMutation.isPending,
      error: removeMutation.error?.message,
      onConfirm: () =>
        removeMutation.mutate(charity.id, { onSuccess: closeSheet }),
      onClose: closeSheet,
    },
  };
};
