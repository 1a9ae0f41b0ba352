import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MultiplierBadge, Text } from '../../components/common';
import { createThemedStyles } from '../../theme';
import { formatMoney, formatRate } from '../../utils/numbers';

const TodayExample = ({ merchant }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const { example, effectiveRateBps, isRateCapped } = merchant;
  return (
    <View style={styles.today}>
      <MultiplierBadge isToday />
      <Text variant="caption" color="onMultiplierContainer" style={styles.text}>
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
  return (
    <Card isPadded={false}>
      <View accessible style={styles.usual}>
        <Text variant="display" color="textLink">
          {formatRate(merchant.rateBps)}
        </Text>
        <View style={styles.text}>
          <Text variant="bodyStrong">
            {t('detail.example', {
              purchase: formatMoney(example.purchaseCents),
              donation: formatMoney(example.usualDonationCents),
            })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {charityName
              ? t('detail.usualRateFor', { charity: charityName })
              : t('detail.usualRate')}
          </Text>
        </View>
      </View>
      {merchant.isDoubleToday && <TodayExample merchant={merchant} />}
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: spacing.xxxs },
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
