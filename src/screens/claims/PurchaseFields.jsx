import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ButtonField,
  PickerField,
  Text,
  TextField,
} from '../../components/common';
import { formatMoney } from '../../utils/numbers';
import { parseAmount } from '../../utils/parseAmount';
import { MerchantSearchSheet } from './MerchantSearchSheet';

export const UNLINKED_CARD = 'unlinked';
const MAX_AMOUNT_CENTS = 100000000;
const EXAMPLE_AMOUNT_CENTS = 2450;

export const MerchantField = ({ control }) => {
  const { t } = useTranslation('claims');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'merchant',
    rules: { required: t('form.merchantRequired') },
  });

  const selectMerchant = merchant => {
    field.onChange(merchant);
    setIsSearchOpen(false);
  };

  return (
    <>
      <ButtonField
        label={t('form.merchant')}
        placeholder={t('form.merchantPlaceholder')}
        value={field.value?.name}
        error={fieldState.error?.message}
        onPress={() => setIsSearchOpen(true)}
      />
      <MerchantSearchSheet
        isVisible={isSearchOpen}
        onSelect={selectMerchant}
        onClose={() => setIsSearchOpen(false)}
      />
    </>
  );
};

export const AmountField = ({ control, style }) => {
  const { t } = useTranslation('claims');

  const validateAmount = text => {
    const cents = parseAmount(text);
    if (!cents) {
      return t('form.amountInvalid', {
        example: formatMoney(EXAMPLE_AMOUNT_CENTS),
      });
    }
    return (
      cents <= MAX_AMOUNT_CENTS ||
      t('form.amountTooLarge', { maximum: formatMoney(MAX_AMOUNT_CENTS) })
    );
  };
  const { field, fieldState } = useController({
    control,
    name: 'amount',
    rules: { validate: validateAmount },
  });

  return (
    <TextField
      label={t('form.amount')}
      leading={
        <Text variant="input" color="onSurfaceVariant">
          {t('form.currencySymbol')}
        </Text>
      }
      inputMode="decimal"
      enterKeyHint="done"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      style={style}
    />
  );
};

export const CardField = ({ control, cards }) => {
  const { t } = useTranslation('claims');
  const { field, fieldState } = useController({
    control,
    name: 'cardId',
    rules: { required: t('form.cardRequired') },
  });
  const cardOptions = cards.map(({ id, brand, last4, status }) => ({
    value: id,
    label: t(`form.cardOption.${status}`, {
      card: t('form.cardName', { context: brand, brand, last4 }),
    }),
  }));

  return (
    <PickerField
      label={t('form.card')}
      placeholder={t('form.cardPlaceholder')}
      options={[
        ...cardOptions,
        { value: UNLINKED_CARD, label: t('form.unlinkedCard') },
      ]}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};
