import { queryRow } from '../../lib/database.js';
import { getEntity, listNewestFirst } from '../../lib/entities.js';

export function getEvent(db, eventId) {
  return getEntity(db, 'Event', 'SELECT * FROM events WHERE id = $1', eventId);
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

export function listEvents(db, { merchantId, from, ...page }) {
  return listNewestFirst(
    db,
    `SELECT * FROM events
     WHERE ($1::bigint IS NULL OR merchant_id = $1) AND ($2::date IS NULL OR date >= $2)`,
    [merchantId, from],
    page,
  );
}
