import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createPaidOutDonation,
  getReconciliation,
} from '../helpers/money-flow.js';

const INFLATE_TOTAL = 'total_cents = 121, donation_cents = 121';

const CORRUPTIONS = [
  ['transactions', 'amount_cents = 4001', ['donation_matches_transaction']],
  [
    'transactions',
    "id = DEFAULT, unqualified_reason = 'below_minimum'",
    ['donation_matches_transaction'],
  ],
  ['donations', "status = 'confirmed'", ['status_matches_payments']],
  [
    'donations',
    'net_donation_cents = 119',
    [
      'ledger_matches_donation',
      'charity_totals_match_donations',
      'recorded_equals_unbilled_plus_billed',
    ],
  ],
  [
    'ledger_entries',
    'amount_cents = 121',
    [
      'ledger_matches_donation',
      'settlement_matches_entries',
      'payout_matches_entries',
    ],
  ],
  ['charity_year_totals', 'year = 2025', ['charity_totals_match_donations']],
  [
    'settlements',
    INFLATE_TOTAL,
    ['recorded_equals_unbilled_plus_billed', 'settlement_matches_entries'],
  ],
  [
    'payouts',
    INFLATE_TOTAL,
    ['payout_matches_entries', 'batch_matches_payouts'],
  ],
];

/** Pays out one donation in a new database, corrupts `table`, and reconciles. */
async function reconcileAfterCorruption(testContext, table, assignment) {
  const app = await createTestApp({ testContext });
  await createPaidOutDonation(app);
  await app.pool.query(`ALTER TABLE ${table} DISABLE TRIGGER USER`);
  await app.pool.query(`UPDATE ${table} SET ${assignment}`);
  return getReconciliation(app);
}

for (const [table, assignment, expectedInvariants] of CORRUPTIONS) {
  test(`is not balanced after UPDATE ${table} SET ${assignment}`, async testContext => {
    const { isBalanced, violations } = await reconcileAfterCorruption(
      testContext,
      table,
      assignment,
    );

    assert.equal(isBalanced, false);
    assert.deepEqual(
      violations.map(violation => violation.invariant),
      expectedInvariants,
    );
  });
}

test('names the table and the rows that violate an invariant', async testContext => {
  const { violations } = await reconcileAfterCorruption(
    testContext,
    'payout_batches',
    'total_cents = 121',
  );

  assert.deepEqual(violations, [
    {
      invariant: 'batch_matches_payouts',
      description:
        "A payout batch's total and status equal those of its payouts",
      table: 'payout_batches',
      rowCount: 1,
      sampleIds: ['1'],
    },
  ]);
});
