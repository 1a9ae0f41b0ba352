import { extractColumns } from '../../lib/database.js';
import { enqueueJob } from '../../lib/jobs.js';
import { insertNotifications } from './inbox-repository.js';

// Each notify function locks its recipients' inboxes until the caller commits,
// so call it as the last step of the transaction.

/** `summaries` has one entry for each supporter. A total of 0 cents notifies nobody. */
export function notifyDonationsRecorded(client, { merchant, summaries, now }) {
  return insertNotifications(client, {
    type: 'donation_recorded',
    now,
    selectSql: `
      SELECT user_id, $1::bigint, charity_id, json_build_object(
        'donationId', donation_id, 'donationCount', donation_count,
        'donationCents', donation_cents, 'purchaseCents', purchase_cents,
        'effectiveRateBps', effective_rate_bps
      )
      FROM unnest(
        $2::bigint[], $3::bigint[], $4::bigint[], $5::integer[], $6::bigint[], $7::bigint[],
        $8::integer[]
      ) AS summary (
        charity_id, user_id, donation_id, donation_count, donation_cents, purchase_cents,
        effective_rate_bps
      )
      WHERE donation_cents > 0`,
    values: [
      merchant.id,
      summaries.map(summary =>
        summary.hasSeveralCharities ? null : summary.charityId,
      ),
      ...extractColumns(summaries, [
        'userId',
        'donationId',
        'donationCount',
        'donationCents',
        'purchaseCents',
        'effectiveRateBps',
      ]),
    ],
  });
}

const DONATION_GROUP_DETAILS_SQL = `json_build_object(
  'donationId', max(donations.id), 'donationCount', count(*),
  'donationCents', sum(net_donation_cents), 'date', max(local_date)
)`;

/** One notification for each supporter and merchant. */
export function notifyDonationsConfirmed(client, { donationIds, now }) {
  return insertNotifications(client, {
    type: 'donation_confirmed',
    now,
    selectSql: `
      SELECT user_id, merchant_id, NULL::bigint, ${DONATION_GROUP_DETAILS_SQL}
      FROM donations
      WHERE id = ANY ($1) AND net_donation_cents > 0
      GROUP BY user_id, merchant_id`,
    values: [donationIds],
  });
}

/**
 * One notification for each supporter and charity. An inactive charity is not
 * named, because its successor may have received the payout.
 */
export function notifyDonationsPaidOut(client, { donationIds, now }) {
  return insertNotifications(client, {
    type: 'donation_paid_out',
    now,
    selectSql: `
      SELECT user_id, CASE WHEN min(merchant_id) = max(merchant_id) THEN min(merchant_id) END,
        charities.id, ${DONATION_GROUP_DETAILS_SQL}
      FROM donations
      LEFT JOIN charities ON charities.id = charity_id AND charities.active
      WHERE donations.id = ANY ($1) AND net_donation_cents > 0
      GROUP BY user_id, charities.id`,
    values: [donationIds],
  });
}

export function notifyCardsExpiring(client, params) {
  return notifyCardholders(client, 'card_expiring', params);
}

export function notifyCardsExpired(client, params) {
  return notifyCardholders(client, 'card_expired', params);
}

function notifyCardholders(client, type, { cardIds, now }) {
  return insertNotifications(client, {
    type,
    now,
    selectSql: `
      SELECT user_id, NULL::bigint, NULL::bigint,
        json_build_object('cardLast4', last4, 'date', expires_on)
      FROM cards WHERE id = ANY ($1)`,
    values: [cardIds],
  });
}

/** Notifies the supporters whose active charity is one of `charityIds`. */
export function notifyCharitiesClosed(client, { charityIds, now }) {
  return insertNotifications(client, {
    type: 'charity_closed',
    now,
    selectSql: `
      SELECT id, NULL::bigint, active_charity_id, json_build_object()
      FROM users WHERE active_charity_id = ANY ($1)`,
    values: [charityIds],
  });
}

export function notifyClaimAnswered(
  client,
  { claimId, userId, merchantId, now },
) {
  return insertNotifications(client, {
    type: 'claim_answered',
    now,
    selectSql: `
      SELECT $1::bigint, $2::bigint, NULL::bigint, json_build_object('claimId', $3::bigint)`,
    values: [userId, merchantId, claimId],
  });
}

/** Followers are told once, and not before the offer's start date. */
export function announceOffer(client, { offerId }) {
  return enqueueJob(client, 'broadcastOffers', { offerId });
}

/** Followers are emailed once, and notified again on the morning of the event. */
export function announceEvent(client, { eventId }) {
  return enqueueJob(client, 'broadcastEvents', { eventId });
}

/** Erases the inbox, the preferences and the email records of `userId`. */
export async function deleteUserNotifications(client, userId) {
  await client.query(
    `WITH inbox AS (DELETE FROM notifications WHERE user_id = $1),
       emails AS (DELETE FROM broadcast_emails WHERE user_id = $1)
     DELETE FROM notification_prefs WHERE user_id = $1`,
    [userId],
  );
}
