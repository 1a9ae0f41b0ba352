import { find as lookUpTimeZones } from 'geo-tz';
import { IANAZone } from 'luxon';
import { queryRows } from '../../lib/database.js';
import { formatValue } from '../../lib/errors.js';

/** Returns the set of zone names that PostgreSQL accepts for a merchant. */
export async function loadTimeZoneNames(db) {
  const rows = await queryRows(db, 'SELECT name FROM time_zones');
  return new Set(rows.map(row => row.name));
}

/** Returns `{ field, message }` unless both PostgreSQL and Node know `timeZone`. */
export function findTimeZoneError(timeZone, timeZoneNames) {
  if (timeZoneNames.has(timeZone) && IANAZone.create(timeZone).isValid) {
    return undefined;
  }
  return {
    field: 'timeZone',
    message: `timeZone must be an IANA name such as "America/New_York", received ${formatValue(timeZone)}`,
  };
}

/**
 * Returns the zone that `fields` give, or else the zone of the coordinates. An
 * `existing` merchant keeps its zone unless it moves into another one, so that
 * correcting its coordinates does not discard a zone that an admin gave.
 */
export function resolveTimeZone(fields, existing) {
  if (fields.timeZone !== undefined) {
    return fields.timeZone;
  }
  const timeZone = findTimeZone({ ...existing, ...fields });
  return existing && findTimeZone(existing) === timeZone
    ? existing.timeZone
    : timeZone;
}

function findTimeZone({ lat, lng }) {
  return lookUpTimeZones(lat, lng)[0];
}
