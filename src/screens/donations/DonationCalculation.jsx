import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, MultiplierBadge, Text } from '../../components/common';
import { spacing } from '../../theme';
import { formatMoney, formatRate } from '../../utils/numbers';

const CalculationLine = ({ label, value, children }) => (
  <View accessible style={styles.line}>
    <Text color="onSurfaceVariant" style={styles.label}>
      {label}
    </Text>
    {children ?? <Text variant="bodyStrong">{value}</Text>}
  </View>
);

const TotalLine = ({ donation }) => {
  const { t } = useTranslation('donations');
  return (
    <View accessible style={styles.line}>
      <View style={[styles.label, styles.totalLabel]}>
        <Text variant="bodyStrong">{t('calculation.donation')}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {donation.status === 'reversed'
            ? t('calculation.reversed')
            : t('calculation.formula', {
                amount: formatMoney(donation.netPurchaseCents),
                rate: formatRate(donation.effectiveRateBps),
              })}
        </Text>
      </View>
      <Text variant="title" color="textLink">
        {formatMoney(donation.netDonationCents)}
      </Text>
    </View>
  );
};

export const DonationCalculation = ({ donation }) => {
  const { t } = useTranslation('donations');
  const { rateBps, multiplier, effectiveRateBps } = donation;
  const isRateCapped = effectiveRateBps < rateBps * multiplier;
  const rate = formatRate(effectiveRateBps);

  return (
    <View style={styles.calculation}>
      <CalculationLine
        label={t('calculation.purchase')}
        value={formatMoney(donation.purchaseCents)}
      />
      <CalculationLine
        label={t('calculation.merchantRate')}
        value={formatRate(rateBps)}
      />
      {multiplier > 1 && (
        <>
          <CalculationLine label={t('calculation.doubleDay')}>
            <MultiplierBadge />
          </CalculationLine>
          <CalculationLine
            label={t(
              isRateCapped
                ? 'calculation.cappedRate'
                : 'calculation.appliedRate',
              { rate },
            )}
            value={rate}
          />
        </>
      )}
      {donation.netDonationCents !== donation.donationCents && (
        <CalculationLine
          label={t('calculation.originalDonation')}
          value={formatMoney(donation.donationCents)}
        />
      )}
      {donation.refundedCents > 0 && (
        <>
          <Divider style={styles.divider} />
          <CalculationLine
            label={t('calculation.refunded')}
            value={formatMoney(donation.refundedCents)}
          />
          <CalculationLine
            label={t('calculation.netPurchase')}
            value={formatMoney(donation.netPurchaseCents)}
          />
        </>
      )}
      <Divider style={styles.divider} />
      <TotalLine donation={donation} />
    </View>
  );
};

const styles = StyleSheet.create({
  calculation: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 34,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  totalLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  divider: { marginVertical: spacing.sm },
});
