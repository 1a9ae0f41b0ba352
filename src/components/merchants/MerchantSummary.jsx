import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatRate } from '../../utils/numbers';
import { CategoryIcon, MultiplierBadge, Text } from '../common';
import { appendDistance } from './descriptions';
import { RateRow } from './RateRow';

export const MerchantSummary = ({ merchant }) => {
  const { t } = useTranslation('merchants');
  const { category, distanceKm, isDoubleToday } = merchant;
  return (
    <RateRow
      leading={<CategoryIcon category={category} size={48} />}
      title={merchant.name}
      isFollowed={merchant.isFollowed}
      hasShortRate
      rate={
        <Text variant="title" color="textLink">
          {formatRate(merchant.effectiveRateBps)}
        </Text>
      }
      rateNote={
        isDoubleToday
          ? t('row.usually', { usualRate: formatRate(merchant.rateBps) })
          : t('row.donated')
      }
    >
      <View style={styles.details}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {appendDistance(t(`common:category.${category}`), distanceKm)}
        </Text>
        {isDoubleToday && <MultiplierBadge isToday />}
      </View>
    </RateRow>
  );
};

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxxs,
  },
  caption: { flexShrink: 1 },
});
