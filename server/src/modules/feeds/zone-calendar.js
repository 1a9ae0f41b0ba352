import memoize from 'lodash-es/memoize.js';
import { IANAZone } from 'luxon';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/**
 * Converts between instants and local time in `timeZone`. An offset lookup
 * goes through Intl and costs more than the rest of a feed row, so offsets are
 * cached for every day on which the offset does not change.
 */
export function createZoneCalendar(timeZone) {
  const zone = IANAZone.create(timeZone);
  const lookUpOffsetMs = instantMs => zone.offset(instantMs) * MINUTE_MS;
  const getDayOffsetMs = memoize(dayIndex => lookUpOffsetMs(dayIndex * DAY_MS));
  const formatDay = memoize(dayIndex =>
    new Date(dayIndex * DAY_MS).toISOString().slice(0, 10),
  );

  function getOffsetMs(instantMs) {
    const dayIndex = Math.floor(instantMs / DAY_MS);
    const offsetMs = getDayOffsetMs(dayIndex);
    return offsetMs === getDayOffsetMs(dayIndex + 1)
      ? offsetMs
      : lookUpOffsetMs(instantMs);
  }

  return {
    getLocalDate(instantMs) {
      return formatDay(
        Math.floor((instantMs + getOffsetMs(instantMs)) / DAY_MS),
      );
    },

    /**
     * `wallClockMs` is a local time encoded as if it were UTC. A time that
     * occurs twice gives its first instant; a skipped time gives undefined.
     */
    findInstantMs(wallClockMs) {
      return [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
        .map(nearbyMs => wallClockMs - getOffsetMs(nearbyMs))
        .find(instantMs => instantMs + getOffsetMs(instantMs) === wallClockMs);
    },
  };
}
