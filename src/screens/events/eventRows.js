import { countDaysUntil } from '../../utils/merchantDates';

const isSameDay = (first, second) =>
  first.event.date === second?.event.date && first.dayCount === second.dayCount;

/**
 * Returns `{ event, dayCount, isFirst, isLast }` for each event, grouped by day. One
 * date can be today for one merchant and tomorrow for another: those are two groups.
 */
export const buildEventRows = events =>
  events
    .map(event => ({ event, dayCount: countDaysUntil(event) }))
    .sort((first, second) => first.dayCount - second.dayCount)
    .map((row, index, rows) => ({
      ...row,
      isFirst: !isSameDay(row, rows[index - 1]),
      isLast: !isSameDay(row, rows[index + 1]),
    }));
