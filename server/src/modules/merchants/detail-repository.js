import { prepareStatement, queryRow } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { ORIGIN_SQL } from '../../lib/geography.js';
import { describeRate } from '../events/rules.js';
import { addTodayRate } from './rules.js';
import { SUPPORTER_COLUMNS } from './supporter-columns.js';

const FIND_MERCHANT_DETAIL = prepareStatement(
  `WITH ${ORIGIN_SQL},
   merchant AS (
     SELECT ${SUPPORTER_COLUMNS},
       get_distance_km(merchants.lat, merchants.lng, origin.lat, origin.lng) AS distance_km
     FROM merchants, origin
     WHERE merchants.id = $5
   )
   SELECT merchant.*,
     (
       SELECT json_build_object(
         'totalCents', coalesce(sum(net_donation_cents), 0),
         'yearTotalCents', coalesce(sum(net_donation_cents) FILTER (WHERE is_this_year), 0),
         'yearPurchaseCount', count(*) FILTER (WHERE is_this_year),
         'lastPurchaseDate', max(local_date)
       )
       FROM (
         SELECT net_donation_cents, local_date,
           date_part('year', local_date) = date_part('year', merchant.local_date) AS is_this_year
         FROM donations
         WHERE user_id = $1 AND merchant_id = merchant.id AND status <> 'reversed'
       ) AS counted
     ) AS contribution,
     to_json(ARRAY(
       SELECT json_build_object(
         'id', id, 'merchantId', merchant_id, 'date', date, 'title', title,
         'multiplier', multiplier, 'cancelled', cancelled, 'rateBps', merchant.rate_bps
       )
       FROM events
       WHERE merchant_id = merchant.id AND merchant.status = 'active' AND NOT cancelled
         AND date >= merchant.local_date
       ORDER BY date
     )) AS events,
     to_json(ARRAY(
       SELECT json_build_object(
         'id', id, 'merchantId', merchant_id, 'title', title, 'description', description,
         'startsOn', starts_on, 'endsOn', ends_on, 'cancelled', cancelled
       )
       FROM offers
       WHERE merchant_id = merchant.id AND merchant.status = 'active' AND NOT cancelled
         AND daterange(starts_on, ends_on, '[]') @> merchant.local_date
       ORDER BY ends_on, id
     )) AS offers
   FROM merchant`,
);

/** Returns the merchant `merchantId` as `userId` sees it, or throws a 404. */
export async function getMerchantDetail(
  db,
  { userId, lat, lng, now, merchantId },
) {
  const merchant = await queryRow(db, FIND_MERCHANT_DETAIL, [
    userId,
    lat,
    lng,
    now,
    merchantId,
  ]);
  if (!merchant) {
    throw new NotFoundError('Merchant', merchantId);
  }
  return {
    ...addTodayRate(merchant),
    events: merchant.events.map(event => ({
      ...event,
      ...describeRate(event),
    })),
  };
}
