import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { removeCard } from '../helpers/cards.js';
import {
  buildClaimBody,
  checkPurchase,
  createClaimScenario,
} from '../helpers/claims.js';
import {
  createSupporter,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

beforeEach(() => app.clock.setTime('2026-11-19T20:00:00Z'));

test('reports a date before the card was linked', async () => {
  const scenario = await createClaimScenario(app);

  const check = await checkPurchase(app, scenario, {
    purchaseDate: '2026-11-18',
  });

  assert.equal(check.outcome, 'card_not_linked');
});

test('reports a card that was never linked, with what linking it would raise', async () => {
  const scenario = await createClaimScenario(app);

  const check = await checkPurchase(app, scenario, { cardId: undefined });

  assert.equal(check.outcome, 'card_not_linked');
  assert.equal(check.nextDonationCents, 120);
});

test('gives the link time of a card that was linked on the purchase date', async () => {
  const scenario = await createClaimScenario(app);

  const check = await checkPurchase(app, scenario, {
    purchaseDate: '2026-11-19',
  });

  assert.equal(check.cardLinkedAt, '2026-11-19T20:00:00.000Z');
});

test('reports an expired card with its last valid date', async () => {
  const scenario = await createClaimScenario(app, {
    cardFields: { expMonth: 11, expYear: 2026 },
  });
  app.clock.setTime('2026-12-02T20:00:00Z');

  const check = await checkPurchase(app, scenario, {
    purchaseDate: '2026-12-01',
  });

  assert.equal(check.outcome, 'card_expired');
  assert.equal(check.cardExpiredOn, '2026-11-30');
});

test('reports a card that was removed before its expiry as not linked', async () => {
  const scenario = await createClaimScenario(app, {
    cardFields: { expMonth: 11, expYear: 2026 },
  });
  await removeCard(app, scenario.user, scenario.card);
  app.clock.setTime('2026-12-02T20:00:00Z');

  const check = await checkPurchase(app, scenario, {
    purchaseDate: '2026-12-01',
  });

  assert.equal(check.outcome, 'card_not_linked');
});

test('finds a purchase on a card that was removed afterwards', async () => {
  const scenario = await createClaimScenario(app);
  await importPurchase(app, scenario.merchant, { card: scenario.card });
  app.clock.advance({ days: 1 });
  await removeCard(app, scenario.user, scenario.card);

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'counted');
});

test('answers the same whether or not a purchase was made before linking', async () => {
  const scenario = await createClaimScenario(app);
  const { merchant, card } = scenario;
  await importPurchase(app, merchant);
  const checkWithoutPurchase = await checkPurchase(app, scenario, {
    purchaseDate: '2026-11-19',
  });

  await importPurchase(app, merchant, {
    card,
    occurredAt: '2026-11-19T19:00:00Z',
  });

  assert.deepEqual(
    await checkPurchase(app, scenario, { purchaseDate: '2026-11-19' }),
    checkWithoutPurchase,
  );
});

test('reveals nothing that the previous account did with the card that day', async () => {
  const { user, merchant, card } = await createClaimScenario(app);
  await importPurchase(app, merchant, { card });
  app.clock.advance({ hours: 1 });
  await removeCard(app, user, card);
  const nextHolder = await createSupporterWithCard(app, {
    cardFields: { fingerprint: card.fingerprint },
  });

  const check = await checkPurchase(app, {
    user: nextHolder.user,
    body: buildClaimBody(app, { merchant, card: nextHolder.card }),
  });

  assert.equal(check.outcome, 'awaiting_feed');
  assert.deepEqual(check.donations, []);
});

test("refuses another user's card with 404", async () => {
  const { body } = await createClaimScenario(app);

  const response = await sendRequest(
    app,
    await createSupporter(app),
    'POST /donation-claims/check',
    body,
  );

  assert.equal(response.statusCode, 404);
});
