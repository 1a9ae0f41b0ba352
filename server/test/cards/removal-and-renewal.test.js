import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createCardholder,
  createPaymentMethod,
  earnsDonation,
  linkCard,
  linkCards,
  listCards,
  postCard,
  removeCard,
} from '../helpers/cards.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();
const merchant = await createMerchant(app);

test('leaves a removed card out of the list', async () => {
  const { user, card } = await createCardholder(app);

  await removeCard(app, user, card);

  assert.deepEqual(await listCards(app, user), []);
});

test('detaches a removed card', async () => {
  const { user, card } = await createCardholder(app);

  await removeCard(app, user, card);
  await runQueuedJobs(app);

  assert.equal(
    app.paymentProvider.isAttached(card.providerPaymentMethodId),
    false,
  );
});

test('pages removed cards after active ones with includeRemoved', async () => {
  const { user, card } = await createCardholder(app);
  await removeCard(app, user, card);
  await linkCard(app, user);
  const route = 'GET /cards?includeRemoved=true&limit=1';

  const firstPage = await requestJson(app, user, route);
  const secondPage = await requestJson(
    app,
    user,
    `${route}&cursor=${firstPage.nextCursor}`,
  );

  assert.equal(firstPage.items[0].status, 'active');
  assert.equal(secondPage.items[0].status, 'removed');
});

test('accepts a repeated removal', async () => {
  const { user, card } = await createCardholder(app);
  await removeCard(app, user, card);

  const response = await sendRequest(app, user, `DELETE /cards/${card.id}`);

  assert.equal(response.statusCode, 204);
});

test('answers 404 for the card of another user', async () => {
  const { card } = await createCardholder(app);
  const otherUser = await createSupporter(app);

  const response = await sendRequest(
    app,
    otherUser,
    `DELETE /cards/${card.id}`,
  );

  assert.equal(response.statusCode, 404);
});

test('refuses a payment method whose detach is still queued', async () => {
  const { user, card } = await createCardholder(app);
  await removeCard(app, user, card);

  const response = await postCard(app, user, card.providerPaymentMethodId);

  assert.equal(response.json().code, 'payment_method_not_found');
});

test('re-adds a card in its row, with the new expiry and payment method', async () => {
  const { user, card, cardNumber } = await createCardholder(app);
  await removeCard(app, user, card);
  const expiry = { expMonth: 3, expYear: 2040 };
  const paymentMethodId = await createPaymentMethod(app, user, {
    cardNumber,
    ...expiry,
  });

  await postCard(app, user, paymentMethodId);

  assert.deepEqual(await listCards(app, user), [
    { ...card, ...expiry, providerPaymentMethodId: paymentMethodId },
  ]);
});

test('earns before a removal and after re-adding, and not in between', async () => {
  app.clock.setTime('2026-12-01T12:00:00Z');
  const { user, card, cardNumber } = await createCardholder(app);
  app.clock.setTime('2026-12-03T12:00:00Z');
  await removeCard(app, user, card);
  app.clock.setTime('2026-12-05T12:00:00Z');
  await linkCard(app, user, { cardNumber });

  const earnsAt = occurredAt =>
    earnsDonation(app, merchant, { card, occurredAt });

  assert.equal(await earnsAt('2026-12-03T11:59:59Z'), true);
  assert.equal(await earnsAt('2026-12-03T12:00:00Z'), false);
  assert.equal(await earnsAt('2026-12-05T12:00:00Z'), true);
});

test('renews an active card at the limit of 5', async () => {
  const { user, card, cardNumber } = await createCardholder(app);
  await linkCards(app, user, 4);

  const renewedCard = await linkCard(app, user, { cardNumber, expYear: 2040 });

  assert.deepEqual([renewedCard.id, renewedCard.expYear], [card.id, 2040]);
});

test('detaches only the previous payment method of a renewed card', async () => {
  const { user, card, cardNumber } = await createCardholder(app);

  const renewedCard = await linkCard(app, user, { cardNumber });
  await runQueuedJobs(app);

  const { isAttached } = app.paymentProvider;
  assert.equal(isAttached(card.providerPaymentMethodId), false);
  assert.equal(isAttached(renewedCard.providerPaymentMethodId), true);
});

test('refuses to re-add a removed card at the limit of 5', async () => {
  const { user, card, cardNumber } = await createCardholder(app);
  await removeCard(app, user, card);
  await linkCards(app, user, 5);
  const paymentMethodId = await createPaymentMethod(app, user, { cardNumber });

  const response = await postCard(app, user, paymentMethodId);

  assert.equal(response.json().code, 'card_limit_reached');
});

test('renews a card on an instance whose clock is behind', async () => {
  const { user, card, cardNumber } = await createCardholder(app);
  app.clock.advance({ seconds: -5 });

  const renewedCard = await linkCard(app, user, { cardNumber });

  assert.equal(renewedCard.id, card.id);
});
