import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeartIllustration } from '../../assets/illustrations';
import { GradientCard, Text } from '../../components/common';
import { spacing } from '../../theme';
import { formatMonthYear } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

export const RaisedTotalCard = ({ charity }) => {
  const { t } = useTranslation('charities');
  return (
    <GradientCard ringsCenter={{ bottom: 44, right: 52 }} style={styles.card}>
      <View style={styles.names}>
        <Text variant="captionStrong" color="onGradient">
          {t(charity.active ? 'newDonationsGoTo' : 'closedCharity')}
        </Text>
        <Text variant="title" color="onGradient" numberOfLines={2}>
          {charity.name}
        </Text>
      </View>
      <View style={styles.totalRow}>
        <View style={styles.total}>
          <Text variant="headline" color="onGradient">
            {formatMoney(charity.raisedCents)}
          </Text>
          <Text variant="caption" color="onGradient">
            {charity.raisedSince
              ? t('raisedSince', {
                  month: formatMonthYear(charity.raisedSince),
                })
              : t('raisedSoFar')}
          </Text>
        </View>
        <HeartIllustration size={56} />
      </View>
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  names: { gap: spacing.xxxs, paddingRight: spacing.xxxl },
  totalRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxl,
    paddingRight: spacing.sm,
  },
  total: { flex: 1 },
});
