import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import Papa from 'papaparse';
import { createTestApp } from '../helpers/app.js';
import { createCharity, createFeedScenario } from '../helpers/factories.js';
import {
  buildPurchase,
  importPurchase,
  importTransactions,
} from '../helpers/feeds.js';
import { sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function exportDonations(user, query = '') {
  const response = await sendRequest(
    app,
    user,
    `GET /donations/export${query}`,
  );
  assert.equal(response.headers['content-type'], 'text/csv; charset=utf-8');
  return Papa.parse(response.body, { header: true, skipEmptyLines: true }).data;
}

test("exports the net donation, at the merchant's local time", async () => {
  const { user, card, merchant } = await createFeedScenario(app, {
    charity: await createCharity(app, { name: 'Niños, Inc.' }),
    merchantFields: { name: 'Café "Rye"', rateBps: 250 },
  });
  await importPurchase(app, merchant, { card, refundedCents: 1000 });

  const [{ Reference: reference, ...row }] = await exportDonations(user);

  assert.match(reference, /^NK-0000-\d{4}$/);
  assert.deepEqual(row, {
    Date: '2026-11-19',
    Time: '09:00',
    Merchant: 'Café "Rye"',
    Charity: 'Niños, Inc.',
    'Purchase (USD)': '40.00',
    'Refunded (USD)': '10.00',
    'Rate applied (%)': '2.5',
    'Double day': 'No',
    'Donation (USD)': '0.75',
    Status: 'Pending',
  });
});

test('keeps a name that starts with = as text', async () => {
  const { user, card, merchant } = await createFeedScenario(app, {
    merchantFields: { name: '=1+1' },
  });
  await importPurchase(app, merchant, { card });

  const [row] = await exportDonations(user);

  assert.equal(row.Merchant, "'=1+1");
});

test('exports more donations than one page holds', async () => {
  const { user, card, merchant } = await createFeedScenario(app);
  await importTransactions(
    app,
    merchant,
    times(150, () => buildPurchase(app, { card })),
  );

  assert.equal((await exportDonations(user)).length, 150);
});

test('exports only the requested year', async () => {
  const { user, card, merchant } = await createFeedScenario(app);
  await importPurchase(app, merchant, { card });

  assert.deepEqual(await exportDonations(user, '?year=2025'), []);
});
