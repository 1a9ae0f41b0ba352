import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common';
import { describeMerchant } from '../../components/merchants/descriptions';
import { MerchantSummary } from '../../components/merchants/MerchantSummary';
import { spacing } from '../../theme';

export const MerchantListItem = memo(({ merchant, onOpen }) => {
  const { t } = useTranslation('merchants');
  return (
    <Card
      aria-label={describeMerchant(t, merchant)}
      onPress={() => onOpen(merchant)}
      style={styles.card}
    >
      <MerchantSummary merchant={merchant} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, padding: 14 },
});
