import { useTranslation } from 'react-i18next';
import { Card, ConfirmationSheet } from '../../components/common';
import { useRemoveCard } from '../../hooks/useCards';
import { showSuccessToast } from '../../utils/toast';
import { PaymentCardPreview } from './PaymentCardPreview';

export const RemoveCardSheet = ({ card, isVisible, onClose }) => {
  const { t } = useTranslation('cards');
  const removeMutation = useRemoveCard();

  const closeSheet = () => {
    removeMutation.reset();
    onClose();
  };
  const confirmRemoval = () =>
    removeMutation.mutate(card.id, {
      onSuccess: () => {
        onClose();
        showSuccessToast(t('remove.success'));
      },
    });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="credit-card-off-outline"
      title={t('remove.title')}
      message={t('remove.message')}
      confirmLabel={t('remove.confirm')}
      cancelLabel={t('remove.cancel')}
      isLoading={removeMutation.isPending}
      error={removeMutation.error?.message}
      onConfirm={confirmRemoval}
      onClose={closeSheet}
    >
      <Card isPadded={false}>
        <PaymentCardPreview card={card} />
      </Card>
    </ConfirmationSheet>
  );
};
