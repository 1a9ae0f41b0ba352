import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/common';
import { useRemoveCard } from '../../hooks/useCards';
import { showSuccessToast } from '../../utils/toast';

export const RemoveCardSheet = ({ card, isVisible, onClose }) => {
  const { t } = useTranslation('cards');
  const removeCard = useRemoveCard();
  const cardName = t('common:cardLabel', {
    brand: card.brand,
    last4: card.last4,
  });

  const closeSheet = () => {
    removeCard.reset();
    onClose();
  };
  const confirmRemoval = () =>
    removeCard.mutate(card.id, {
      onSuccess: () => {
        onClose();
        showSuccessToast(t('remove.success'));
      },
    });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="credit-card-off-outline"
      title={t('remove.title', { cardName })}
      message={t('remove.message')}
      confirmLabel={t('remove.confirm')}
      cancelLabel={t('remove.cancel')}
      isLoading={removeCard.isPending}
      error={removeCard.error?.message}
      onConfirm={confirmRemoval}
      onClose={closeSheet}
    />
  );
};
