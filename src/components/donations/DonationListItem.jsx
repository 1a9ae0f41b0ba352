import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsCompactWidth } from '../../theme';
import { formatDate, formatMonthDay } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import {
  CategoryIcon,
  ListItem,
  MultiplierBadge,
  StatusChip,
  Text,
} from '../common';

const buildRowLabel = (t, donation) =>
  [
    t('row.label', {
      merchant: donation.merchantName,
      amount: formatMoney(donation.netDonationCents),
      charity: donation.charityName,
      status: t(`common:status.${donation.status}`),
      purchase: formatMoney(donation.purchaseCents),
      date: formatDate(donation.localDate),
    }),
    donation.multiplier > 1 && t('row.doubledLabel'),
    donation.refundedCents > 0 &&
      t('row.refundLabel', { amount: formatMoney(donation.refundedCents) }),
  ]
    .filter(Boolean)
    .join('. ');

const DonationAmount = ({ donation, style }) => (
  <View style={style}>
    <View style={styles.amounts}>
      {donation.netDonationCents !== donation.donationCents && (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          style={styles.originalAmount}
        >
          {formatMoney(donation.donationCents)}
        </Text>
      )}
      <Text variant="heading">{formatMoney(donation.netDonationCents)}</Text>
    </View>
    <StatusChip status={donation.status} />
  </View>
);

/** `isCompact` omits the charity. `onPress` receives `donation`. */
export const DonationListItem = memo(
  ({ donation, isCompact = false, onPress }) => {
    const { t } = useTranslation('donations');
    const isStacked = useIsCompactWidth();

    return (
      <ListItem
        aria-label={buildRowLabel(t, donation)}
        leading={<CategoryIcon category={donation.merchantCategory} />}
        title={donation.merchantName}
        titleAccessory={donation.multiplier > 1 && <MultiplierBadge />}
        subtitle={t('row.subtitle', {
          date: formatMonthDay(donation.localDate),
          purchase: formatMoney(donation.purchaseCents),
        })}
        trailing={
          !isStacked && (
            <DonationAmount donation={donation} style={styles.trailing} />
          )
        }
        onPress={() => onPress(donation)}
        style={!isCompact && styles.threeLineRow}
      >
        {!isCompact && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {donation.charityName}
          </Text>
        )}
        {isStacked && (
          <DonationAmount donation={donation} style={styles.stacked} />
        )}
      </ListItem>
    );
  },
);

const styles = StyleSheet.create({
  threeLineRow: { paddingVertical: spacing.xs },
  trailing: { alignItems: 'flex-end', gap: spacing.xxs },
  stacked: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    marginTop: spacing.xxxs,
  },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xxs,
  },
  originalAmount: { textDecorationLine: 'line-through' },
});
