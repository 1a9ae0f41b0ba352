import { prepareStatement, queryRow } from '../../lib/database.js';

const FIND_PREFS = prepareStatement(
  `SELECT user_id, push_token,
     push_donation IS NOT FALSE AS push_donation,
     push_double_day IS NOT FALSE AS push_double_day,
     email_offers IS NOT FALSE AS email_offers,
     email_summary IS NOT FALSE AS email_summary
   FROM (SELECT $1::bigint AS user_id) supporter
   LEFT JOIN notification_prefs USING (user_id)`,
);

export function getPrefs(db, userId) {
  return queryRow(db, FIND_PREFS, [userId]);
}

/** Sets the fields that `changes` has. Stores nothing for a deleted user. */
export async function updatePrefs(client, userId, changes) {
  await client.query(
    `INSERT INTO notification_prefs (user_id)
     SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [userId],
  );
  await client.query(
    `UPDATE notification_prefs SET
       push_donation = coalesce($2, push_donation),
       push_double_day = coalesce($3, push_double_day),
       email_offers = coalesce($4, email_offers),
       email_summary = coalesce($5, email_summary),
       push_token = CASE WHEN $6 THEN $7 ELSE push_token END
     WHERE user_id = $1`,
    [
      userId,
      changes.pushDonation,
      changes.pushDoubleDay,
      changes.emailOffers,
      changes.emailSummary,
      changes.pushToken !== undefined,
      changes.pushToken,
    ],
  );
}
