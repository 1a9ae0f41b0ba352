import { Type } from '@sinclair/typebox';
import { prepareStatement, queryRow, queryRows } from '../../lib/database.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const LIST_CARDS = prepareStatement(
  `SELECT id, user_id, provider_payment_method_id, fingerprint, brand, last4, exp_month,
     exp_year, status, created_at, removed_at
   FROM cards
   WHERE user_id = $1 AND (status <> 'removed' OR $2) AND (status, id) > ($3, $4)
   ORDER BY status, id
   LIMIT $5`,
);

const CardCursor = Type.Tuple([Type.String(), Type.Integer()]);

/** Lists active cards, then expired ones, then removed ones. */
export async function listCards(db, { userId, includeRemoved, cursor, limit }) {
  const [status = '', id = 0] = decodeCursor(cursor, CardCursor);
  const values = [userId, includeRemoved, status, id, limit + 1];
  const rows = await queryRows(db, LIST_CARDS, values);
  return buildPage(rows, limit, card => [card.status, card.id]);
}

export function findUserCard(db, { userId, cardId }) {
  return queryRow(db, 'SELECT * FROM cards WHERE user_id = $1 AND id = $2', [
    userId,
    cardId,
  ]);
}

/** Returns the active or expired card that holds `paymentMethodId`. */
export function findLinkedCard(db, { userId, paymentMethodId }) {
  return queryRow(
    db,
    `SELECT * FROM cards
     WHERE user_id = $1 AND provider_payment_method_id = $2 AND status <> 'removed'`,
    [userId, paymentMethodId],
  );
}

export async function countActiveCards(db, userId) {
  const { count } = await queryRow(
    db,
    "SELECT count(*) FROM cards WHERE user_id = $1 AND status = 'active'",
    [userId],
  );
  return count;
}

/** Inserts an active card, or reactivates the user's card with the same fingerprint. */
export function upsertCard(db, { userId, paymentMethodId, providerCard, now }) {
  const { fingerprint, brand, last4, expMonth, expYear } = providerCard;
  return queryRow(
    db,
    `WITH replaced AS (
       SELECT provider_payment_method_id AS id FROM cards
       WHERE user_id = $1 AND fingerprint = $3 AND status <> 'removed'
     )
     INSERT INTO cards (
       user_id, provider_payment_method_id, fingerprint, brand, last4, exp_month, exp_year,
       status, created_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, 'active', $8)
     ON CONFLICT (user_id, fingerprint) DO UPDATE SET
       provider_payment_method_id = $2, exp_month = $6, exp_year = $7,
       status = 'active', removed_at = NULL,
       has_expiry_reminder =
         cards.has_expiry_reminder AND (cards.exp_month, cards.exp_year) = ($6, $7)
     RETURNING *, (SELECT id FROM replaced) AS replaced_payment_method_id`,
    [
      userId,
      paymentMethodId,
      fingerprint,
      brand,
      last4,
      expMonth,
      expYear,
      now,
    ],
  );
}

export async function markCardRemoved(client, { cardId, now }) {
  await client.query(
    "UPDATE cards SET status = 'removed', removed_at = $2 WHERE id = $1",
    [cardId, now],
  );
  await client.query(
    `UPDATE card_periods SET ends_at = greatest(starts_at, $2)
     WHERE card_id = $1 AND ends_at IS NULL`,
    [cardId, now],
  );
}

/**
 * Starts a period for `card`, after ending its own open period or another
 * user's that expired before `date`. Returns false when another user's is open.
 */
export async function openCardPeriod(client, { card, consent, date, now }) {
  await client.query(
    `UPDATE card_periods SET ends_at = greatest(starts_at, $4)
     WHERE fingerprint = $1 AND ends_at IS NULL AND (card_id = $2 OR expires_on < $3)`,
    [card.fingerprint, card.id, date, now],
  );
  // greatest() keeps periods from overlapping when the clocks of two instances differ.
  const { rowCount } = await client.query(
    `INSERT INTO card_periods (
       card_id, user_id, fingerprint, expires_on, consented_at, terms_version, starts_at
     )
     SELECT id, user_id, fingerprint, expires_on, $2, $3, greatest(
       $4, (SELECT max(ends_at) FROM card_periods WHERE fingerprint = cards.fingerprint)
     )
     FROM cards WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [card.id, consent.consentedAt, consent.termsVersion, now],
  );
  return rowCount === 1;
}

/** Returns the ids of the changed cards. Their periods stay open: `expires_on` ends them. */
export async function markCardsExpired(client, date) {
  const rows = await queryRows(
    client,
    `UPDATE cards SET status = 'expired' WHERE status = 'active' AND expires_on < $1
     RETURNING id`,
    [date],
  );
  return rows.map(row => row.id);
}

/** Returns the ids of the cards that expire within `dayCount` days of `date`, each one once. */
export async function markCardsReminded(client, { date, dayCount }) {
  const rows = await queryRows(
    client,
    `UPDATE cards SET has_expiry_reminder = true
     WHERE status = 'active' AND NOT has_expiry_reminder
       AND expires_on >= $1 AND expires_on < $1::date + $2::integer
     RETURNING id`,
    [date, dayCount],
  );
  return rows.map(row => row.id);
}

/** Returns the payment method ids of the deleted cards that were not already removed. */
export async function deleteUserCards(client, userId) {
  await client.query(
    'DELETE FROM card_periods WHERE card_id IN (SELECT id FROM cards WHERE user_id = $1)',
    [userId],
  );
  const cards = await queryRows(
    client,
    'DELETE FROM cards WHERE user_id = $1 RETURNING provider_payment_method_id, status',
    [userId],
  );
  return cards
    .filter(card => card.status !== 'removed')
    .map(card => card.providerPaymentMethodId);
}
