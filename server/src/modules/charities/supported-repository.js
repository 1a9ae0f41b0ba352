import { prepareStatement, queryRow, queryRows } from '../../lib/database.js';

const LIST_SUPPORTED_CHARITIES = prepareStatement(`
  SELECT charities.id, charity_id, name, alternate_name, tax_id, city, state, logo_url, active,
    added_at, goal_cents, $2::integer AS year, raised_since,
    charity_id IS NOT DISTINCT FROM (SELECT active_charity_id FROM users WHERE id = $1)
      AS is_active,
    coalesce(raised_cents, 0) AS raised_cents,
    coalesce(total_cents, 0) AS community_total_cents,
    coalesce(supporter_count, 0) AS supporter_count,
    coalesce(total_cents, 0) * 100 / goal_cents AS goal_percent
  FROM supported_charities
  JOIN charities ON charities.id = charity_id
  LEFT JOIN (SELECT * FROM charity_year_totals WHERE year = $2) AS totals USING (charity_id)
  LEFT JOIN (
    SELECT charity_id, sum(net_donation_cents) AS raised_cents, min(local_date) AS raised_since
    FROM donations WHERE user_id = $1 AND status <> 'reversed'
    GROUP BY charity_id
  ) AS raised USING (charity_id)
  WHERE user_id = $1
  ORDER BY added_at, charity_id`);

export function findSupportedCharities(db, { userId, year }) {
  return queryRows(db, LIST_SUPPORTED_CHARITIES, [userId, year]);
}

/** Returns `{ supportedCount, isSupported, isActive, hasActiveCharity }`. */
export function getSupportStatus(db, { userId, charityId }) {
  return queryRow(
    db,
    `SELECT count(charity_id) AS supported_count,
       count(*) FILTER (WHERE charity_id = $2) > 0 AS is_supported,
       active_charity_id IS NOT DISTINCT FROM $2 AS is_active,
       active_charity_id IS NOT NULL AS has_active_charity
     FROM users
     LEFT JOIN supported_charities ON user_id = users.id
     WHERE users.id = $1
     GROUP BY users.id`,
    [userId, charityId],
  );
}

export async function deleteSupportedCharity(db, { userId, charityId }) {
  await db.query(
    'DELETE FROM supported_charities WHERE user_id = $1 AND charity_id = $2',
    [userId, charityId],
  );
}

/** Ends the current period and starts one for `charityId` at the same instant. */
export async function startActivePeriod(client, { userId, charityId, now }) {
  // greatest(): the clock of the instance that started the period may be ahead of ours.
  const previousPeriod = await queryRow(
    client,
    `UPDATE active_charity_periods SET ends_at = greatest(starts_at, $2)
     WHERE user_id = $1 AND ends_at IS NULL
     RETURNING ends_at`,
    [userId, now],
  );
  await client.query(
    `WITH period AS (
       INSERT INTO active_charity_periods (user_id, charity_id, starts_at) VALUES ($1, $2, $3)
     )
     UPDATE users SET active_charity_id = $2 WHERE id = $1`,
    [userId, charityId, previousPeriod?.endsAt ?? now],
  );
}

export async function deleteUserCharities(client, userId) {
  await client.query(
    `WITH periods AS (DELETE FROM active_charity_periods WHERE user_id = $1),
       supported AS (DELETE FROM supported_charities WHERE user_id = $1)
     UPDATE users SET active_charity_id = NULL WHERE id = $1`,
    [userId],
  );
}
