import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  Card,
  CategoryIcon,
  GradientView,
  StatusChip,
  Text,
} from '../../components/common';
import { createThemedStyles, useTheme } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { DonationCalculation } from './DonationCalculation';

const NOTCH_SIZE = 20;
const RINGS_CENTER = { top: 130, right: 36 };

const ReceiptHeader = ({ donation }) => {
  const styles = useStyles();
  const { t } = useTranslation('donations');
  return (
    <GradientView
      gradient="chart"
      ringsCenter={RINGS_CENTER}
      style={styles.header}
    >
      <View style={styles.merchant}>
        <CategoryIcon category={donation.merchantCategory} />
        <View style={styles.merchantText}>
          <Text variant="bodyStrong" color="onGradient">
            {donation.merchantName}
          </Text>
          <Text variant="caption" color="onGradient">
            {t('detail.dateTime', {
              date: formatDate(donation.localDate),
              time: formatTime(donation.occurredAt, donation.merchantTimeZone),
            })}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="display" color="onGradient">
          {formatMoney(donation.netDonationCents)}
        </Text>
        <StatusChip status={donation.status} />
      </View>
      <Text variant="bodyStrong" color="onGradient">
        {t('detail.forCharity', { charity: donation.charityName })}
      </Text>
    </GradientView>
  );
};

const DashedDivider = () => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.dashedDivider}>
      <View style={styles.notch} />
      <View style={styles.dashes}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
};

export const DonationReceipt = ({ donation }) => {
  const styles = useStyles();
  const { t } = useTranslation('donations');
  return (
    <Card isPadded={false}>
      <ReceiptHeader donation={donation} />
      <DonationCalculation donation={donation} />
      <DashedDivider />
      <View style={[styles.row, styles.footer]}>
        {donation.cardLast4 ? (
          <Text variant="caption" color="onSurfaceVariant">
            {t('common:cardLabel', {
              brand: donation.cardBrand,
              last4: donation.cardLast4,
            })}
          </Text>
        ) : null}
        <Text selectable variant="caption" color="onSurfaceVariant">
          {t('detail.reference', { reference: donation.reference })}
        </Text>
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { padding: spacing.lg },
  merchant: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  merchantText: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  dashedDivider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  dashes: { flex: 1 },
  footer: {
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingTop: spacing.xxs,
  },
}));
