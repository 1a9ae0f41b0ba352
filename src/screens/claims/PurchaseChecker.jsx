import { startOfToday } from 'date-fns/startOfToday';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Notice, OfflineFootnote } from '../../components/common';
import { useCheckPurchase } from '../../hooks/useClaims';
import { useIsOffline } from '../../hooks/useOffline';
import { spacing } from '../../theme';
import { formatIsoDate } from '../../utils/dates';
import { parseAmount } from '../../utils/parseAmount';
import { CheckResult } from './CheckResult';
import { UNLINKED_CARD } from './PurchaseFields';
import { PurchaseForm } from './PurchaseForm';

const buildPurchase = ({ merchant, date, amount, cardId }) => ({
  merchantId: merchant.id,
  purchaseDate: formatIsoDate(date),
  amountCents: parseAmount(amount),
  cardId: cardId === UNLINKED_CARD ? undefined : cardId,
});

export const PurchaseChecker = ({ cards, onResultLayout }) => {
  const { t } = useTranslation('claims');
  const isOffline = useIsOffline();
  const {
    data: check,
    variables: purchase,
    error,
    isPending,
    mutate,
    reset: clearResult,
  } = useCheckPurchase();
  const {
    control,
    handleSubmit,
    reset: resetForm,
    subscribe,
  } = useForm({
    defaultValues: {
      merchant: null,
      date: startOfToday(),
      amount: '',
      cardId: cards.length === 1 ? cards[0].id : null,
    },
  });

  // A result describes the submitted values, so any edit removes it.
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: () => clearResult() }),
    [subscribe, clearResult],
  );

  const submitPurchase = values => {
    Keyboard.dismiss();
    mutate(buildPurchase(values));
  };

  return (
    <>
      <PurchaseForm control={control} cards={cards}>
        {isOffline && <OfflineFootnote message={t('check.offline')} />}
        {error && <Notice tone="danger" message={error.message} />}
        <Button
          label={t('check.submit')}
          variant={check ? 'secondary' : 'primary'}
          disabled={isOffline}
          isLoading={isPending}
          onPress={handleSubmit(submitPurchase)}
          style={styles.submitButton}
        />
      </PurchaseForm>
      {check && (
        <View onLayout={onResultLayout} style={styles.result}>
          <CheckResult
            check={check}
            purchase={purchase}
            card={cards.find(({ id }) => id === purchase.cardId)}
          />
          <Button
            variant="text"
            label={t('check.restart')}
            onPress={() => resetForm()}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.xxs },
  result: { gap: spacing.xxs },
});
