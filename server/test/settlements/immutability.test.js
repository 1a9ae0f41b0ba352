import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createPaidOutDonation } from '../helpers/money-flow.js';

const app = await createTestApp();

const FORBIDDEN_STATEMENTS = [
  'UPDATE settlements SET total_cents = 1, donation_cents = 1',
  'UPDATE settlements SET paid_at = NULL',
  'DELETE FROM settlements',
  'DELETE FROM settlement_entries',
  'UPDATE payouts SET total_cents = 1, donation_cents = 1',
  'UPDATE payout_batches SET total_cents = 1',
  'DELETE FROM payout_entries',
];

for (const statement of FORBIDDEN_STATEMENTS) {
  test(`the database rejects ${statement}`, async () => {
    await createPaidOutDonation(app);

    await assert.rejects(app.pool.query(statement), /is issued|is append-only/);
  });
}
