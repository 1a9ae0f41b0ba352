import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/common';
import { createThemedStyles, durations, useTimingValue } from '../../theme';
import { formatMonthYear, formatNarrowMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

const BAR_WIDTH = 16;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 60;
const TOOLTIP_HEIGHT = 24;
const TOOLTIP_MAX_WIDTH = 160;
const MAX_LABEL_FONT_SCALE = 1.3;

const getBarHeight = (totalCents, maxCents) =>
  Math.max(
    MIN_BAR_HEIGHT,
    Math.round((MAX_BAR_HEIGHT * totalCents) / maxCents),
  );

/** The tooltips of the outer bars extend inward, so the card does not clip them. */
const getTooltipAlignment = (index, barCount) => {
  if (index === 0) {
    return 'flex-start';
  }
  return index === barCount - 1 ? 'flex-end' : 'center';
};

/** A tooltip is wider than its column, so it also clears the adjacent bars. */
const getTooltipBottom = (index, heights) =>
  Math.max(...heights.slice(Math.max(index - 1, 0), index + 2));

const Tooltip = ({ label, bottom, alignment }) => {
  const styles = useStyles();
  return (
    <View style={[styles.tooltipAnchor, { bottom, alignItems: alignment }]}>
      <View style={[styles.tooltipArea, { alignItems: alignment }]}>
        <View style={styles.tooltip}>
          <Text variant="labelSmallStrong" color="onGradientSurface">
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
};

const ChartColumn = ({ bar, height, isSelected, tooltipProps }) => {
  const styles = useStyles();
  const { t } = useTranslation('donations');
  const translateY = useTimingValue(MAX_BAR_HEIGHT - height, {
    duration: durations.progress,
    initialValue: MAX_BAR_HEIGHT,
  });
  const amount = formatMoney(bar.totalCents);

  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.barLabel', {
        month: formatMonthYear(bar.month),
        amount,
        count: bar.donationCount,
      })}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <View style={styles.plot}>
        <View style={styles.track}>
          <Animated.View
            style={[
              styles.bar,
              (bar.isPreviousYear || bar.totalCents === 0) && styles.mutedBar,
              isSelected && styles.selectedBar,
              { height, transform: [{ translateY }] },
            ]}
          />
        </View>
        {isSelected && <Tooltip label={amount} {...tooltipProps} />}
      </View>
      <Text
        variant="labelSmallStrong"
        color="onGradient"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {formatNarrowMonth(bar.month)}
      </Text>
    </View>
  );
};

/**
 * A column is narrower than a touch target, so one overlay takes taps and drags for all of them.
 * A screen reader needs no selection: each column's label holds its total.
 */
export const MonthlyBarChart = ({ bars, initialMonth }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [selectedMonth = initialMonth, setSelectedMonth] = useState();
  const maxCents = Math.max(1, ...bars.map(bar => bar.totalCents));
  const heights = bars.map(bar => getBarHeight(bar.totalCents, maxCents));

  const selectTouchedBar = ({ nativeEvent }) => {
    const bar = bars[Math.floor((nativeEvent.locationX / width) * bars.length)];
    if (bar) {
      setSelectedMonth(bar.month);
    }
  };

  return (
    <View style={[styles.chart, { paddingTop: TOOLTIP_HEIGHT * fontScale }]}>
      {bars.map((bar, index) => (
        <ChartColumn
          key={bar.month}
          bar={bar}
          height={heights[index]}
          isSelected={bar.month === selectedMonth}
          tooltipProps={{
            bottom: getTooltipBottom(index, heights),
            alignment: getTooltipAlignment(index, bars.length),
          }}
        />
      ))}
      <View
        aria-hidden
        testID="chart-touch-area"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedBar}
        onResponderRelease={selectTouchedBar}
        style={[StyleSheet.absoluteFill, styles.touchArea]}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  chart: {
    flexDirection: 'row',
    marginTop: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  column: { flex: 1, gap: spacing.xs },
  selectedColumn: { zIndex: 1 },
  touchArea: { zIndex: 2 },
  plot: { alignItems: 'center' },
  track: {
    width: BAR_WIDTH,
    height: MAX_BAR_HEIGHT,
    overflow: 'hidden',
  },
  bar: { borderRadius: BAR_RADIUS, backgroundColor: colors.chartBar },
  mutedBar: { backgroundColor: colors.gradientPlaceholder },
  selectedBar: { backgroundColor: colors.chartBarSelected },
  tooltipAnchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingBottom: spacing.xxs,
  },
  tooltipArea: { width: TOOLTIP_MAX_WIDTH },
  tooltip: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxxs,
    borderRadius: radii.pill,
    backgroundColor: colors.gradientSurface,
  },
}));
