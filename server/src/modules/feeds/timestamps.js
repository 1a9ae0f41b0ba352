import memoize from 'lodash-es/memoize.js';
import { DateTime } from 'luxon';
import { InvalidFieldError, InvalidFileError } from '../../lib/uploads.js';
import { createZoneCalendar } from './zone-calendar.js';

const FIELD = 'occurredAt';
const EXPECTED_FORMAT =
  'a real date and a time, such as 2026-11-19T14:30:00Z, 11/19/2026 2:30 PM or Nov 19, 2026 14:30';
const MIN_YEAR = 2000;
const MAX_FUTURE_MS = 24 * 60 * 60 * 1000;

const TIMESTAMP = new RegExp(
  [
    /^(?<date>.{6,40}?)(?:T|,?\s+(?:at\s)?)/,
    /(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)/,
    /(?::(?<second>[0-5]\d)(?:\.(?<fraction>\d{1,9}))?)?/,
    /\s*(?<meridiem>[AP]M)?/,
    /\s*(?<utc>Z|UTC|GMT)?/,
    /(?:(?<sign>[+-])(?<offsetHour>0\d|1[0-4])(?::?(?<offsetMinute>[0-5]\d))?)?$/,
  ]
    .map(part => part.source)
    .join(''),
  'i',
);

const LUXON_OPTIONS = { zone: 'utc', locale: 'en-US' };
// The token yy reads a year of two or four digits.
const DATE_PARSERS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'M/d/yy',
  'MMM d yyyy',
  'MMMM d yyyy',
  'd MMM yyyy',
  'd MMMM yyyy',
  'd-MMM-yy',
  'EEE MMM d yyyy',
  'EEE d MMM yyyy',
  'EEEE MMMM d yyyy',
].map(format => DateTime.buildFormatParser(format, LUXON_OPTIONS));
const DAY_FIRST_PARSER = DateTime.buildFormatParser('d/M/yy', LUXON_OPTIONS);

/**
 * Returns a function from an `occurredAt` text to `{ occurredAtMs, localDate }`.
 * A time without an offset is in `timeZone`, unless `isUtcColumn` is set.
 * luxon parses each distinct date once, because a feed has few of them.
 */
export function createTimestampParser({ timeZone, isUtcColumn, now }) {
  const calendar = createZoneCalendar(timeZone);
  const getDateMs = memoize(parseDateMs);
  const latestMs = now.getTime() + MAX_FUTURE_MS;

  return function parseTimestamp(text) {
    const parts = TIMESTAMP.exec(text)?.groups;
    const wallClockMs = parts ? getDateMs(parts.date) + getTimeMs(parts) : NaN;
    if (Number.isNaN(wallClockMs)) {
      throw new InvalidFieldError(FIELD, EXPECTED_FORMAT, text);
    }
    const occurredAtMs =
      parts.utc || parts.sign || isUtcColumn
        ? wallClockMs - getOffsetMs(parts)
        : calendar.findInstantMs(wallClockMs);
    if (occurredAtMs === undefined) {
      const expected = `a time that daylight saving does not skip in ${timeZone}`;
      throw new InvalidFieldError(FIELD, expected, text);
    }
    if (occurredAtMs > latestMs) {
      throw new InvalidFieldError(
        FIELD,
        'at most 24 hours in the future',
        text,
      );
    }
    return { occurredAtMs, localDate: calendar.getLocalDate(occurredAtMs) };
  };
}

/** Returns UTC midnight of the date in `text`, or NaN. */
function parseDateMs(text) {
  const dateText = text.replace(/[,\s]+/g, ' ');
  const parseWith = parser =>
    DateTime.fromFormatParser(dateText, parser, LUXON_OPTIONS);

  for (const parser of DATE_PARSERS) {
    const date = parseWith(parser);
    if (date.isValid) {
      return date.year >= MIN_YEAR ? date.toMillis() : NaN;
    }
  }
  // The file's other dates would be misread with day and month swapped.
  if (parseWith(DAY_FIRST_PARSER).isValid) {
    throw new InvalidFileError(
      `${FIELD} "${text}" can only be read day first, but slash dates must be month first. Save the dates as YYYY-MM-DD and upload the file again.`,
    );
  }
  return NaN;
}

/** Returns the milliseconds since midnight, or NaN. */
function getTimeMs({ hour, minute, second = '0', fraction = '', meridiem }) {
  const millisecond = fraction.padEnd(3, '0').slice(0, 3);
  const minuteCount =
    getHourOfDay(Number(hour), meridiem) * 60 + Number(minute);
  return (minuteCount * 60 + Number(second)) * 1000 + Number(millisecond);
}

function getHourOfDay(hour, meridiem) {
  if (!meridiem) {
    return hour;
  }
  if (hour < 1 || hour > 12) {
    return NaN;
  }
  return (hour % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

function getOffsetMs({ sign, offsetHour = '0', offsetMinute = '0' }) {
  const offsetMs = (Number(offsetHour) * 60 + Number(offsetMinute)) * 60_000;
  return sign === '-' ? -offsetMs : offsetMs;
}
