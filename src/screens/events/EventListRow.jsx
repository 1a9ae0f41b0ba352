import { useTranslation } from 'react-i18next';
import {
  CategoryIcon,
  ListGroupRow,
  SectionHeader,
  Touchable,
} from '../../components/common';
import { EventSummary } from '../../components/events/EventSummary';
import { describeRateChange } from '../../components/events/RateChange';
import { getRelativeDayName } from '../../components/events/relativeDays';
import { appendDistance } from '../../components/merchants/descriptions';
import { createThemedStyles } from '../../theme';
import { formatShortWeekdayDate, formatWeekdayDate } from '../../utils/dates';

const DayHeader = ({ date, dayCount }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const dayName = getRelativeDayName(t, dayCount);
  return (
    <SectionHeader
      title={dayName ?? formatWeekdayDate(date)}
      detail={
        dayName
          ? formatShortWeekdayDate(date)
          : t('events.inDays', { count: dayCount })
      }
      isCompact
      style={styles.dayHeader}
    />
  );
};

export const EventListRow = ({ event, dayCount, isFirst, isLast, onPress }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const subtitle = appendDistance(event.title, event.distanceKm);
  const todayStyle = [
    styles.today,
    isFirst && styles.firstToday,
    isLast && styles.lastToday,
  ];

  return (
    <>
      {isFirst && <DayHeader date={event.date} dayCount={dayCount} />}
      <ListGroupRow
        isFirst={isFirst}
        isLast={isLast}
        style={dayCount === 0 && todayStyle}
      >
        <Touchable
          aria-label={[
            event.merchantName,
            subtitle,
            describeRateChange(t, event),
          ].join(', ')}
          onPress={onPress}
          style={styles.row}
          pressedStyle={styles.pressed}
        >
          <EventSummary
            event={event}
            leading={<CategoryIcon category={event.category} />}
            title={event.merchantName}
            subtitle={subtitle}
            isFollowed={event.isFollowed}
          />
        </Touchable>
      </ListGroupRow>
    </>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  dayHeader: { marginTop: spacing.lg, marginBottom: spacing.sm },
  today: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.multiplier,
  },
  firstToday: { borderTopWidth: 1 },
  lastToday: { borderBottomWidth: 1 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
