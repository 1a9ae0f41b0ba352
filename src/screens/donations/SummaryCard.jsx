import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, GradientView, MetricGroup, Text } from '../../components/common';
import { createThemedStyles } from '../../theme';
import { formatCount, formatMoney } from '../../utils/numbers';
import { buildChartBars } from './chartBars';
import { MonthlyBarChart } from './MonthlyBarChart';

const RINGS_CENTER = { top: -70, right: -30 };

const LegendEntry = ({ label, swatchStyle }) => {
  const styles = useStyles();
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="labelSmall" color="onGradient">
        {label}
      </Text>
    </View>
  );
};

export const SummaryCard = ({ summary, year }) => {
  const styles = useStyles();
  const { t } = useTranslation('donations');
  const bars = buildChartBars(summary, year, new Date());
  // The tooltip of a sole month would repeat the total above it.
  const initialMonth =
    summary.months.length > 1 ? summary.months[0].month : undefined;
  const statusTotals = {
    pending: summary.pendingCents,
    confirmed: summary.confirmedCents,
    paid_out: summary.paidOutCents,
  };

  return (
    <Card isPadded={false} testID="donation-summary">
      <GradientView
        gradient="chart"
        ringsCenter={RINGS_CENTER}
        style={styles.gradient}
      >
        <View style={styles.row}>
          <Text variant="captionStrong" color="onGradient">
            {year
              ? t('summary.donatedInYear', { year })
              : t('summary.donatedInAll')}
          </Text>
          <Text variant="caption" color="onGradient">
            {t('summary.donationCount', {
              count: summary.donationCount,
              formattedCount: formatCount(summary.donationCount),
            })}
          </Text>
        </View>
        <View style={styles.row}>
          <Text variant="headline" color="onGradient" testID="donation-total">
            {formatMoney(summary.totalCents)}
          </Text>
          {bars.some(bar => bar.isPreviousYear) && (
            <View aria-hidden style={styles.row}>
              <LegendEntry label={year} />
              <LegendEntry label={year - 1} swatchStyle={styles.mutedSwatch} />
            </View>
          )}
          {!year && <LegendEntry label={t('summary.lastTwelveMonths')} />}
        </View>
        <MonthlyBarChart bars={bars} initialMonth={initialMonth} />
      </GradientView>
      <MetricGroup
        metrics={Object.entries(statusTotals).map(([status, cents]) => ({
          label: t(`common:status.${status}`),
          value: formatMoney(cents),
        }))}
      />
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  gradient: { padding: spacing.lg, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  swatch: {
    width: 10,
    height: 10,
    borderRadius: 3,
    backgroundColor: colors.chartBar,
  },
  mutedSwatch: { backgroundColor: colors.gradientPlaceholder },
}));
