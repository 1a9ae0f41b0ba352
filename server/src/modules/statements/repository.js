import { queryRows } from '../../lib/database.js';
import { getEntity } from '../../lib/entities.js';

// Neither recipient may learn who a supporter is, so a line has no user, card or feed_ref:
// a merchant could look up the customer by it.
const LINE_COLUMNS = `donation_id, kind, amount_cents, local_date,
  parties.id AS party_id, parties.name AS party_name`;

export function getSettlementRecord(db, settlementId) {
  return getEntity(
    db,
    'Settlement',
    `SELECT settlements.*, name AS recipient_name, contact_email, address, time_zone
     FROM settlements JOIN merchants ON merchants.id = merchant_id
     WHERE settlements.id = $1`,
    settlementId,
  );
}

export function getPayoutRecord(db, payoutId) {
  return getEntity(
    db,
    'Payout',
    `SELECT payouts.*, name AS recipient_name, alternate_name, contact_email, tax_id, city, state,
       (SELECT name FROM charities WHERE id = charity_id) AS charity_name
     FROM payouts JOIN charities ON charities.id = payee_charity_id
     WHERE payouts.id = $1`,
    payoutId,
  );
}

export function listSettlementLines(db, settlementId) {
  return queryRows(
    db,
    `SELECT ${LINE_COLUMNS}, tax_id, purchase_cents, rate_bps, multiplier
     FROM settlement_entries
     JOIN ledger_entries ON ledger_entries.id = entry_id
     JOIN donations ON donations.id = donation_id
     JOIN charities AS parties ON parties.id = donations.charity_id
     WHERE settlement_id = $1
     ORDER BY local_date, entry_id`,
    [settlementId],
  );
}

export function listPayoutLines(db, payoutId) {
  return queryRows(
    db,
    `SELECT ${LINE_COLUMNS}
     FROM payout_entries
     JOIN ledger_entries ON ledger_entries.id = entry_id
     JOIN donations ON donations.id = donation_id
     JOIN merchants AS parties ON parties.id = donations.merchant_id
     WHERE payout_id = $1
     ORDER BY local_date, entry_id`,
    [payoutId],
  );
}
