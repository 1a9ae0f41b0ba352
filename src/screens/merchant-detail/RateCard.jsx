import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MultiplierBadge, Text } from '../../components/common';
import { createThemedStyles, useHasLargeText } from '../../theme';
import { formatMoney, formatRate } from '../../utils/numbers';

const TodayExample = ({ merchant, textStyle }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const { example, effectiveRateBps, isRateCapped } = merchant;
  return (
    <View style={styles.today}>
      <MultiplierBadge isToday />
      <Text variant="caption" color="onMultiplierContainer" style={textStyle}>
        <Trans
          t={t}
          i18nKey={
            isRateCapped ? 'detail.cappedTodayExample' : 'detail.todayExample'
          }
          values={{
            purchase: formatMoney(example.purchaseCents),
            donation: formatMoney(example.todayDonationCents),
            rate: formatRate(effectiveRateBps),
          }}
          components={{
            strong: (
              <Text variant="captionStrong" color="onMultiplierContainer" />
            ),
          }}
        />
      </Text>
    </View>
  );
};

export const RateCard = ({ merchant, charityName }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const { example } = merchant;
  const textStyle = useHasLargeText() ? styles.stackedText : styles.text;
  return (
    <Card isPadded={false}>
      <View accessible style={styles.usual}>
        <Text variant="display" color="textLink">
          {formatRate(merchant.rateBps)}
        </Text>
        <View style={textStyle}>
          <Text variant="bodyStrong">
            {t('detail.example', {
              purchase: formatMoney(example.purchaseCents),
              donation: formatMoney(example.usualDonationCents),
            })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {charityName
              ? t('detail.usualRateFor', { charity: charityName })
              : t('detail.usualRate')}
          </Text>
        </View>
      </View>
      {merchant.isDoubleToday && (
        <TodayExample merchant={merchant} textStyle={textStyle} />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  usual: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    padding: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxxs },
  stackedText: { width: '100%' },
  today: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.multiplierContainer,
  },
}));
