import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { getLatestDonation } from '../helpers/donations.js';
import { createFeedScenario, createSupporter } from '../helpers/factories.js';
import {
  buildRefund,
  importPurchase,
  importTransactions,
  importVoidedPurchase,
} from '../helpers/feeds.js';
import { collectBalance } from '../helpers/money-flow.js';
import { sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

test('names the card that made the purchase', async () => {
  const { user, card, merchant } = await createFeedScenario(app, {
    cardFields: { brand: 'amex', last4: '0005' },
  });
  await importPurchase(app, merchant, { card });

  const donation = await getLatestDonation(app, user);

  assert.equal(donation.cardBrand, 'amex');
  assert.equal(donation.cardLast4, '0005');
});

test('lists the match, a partial refund and the settlement in order', async () => {
  app.clock.setTime('2026-11-19T17:00:00Z');
  const { user, card, merchant } = await createFeedScenario(app);
  const purchase = await importPurchase(app, merchant, { card });
  app.clock.advance({ days: 1 });
  await importTransactions(app, merchant, [
    buildRefund(app, purchase, { amountCents: 1000 }),
  ]);
  app.clock.advance({ days: 1 });
  await collectBalance(app, merchant);

  const { statusHistory } = await getLatestDonation(app, user);

  assert.deepEqual(statusHistory, [
    {
      status: 'pending',
      cause: 'purchase',
      changedAt: '2026-11-19T17:00:00.000Z',
      refundedCents: 0,
      netDonationCents: 120,
    },
    {
      status: 'pending',
      cause: 'refund',
      changedAt: '2026-11-20T17:00:00.000Z',
      refundedCents: 1000,
      netDonationCents: 90,
    },
    {
      status: 'confirmed',
      cause: 'settlement',
      changedAt: '2026-11-21T17:00:00.000Z',
      refundedCents: 1000,
      netDonationCents: 90,
    },
  ]);
});

test('ends the history of a voided donation with the void', async () => {
  const { user, card, merchant } = await createFeedScenario(app);
  await importVoidedPurchase(app, merchant, { card });

  const { statusHistory } = await getLatestDonation(app, user);

  assert.equal(statusHistory.at(-1).cause, 'void');
  assert.equal(statusHistory.at(-1).status, 'reversed');
});

test("refuses another user's donation with 404", async () => {
  const { user, card, merchant } = await createFeedScenario(app);
  await importPurchase(app, merchant, { card });
  const { id } = await getLatestDonation(app, user);

  const response = await sendRequest(
    app,
    await createSupporter(app),
    `GET /donations/${id}`,
  );

  assert.equal(response.statusCode, 404);
});
