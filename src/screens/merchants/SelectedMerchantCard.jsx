import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Divider, Text } from '../../components/common';
import { MerchantSummary } from '../../components/merchants/MerchantSummary';
import { createThemedStyles, useIsCompactHeight } from '../../theme';
import { formatMoney } from '../../utils/numbers';
import { MerchantListItem } from './MerchantListItem';

export const SelectedMerchantCard = ({ merchant, onOpen }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const { purchaseCents, todayDonationCents } = merchant.example;
  const isCompact = useIsCompactHeight();

  // The full card would cover most of a short map.
  if (isCompact) {
    return <MerchantListItem merchant={merchant} onOpen={onOpen} />;
  }
  return (
    <Card style={styles.card}>
      <MerchantSummary merchant={merchant} />
      <Divider />
      <View style={styles.footer}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.example}>
          <Trans
            t={t}
            i18nKey={
              merchant.isDoubleToday
                ? 'mapCard.todayExample'
                : 'mapCard.example'
            }
            values={{
              purchase: formatMoney(purchaseCents),
              donation: formatMoney(todayDonationCents),
            }}
            components={{ strong: <Text variant="captionStrong" /> }}
          />
        </Text>
        <Button
          label={t('mapCard.details')}
          isCompact
          onPress={() => onOpen(merchant)}
        />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  card: { gap: 10, padding: 14, paddingBottom: 10, ...shadows.overlay },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  example: { flex: 1 },
}));
