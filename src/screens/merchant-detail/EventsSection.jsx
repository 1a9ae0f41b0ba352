import { getDate } from 'date-fns/getDate';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListItem,
  PromptCard,
  Section,
  Text,
} from '../../components/common';
import {
  describeRateChange,
  EventRate,
} from '../../components/events/RateChange';
import { getRelativeDayName } from '../../components/events/relativeDays';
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
    <ListItem
      accessible
      role="group"
      aria-label={[
        title,
        formatWeekdayDate(date),
        describeRateChange(t, event),
      ].join(', ')}
      leading={<DateTile date={date} isToday={dayCount === 0} />}
      title={title}
      subtitle={t('detail.allDay', { day })}
      trailing={<EventRate event={event} />}
    />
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
