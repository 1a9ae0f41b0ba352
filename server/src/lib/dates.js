import { DateTime } from 'luxon';

/** Returns the ISO date (YYYY-MM-DD) of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
}
