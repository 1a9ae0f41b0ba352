import { queryRow, queryRows } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

/** Returns the event `eventId`, or throws a 404. */
export async function getEvent(db, eventId) {
  const event = await queryRow(db, 'SELECT * FROM events WHERE id = $1', [
    eventId,
  ]);
  if (!event) {
    throw new NotFoundError('Event', eventId);
  }
  return event;
}

export function findLiveEvent(db, { merchantId, date }) {
  return queryRow(
    db,
    'SELECT * FROM events WHERE merchant_id = $1 AND date = $2 AND NOT cancelled',
    [merchantId, date],
  );
}

export async function hasDoubledDonation(db, { merchantId, date }) {
  const { exists } = await queryRow(
    db,
    `SELECT EXISTS (
       SELECT FROM donations WHERE merchant_id = $1 AND local_date = $2 AND multiplier > 1
     )`,
    [merchantId, date],
  );
  return exists;
}

export async function listEvents(db, { merchantId, from, cursor, limit }) {
  const [beforeId] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `SELECT * FROM events
     WHERE ($1::bigint IS NULL OR id < $1)
       AND ($2::bigint IS NULL OR merchant_id = $2)
       AND ($3::date IS NULL OR date >= $3)
     ORDER BY id DESC
     LIMIT $4`,
    [beforeId, merchantId, from, limit + 1],
  );
  return buildPage(rows, limit);
}
