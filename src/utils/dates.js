import { formatISO } from 'date-fns/formatISO';
import { intlFormat } from 'date-fns/intlFormat';
import { isThisYear } from 'date-fns/isThisYear';
import { createFormatter, getDeviceLocale } from './locale';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}(-\d{2})?$/;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' };

const formatInstant = (instant, options) =>
  intlFormat(new Date(instant), options, { locale: getDeviceLocale() });

/**
 * The returned function takes an instant (Date, epoch milliseconds or ISO date-time), shown in the
 * device time zone, or a calendar date (YYYY-MM-DD or YYYY-MM). A calendar date is both parsed and
 * formatted in UTC, so the device time zone cannot shift it.
 */
const createDateFormatter = options => {
  const formatInUtc = createFormatter(Intl.DateTimeFormat, {
    ...options,
    timeZone: 'UTC',
  });
  return value =>
    CALENDAR_DATE_PATTERN.test(value)
      ? formatInUtc(new Date(value))
      : formatInstant(value, options);
};

/** "Nov 19, 2026" */
export const formatDate = createDateFormatter({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** "Nov 19" */
export const formatMonthDay = createDateFormatter({
  month: 'short',
  day: 'numeric',
});

/** "Nov 19" for an instant in the current year, otherwise "Nov 19, 2026". */
export const formatRecentDate = instant =>
  isThisYear(instant) ? formatMonthDay(instant) : formatDate(instant);

/** "Thu, Nov 19" */
export const formatShortWeekdayDate = createDateFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});

/** "Thursday, Nov 19" */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'long',
  month: 'short',
  day: 'numeric',
});

export const formatWeekday = createDateFormatter({ weekday: 'long' });

export const formatMonth = createDateFormatter({ month: 'long' });

export const formatShortMonth = createDateFormatter({ month: 'short' });

export const formatNarrowMonth = createDateFormatter({ month: 'narrow' });

export const formatMonthYear = createDateFormatter({
  year: 'numeric',
  month: 'long',
});

/** With an IANA `timeZone` whose clock differs from the device's, the zone's name is appended. */
export const formatTime = (instant, timeZone) => {
  const deviceTime = formatInstant(instant, TIME_OPTIONS);
  if (
    !timeZone ||
    formatInstant(instant, { ...TIME_OPTIONS, timeZone }) === deviceTime
  ) {
    return deviceTime;
  }
  return formatInstant(instant, {
    ...TIME_OPTIONS,
    timeZone,
    timeZoneName: 'short',
  });
};

/** Returns the YYYY-MM-DD of `date` in the device time zone. */
export const formatIsoDate = date =>
  formatISO(date, { representation: 'date' });
