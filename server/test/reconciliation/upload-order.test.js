import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import chunk from 'lodash-es/chunk.js';
import pick from 'lodash-es/pick.js';
import sortBy from 'lodash-es/sortBy.js';
import { createTestApp } from '../helpers/app.js';
import { getCharity } from '../helpers/charities.js';
import { listDonations } from '../helpers/donations.js';
import { importTransactions } from '../helpers/feeds.js';
import { sendSettlementRequest } from '../helpers/money-flow.js';
import {
  buildRandomRow,
  createParties,
  purchasesArbitrary,
  rowArbitrary,
} from '../helpers/random-feeds.js';

const DONATION_KEYS = [
  'localDate',
  'purchaseCents',
  'multiplier',
  'donationCents',
  'refundedCents',
  'netDonationCents',
  'status',
];

const app = await createTestApp();

/** Sends each of `uploads` for new parties, and returns their donations and totals. */
async function getOutcome(purchases, uploads) {
  const { supporters, merchants } = await createParties(app);
  const [merchant] = merchants;
  for (const rows of uploads) {
    const feedRows = rows.map(
      row => buildRandomRow({ purchases, supporters, merchant }, row).feedRow,
    );
    await importTransactions(app, merchant, feedRows);
  }
  const supporterOutcomes = await Promise.all(
    supporters.map(async ({ user, charity }) => ({
      charityTotalCents: (await getCharity(app, charity)).totalCents,
      donations: sortBy(await listDonations(app, user), DONATION_KEYS).map(
        donation => pick(donation, DONATION_KEYS),
      ),
    })),
  );
  const settlement = (await sendSettlementRequest(app, merchant)).json();
  return { supporterOutcomes, billedCents: settlement.totalCents };
}

test('gives the same donations and bill in any upload order', async () => {
  const property = fc.asyncProperty(
    purchasesArbitrary,
    fc.array(fc.record({ row: rowArbitrary, sortKey: fc.nat(1000) }), {
      minLength: 2,
      maxLength: 24,
      size: 'max',
    }),
    fc.integer({ min: 1, max: 6 }),
    async (purchases, entries, rowsPerUpload) => {
      const rows = entries.map(({ row }) => row);
      const shuffledRows = sortBy(entries, 'sortKey').map(({ row }) => row);

      assert.deepEqual(
        await getOutcome(purchases, chunk(shuffledRows, rowsPerUpload)),
        await getOutcome(purchases, [rows]),
      );
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 20, unbiased: true });
});
