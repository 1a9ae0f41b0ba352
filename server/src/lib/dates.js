import { DateTime } from 'luxon';

/** Returns the ISO date (YYYY-MM-DD) of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
}

/** `format` takes luxon tokens. By default, "2026-11-19" becomes "Nov 19, 2026". */
export function formatDate(isoDate, format = 'MMM d, y') {
  return DateTime.fromISO(isoDate, { zone: 'UTC', locale: 'en-US' }).toFormat(
    format,
  );
}
