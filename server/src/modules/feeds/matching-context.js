import { encodeArray, queryRows } from '../../lib/database.js';

/** Loads what `evaluatePurchase` needs about the merchant. `loadCardholders` adds the rest. */
export async function loadMatchingContext(client, merchantId) {
  const merchantHistory = await queryRows(
    client,
    'SELECT rate_bps, status, starts_at FROM merchant_history WHERE merchant_id = $1 ORDER BY id',
    [merchantId],
  );
  const events = await queryRows(
    client,
    'SELECT date, multiplier FROM events WHERE merchant_id = $1 AND NOT cancelled',
    [merchantId],
  );
  return {
    merchantHistory,
    multipliersByDate: new Map(
      events.map(event => [event.date, event.multiplier]),
    ),
    periodsByFingerprint: new Map(),
    periodsByUserId: new Map(),
  };
}

/**
 * Adds the card and charity periods behind `purchases` to `context`. Their
 * users stay locked until the commit, so account deletion cannot miss a donation.
 */
export async function loadCardholders(client, context, purchases) {
  const { periodsByFingerprint, periodsByUserId } = context;
  const fingerprints = listMissingKeys(
    periodsByFingerprint,
    purchases,
    'cardFingerprint',
  );
  const cardPeriods = await queryRows(
    client,
    `SELECT period.*
     FROM unnest($1::text[]) AS input (fingerprint), LATERAL (
       SELECT fingerprint, card_id, user_id, starts_at, ends_at, expires_on
       FROM card_periods JOIN users ON users.id = card_periods.user_id
       WHERE card_periods.fingerprint = input.fingerprint AND users.deleted_at IS NULL
       FOR KEY SHARE OF users
     ) AS period`,
    [encodeArray(fingerprints)],
  );
  if (cardPeriods.length === 0) {
    return;
  }
  const charityPeriods = await queryRows(
    client,
    `SELECT user_id, charity_id, starts_at, ends_at
     FROM active_charity_periods WHERE user_id = ANY($1)`,
    [listMissingKeys(periodsByUserId, cardPeriods, 'userId')],
  );
  addToGroups(periodsByFingerprint, cardPeriods, 'fingerprint');
  addToGroups(periodsByUserId, charityPeriods, 'userId');
}

function listMissingKeys(groups, rows, keyName) {
  const keys = new Set(rows.map(row => row[keyName]));
  return [...keys].filter(key => !groups.has(key));
}

function addToGroups(groups, rows, keyName) {
  for (const row of rows) {
    const key = row[keyName];
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
}
