import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { formatShortWeekdayDate } from '../../utils/dates';
import { countDaysUntil } from '../../utils/merchantDates';
import { Card, MultiplierBadge, Text } from '../common';
import { describeRateChange, RateChange } from './RateChange';
import { getRelativeDayName } from './relativeDays';

export const EventTile = ({ event, onPress, style }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const dayCount = countDaysUntil(event);
  const isToday = dayCount === 0;
  const dayText =
    getRelativeDayName(t, dayCount) ?? formatShortWeekdayDate(event.date);

  return (
    <Card
      aria-label={[
        event.merchantName,
        dayText,
        describeRateChange(t, event),
      ].join(', ')}
      onPress={onPress}
      style={[styles.tile, isToday && styles.todayTile, style]}
    >
      <View style={styles.header}>
        <Text
          variant="label"
          color={isToday ? 'onMultiplierContainer' : 'onSurfaceVariant'}
          style={styles.day}
        >
          {dayText}
        </Text>
        {isToday && <MultiplierBadge />}
      </View>
      <Text variant="captionStrong" numberOfLines={2} style={styles.name}>
        {event.merchantName}
      </Text>
      <RateChange event={event} />
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  tile: {
    gap: spacing.xxs,
    minHeight: 118,
    padding: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  todayTile: {
    borderColor: colors.multiplier,
    backgroundColor: colors.multiplierContainer,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.badge,
  },
  day: { flexShrink: 1 },
  name: { marginBottom: 'auto' },
}));
