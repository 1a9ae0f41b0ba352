import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { extractText } from 'unpdf';
import { createTestApp } from '../helpers/app.js';
import {
  createCharity,
  createMerchant,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { buildPurchase, importTransactions } from '../helpers/feeds.js';
import {
  collectBalance,
  createPendingDonation,
  issueBatch,
  issueSettlement,
  refundPurchase,
} from '../helpers/money-flow.js';
import { ADMIN, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

/** Settles and pays out a 40.00 purchase of which 10.00 was refunded. */
async function createStatements({ merchantName, charityName } = {}) {
  const donation = await createPendingDonation(app, {
    merchant: await createMerchant(app, { name: merchantName ?? 'Bakery' }),
    charity: await createCharity(app, { name: charityName ?? 'Pantry' }),
  });
  await refundPurchase(app, donation, { amountCents: 1000 });
  const settlement = await collectBalance(app, donation.merchant);
  const { payouts } = await issueBatch(app);
  return {
    ...donation,
    settlementPath: `/admin/settlements/${settlement.id}`,
    payoutPath: `/admin/payouts/${payouts[0].id}`,
  };
}

function downloadStatement(path, extension) {
  return sendRequest(app, ADMIN, `GET ${path}/statement.${extension}`);
}

/** Returns the lines without their first three columns, which hold ids and the date. */
async function readCsvLines(path) {
  const { body } = await downloadStatement(path, 'csv');
  return body
    .trim()
    .split('\r\n')
    .map(line => line.split(',').slice(3).join());
}

async function readPdfPages(path) {
  const { rawPayload } = await downloadStatement(path, 'pdf');
  return (await extractText(new Uint8Array(rawPayload))).text;
}

test("lists each entry in a settlement's CSV, with a credit as a negative number", async () => {
  const { settlementPath } = await createStatements();

  assert.deepEqual(await readCsvLines(settlementPath), [
    'Type,Merchant,Purchase (USD),Rate (%),Amount (USD)',
    'Donation,Bakery,40.00,3,1.20',
    'Refund,Bakery,,3,-0.30',
  ]);
});

test("keeps names that look like formulas as text in a payout's CSV", async () => {
  const { payoutPath } = await createStatements({
    merchantName: '=SUM(A1)',
    charityName: '@Home;=1',
  });

  const [, firstLine] = await readCsvLines(payoutPath);

  assert.equal(firstLine, 'Donation,"\'@Home;=1",\'=SUM(A1),1.20');
});

test("shows the payment in a settlement's PDF", async () => {
  const { settlementPath } = await createStatements();

  const [page] = await readPdfPages(settlementPath);

  assert.match(page, /Status Paid Nov 19, 2026\nReference ACH 1/);
});

test("shows the totals in a settlement's PDF", async () => {
  const { settlementPath } = await createStatements();

  const [page] = await readPdfPages(settlementPath);

  assert.match(page, /Total 1 \$40\.00 \$1\.20 -\$0\.30 \$0\.90/);
});

test('renders accented names in a PDF', async () => {
  const { payoutPath } = await createStatements({
    merchantName: 'Phở Nguyễn',
    charityName: 'Fundación Łódź',
  });

  const [page] = await readPdfPages(payoutPath);

  assert.match(page, /Fundación Łódź.*Phở Nguyễn 1 \$1\.20/s);
});

test('marks the characters that the PDF font lacks', async () => {
  const { payoutPath } = await createStatements({
    merchantName: '金龍 Noodles',
  });

  const [page] = await readPdfPages(payoutPath);

  assert.match(page, /\[…\] Noodles/);
});

test('repeats the table header and numbers the pages of a long PDF', async () => {
  const merchant = await createMerchant(app);
  const supporters = await Promise.all(
    times(30, () => createSupporterWithCard(app)),
  );
  const purchases = supporters.map(({ card }) => buildPurchase(app, { card }));
  await importTransactions(app, merchant, purchases);
  const { id } = await issueSettlement(app, merchant);

  const pages = await readPdfPages(`/admin/settlements/${id}`);

  assert.match(pages[1], /^Charity Tax ID.*Total 30 \$36\.00.*Page 2 of 2$/s);
});

test('identifies the supporter in no file', async () => {
  const { user, card, purchase, settlementPath, payoutPath } =
    await createStatements();

  const text = [
    await readCsvLines(settlementPath),
    await readCsvLines(payoutPath),
    await readPdfPages(settlementPath),
    await readPdfPages(payoutPath),
  ].join();

  const identifiers = [
    user.displayName,
    user.email,
    card.fingerprint,
    card.last4,
    purchase.feedRef,
  ];
  assert.deepEqual(
    identifiers.filter(identifier => text.includes(identifier)),
    [],
  );
});

test('answers 404 for an unknown payout', async () => {
  const response = await downloadStatement('/admin/payouts/999999', 'pdf');

  assert.equal(response.json().message, 'Payout 999999 not found');
});
