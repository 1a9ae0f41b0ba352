import { queryRow, queryRows } from '../../lib/database.js';
import { LOCAL_TIME_SQL, MORNING_SQL } from './sql.js';

const SELECT_CURRENT_OFFERS = `
  SELECT offers.id, offers.merchant_id, offers.title, offers.description, offers.starts_on,
    offers.ends_on, merchants.name AS merchant_name, merchants.address
  FROM offers
  JOIN merchants ON merchants.id = offers.merchant_id AND merchants.status = 'active'
  WHERE NOT offers.cancelled
    AND ${LOCAL_TIME_SQL}::date BETWEEN offers.starts_on AND coalesce(offers.ends_on, 'infinity')`;

/**
 * Lists the current offers without a broadcast, from the morning of their start date.
 * With `offerId`, which an admin has just saved, lists only that offer, at any hour.
 */
export function listDueOffers(db, { now, date, offerId }) {
  return queryRows(
    db,
    `${SELECT_CURRENT_OFFERS}
       AND NOT EXISTS (SELECT FROM broadcasts WHERE type = 'offer' AND subject_id = offers.id)
       AND (offers.id = $3
         OR ($3 IS NULL AND ${LOCAL_TIME_SQL} >= offers.starts_on + ${MORNING_SQL}))`,
    [now, date, offerId],
  );
}

/** Returns undefined unless the offer is current and `userId` follows its merchant. */
export function findFollowedOffer(db, { subjectId, userId, now }) {
  return queryRow(
    db,
    `${SELECT_CURRENT_OFFERS} AND offers.id = $3
       AND EXISTS (SELECT FROM follows WHERE user_id = $4 AND merchant_id = merchants.id)`,
    [now, null, subjectId, userId],
  );
}
