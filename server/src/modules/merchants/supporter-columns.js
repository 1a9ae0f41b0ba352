/**
 * The columns of `merchants` as a supporter sees it, for a statement in which
 * $1 is the user's id and $4 is the current time.
 */
export const SUPPORTER_COLUMNS = `
  merchants.id, merchants.name, merchants.category, merchants.address, merchants.status,
  merchants.lat, merchants.lng, merchants.time_zone, merchants.rate_bps,
  get_local_date($4, merchants.time_zone) AS local_date,
  merchants.id = ANY (ARRAY(SELECT merchant_id FROM follows WHERE user_id = $1)) AS is_followed,
  coalesce((
    SELECT multiplier FROM events
    WHERE merchant_id = merchants.id AND NOT cancelled AND merchants.status = 'active'
      AND date = get_local_date($4, merchants.time_zone)
  ), 1) AS multiplier`;
