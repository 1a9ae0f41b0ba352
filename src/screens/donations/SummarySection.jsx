import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  GradientView,
  RetryNotice,
  Skeleton,
  SkeletonBlock,
} from '../../components/common';
import { spacing } from '../../theme';
import { SummaryCard } from './SummaryCard';

const PLACEHOLDER_BAR_HEIGHTS = [
  24, 20, 30, 40, 34, 46, 54, 44, 52, 48, 60, 36,
];

const SummarySkeleton = () => (
  <Skeleton>
    <Card isPadded={false}>
      <GradientView gradient="chart" ringsCenter={null} style={styles.gradient}>
        <SkeletonBlock isOnGradient width={110} />
        <SkeletonBlock isOnGradient width={130} height={28} radius={8} />
        <View style={styles.bars}>
          {PLACEHOLDER_BAR_HEIGHTS.map(height => (
            <SkeletonBlock
              key={height}
              isOnGradient
              width={16}
              height={height}
              radius={6}
            />
          ))}
        </View>
      </GradientView>
      <View style={styles.metrics}>
        <SkeletonBlock width={64} height={16} />
        <SkeletonBlock width={64} height={16} />
        <SkeletonBlock width={64} height={16} />
      </View>
    </Card>
  </Skeleton>
);

export const SummarySection = ({ query, year }) => {
  const { t } = useTranslation('donations');

  if (query.isPending) {
    return <SummarySkeleton />;
  }
  if (query.isLoadingError) {
    return (
      <RetryNotice
        tone="danger"
        message={t('summary.error')}
        onRetry={query.refetch}
      />
    );
  }
  return query.data.years.length > 0 ? (
    <SummaryCard summary={query.data} year={year} />
  ) : null;
};

const styles = StyleSheet.create({
  gradient: { gap: spacing.sm, padding: spacing.lg },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  metrics: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: spacing.xxl,
  },
});
