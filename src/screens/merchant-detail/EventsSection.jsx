import { getDate } from 'date-fns/getDate';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconTile,
  ListGroup,
  PromptCard,
  Section,
  Text,
} from '../../components/common';
import { EventSummary } from '../../components/events/EventSummary';
import { describeRateChange } from '../../components/events/RateChange';
import { getRelativeDayName } from '../../components/events/relativeDays';
import { spacing } from '../../theme';
import {
  formatShortMonth,
  formatWeekday,
  formatWeekdayDate,
} from '../../utils/dates';
import { countDaysUntil } from '../../utils/merchantDates';

const COLLAPSED_EVENT_COUNT = 4;

const DateTile = ({ date, isToday }) => (
  <IconTile tone={isToday ? 'multiplier' : 'neutral'} size={40}>
    <Text
      variant="labelSmallStrong"
      color={isToday ? 'onMultiplier' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={1.15}
    >
      {formatShortMonth(date)}
    </Text>
    <Text
      variant="bodyStrong"
      color={isToday ? 'onMultiplier' : 'onSurface'}
      maxFontSizeMultiplier={1.15}
    >
      {getDate(parseISO(date))}
    </Text>
  </IconTile>
);

const EventRow = ({ event }) => {
  const { t } = useTranslation('merchants');
  const { date, dayCount, title } = event;
  const day = getRelativeDayName(t, dayCount) ?? formatWeekday(date);
  return (
    <View
      accessible
      role="group"
      aria-label={[
        title,
        formatWeekdayDate(date),
        describeRateChange(t, event),
      ].join(', ')}
      style={styles.row}
    >
      <EventSummary
        event={event}
        leading={<DateTile date={date} isToday={dayCount === 0} />}
        title={title}
        subtitle={t('detail.allDay', { day })}
      />
    </View>
  );
};

export const EventsSection = ({ events, timeZone }) => {
  const { t } = useTranslation('merchants');
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_EVENT_COUNT);
  const upcomingEvents = events
    .map(event => ({
      ...event,
      dayCount: countDaysUntil({ date: event.date, timeZone }),
    }))
    .filter(event => event.dayCount >= 0);
  const expandAction = {
    label: t('common:seeAll'),
    onPress: () => setVisibleCount(Infinity),
  };

  return (
    <Section
      title={t('detail.events')}
      action={upcomingEvents.length > visibleCount && expandAction}
    >
      {upcomingEvents.length === 0 ? (
        <PromptCard
          icon="calendar-heart"
          tone="multiplierMuted"
          message={t('detail.noEvents')}
        />
      ) : (
        <ListGroup>
          {upcomingEvents.slice(0, visibleCount).map(event => (
            <EventRow key={event.id} event={event} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
