import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatRate } from '../../utils/numbers';
import { CategoryIcon, MultiplierBadge, Text } from '../common';
import { appendDistance } from './descriptions';
import { MerchantName } from './MerchantName';

export const MerchantSummary = ({ merchant }) => {
  const { t } = useTranslation('merchants');
  const { category, distanceKm, isDoubleToday } = merchant;
  return (
    <View style={styles.row}>
      <CategoryIcon category={category} size={48} />
      <View style={styles.body}>
        <MerchantName name={merchant.name} isFollowed={merchant.isFollowed} />
        <View style={styles.details}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            style={styles.caption}
          >
            {appendDistance(t(`common:category.${category}`), distanceKm)}
          </Text>
          {isDoubleToday && <MultiplierBadge isToday />}
        </View>
      </View>
      <View style={styles.rate}>
        <Text variant="title" color="textLink" maxFontSizeMultiplier={1.3}>
          {formatRate(merchant.effectiveRateBps)}
        </Text>
        <Text
          variant="labelSmall"
          color="onSurfaceVariant"
          align="right"
          maxFontSizeMultiplier={1.5}
        >
          {isDoubleToday
            ? t('row.usually', { usualRate: formatRate(merchant.rateBps) })
            : t('row.donated')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: spacing.xxxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxxs,
  },
  caption: { flexShrink: 1 },
  rate: { alignItems: 'flex-end', maxWidth: '35%' },
});
