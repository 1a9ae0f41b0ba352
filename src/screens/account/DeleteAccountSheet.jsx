import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ConfirmationSheet,
  Icon,
  Text,
  TextField,
} from '../../components/common';
import { useCards } from '../../hooks/useCards';
import { useDonationSummary } from '../../hooks/useDonations';
import { useWriteGuard } from '../../hooks/useOffline';
import { useDeleteAccount } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/numbers';

const CONFIRMATION_WORD = 'DELETE';

const Consequence = ({ icon, text }) => (
  <View style={styles.consequence}>
    <Icon name={icon} color="onSurfaceVariant" />
    <Text style={styles.consequenceText}>{text}</Text>
  </View>
);

const ConsequenceList = () => {
  const { t } = useTranslation('account');
  const { data: cards } = useCards();
  const { data: summary } = useDonationSummary();
  return (
    <View style={styles.list}>
      {cards?.length > 0 && (
        <Consequence
          icon="credit-card-off-outline"
          text={t('deletion.cards', { count: cards.length })}
        />
      )}
      <Consequence icon="heart-off-outline" text={t('deletion.preferences')} />
      {summary?.totalCents > 0 && (
        <Consequence
          icon="hand-heart"
          text={t('deletion.donations', {
            amount: formatMoney(summary.totalCents),
          })}
        />
      )}
    </View>
  );
};

export const DeleteAccountSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation('account');
  const deleteMutation = useDeleteAccount();
  const { isWriteDisabled, disabledMessage } = useWriteGuard();
  const [confirmationText, setConfirmationText] = useState('');

  const closeSheet = () => {
    setConfirmationText('');
    deleteMutation.reset();
    onClose();
  };

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      cancelLabel={t('deletion.cancel')}
      isConfirmDisabled={
        confirmationText.trim() !== CONFIRMATION_WORD || isWriteDisabled
      }
      isLoading={deleteMutation.isPending}
      error={isWriteDisabled ? disabledMessage : deleteMutation.error?.message}
      onConfirm={() => deleteMutation.mutate()}
      onClose={closeSheet}
    >
      <ConsequenceList />
      <TextField
        label={t('deletion.prompt', { word: CONFIRMATION_WORD })}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmationSheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginBottom: spacing.sm },
  consequence: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  consequenceText: { flex: 1 },
});
