import { insertRow, queryRow, queryRows } from '../../lib/database.js';
import { hashToken } from '../../lib/tokens.js';

export async function findCustomerId(db, userId) {
  const customer = await queryRow(
    db,
    'SELECT provider_customer_id FROM payment_customers WHERE user_id = $1',
    [userId],
  );
  return customer?.providerCustomerId;
}

export function insertCustomer(db, { userId, customerId }) {
  return insertRow(db, 'payment_customers', {
    userId,
    providerCustomerId: customerId,
  });
}

/** Returns the deleted row's `{ customerId }` in an array, which is empty without a customer. */
export function deleteUserCustomers(db, userId) {
  return queryRows(
    db,
    'DELETE FROM payment_customers WHERE user_id = $1 RETURNING provider_customer_id AS customer_id',
    [userId],
  );
}

export function insertSetup(db, { token, ...fields }) {
  return insertRow(db, 'card_setups', {
    ...fields,
    tokenHash: hashToken(token),
  });
}

export async function findSetupId(db, { token, now }) {
  const setup = await queryRow(
    db,
    'SELECT provider_setup_id FROM card_setups WHERE token_hash = $1 AND expires_at > $2',
    [hashToken(token), now],
  );
  return setup?.providerSetupId;
}

export function findLatestConsent(db, userId) {
  return queryRow(
    db,
    `SELECT consented_at, terms_version FROM card_setups WHERE user_id = $1
     ORDER BY consented_at DESC LIMIT 1`,
    [userId],
  );
}

export function deleteExpiredSetups(db, now) {
  return queryRows(
    db,
    'DELETE FROM card_setups WHERE expires_at <= $1 RETURNING user_id, provider_setup_id AS setup_id',
    [now],
  );
}

export function deleteUserSetups(db, userId) {
  return queryRows(
    db,
    'DELETE FROM card_setups WHERE user_id = $1 RETURNING user_id, provider_setup_id AS setup_id',
    [userId],
  );
}

/** Returns false when `paymentMethodId` already has a request. */
export async function insertDetachRequest(db, { paymentMethodId, now }) {
  const { rowCount } = await db.query(
    `INSERT INTO detach_requests (provider_payment_method_id, requested_at) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [paymentMethodId, now],
  );
  return rowCount === 1;
}

export async function hasDetachRequest(db, paymentMethodId) {
  const { rowCount } = await db.query(
    'SELECT 1 FROM detach_requests WHERE provider_payment_method_id = $1',
    [paymentMethodId],
  );
  return rowCount === 1;
}

/** A detach job's retries end long before 30 days. */
export async function deleteExpiredDetachRequests(db, now) {
  await db.query(
    "DELETE FROM detach_requests WHERE requested_at < $1::timestamptz - interval '30 days'",
    [now],
  );
}
