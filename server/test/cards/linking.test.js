import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRow } from '../../src/lib/database.js';
import { TERMS_VERSION } from '../../src/modules/legal/version.js';
import { createTestApp } from '../helpers/app.js';
import {
  createPaymentMethod,
  generateCardNumber,
  linkCard,
  linkCards,
  listCards,
  postCard,
  removeCard,
} from '../helpers/cards.js';
import { createSupporter } from '../helpers/factories.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

test('links a card with the details that the provider holds', async () => {
  app.clock.setTime('2026-11-19T17:00:00Z');
  const user = await createSupporter(app);
  const paymentMethodId = await createPaymentMethod(app, user, {
    cardNumber: '4242424242424242',
    expMonth: 8,
    expYear: 2029,
  });

  const response = await postCard(app, user, paymentMethodId);

  assert.equal(response.statusCode, 201);
  assert.deepEqual(await listCards(app, user), [
    {
      id: response.json().id,
      userId: user.id,
      providerPaymentMethodId: paymentMethodId,
      fingerprint: 'fp477bba133c1822',
      brand: 'visa',
      last4: '4242',
      expMonth: 8,
      expYear: 2029,
      status: 'active',
      createdAt: '2026-11-19T17:00:00.000Z',
      removedAt: null,
    },
  ]);
});

test('opens no card form without consent', async () => {
  const user = await createSupporter(app);

  const response = await sendRequest(app, user, 'POST /cards/setup', {
    hasConsent: false,
  });

  assert.equal(
    response.json().message,
    'hasConsent must be true, received false',
  );
});

test('records the time of consent and the terms version', async () => {
  const user = await createSupporter(app);
  const consentedAt = app.clock.now();
  const paymentMethodId = await createPaymentMethod(app, user);
  app.clock.advance({ minutes: 2 });

  await postCard(app, user, paymentMethodId);

  const period = await queryRow(
    app.pool,
    'SELECT consented_at, terms_version FROM card_periods WHERE user_id = $1',
    [user.id],
  );
  assert.deepEqual(period, { consentedAt, termsVersion: TERMS_VERSION });
});

test('stores a JCB card with the brand other', async () => {
  const user = await createSupporter(app);

  const card = await linkCard(app, user, { cardNumber: '3566002020360505' });

  assert.equal(card.brand, 'other');
});

test('keeps a payment method attached when it is posted twice', async () => {
  const user = await createSupporter(app);
  const card = await linkCard(app, user);

  const response = await postCard(app, user, card.providerPaymentMethodId);
  await runQueuedJobs(app);

  assert.deepEqual(response.json(), card);
  assert.ok(app.paymentProvider.isAttached(card.providerPaymentMethodId));
});

test('refuses and detaches a card that is active on another account', async () => {
  const cardNumber = generateCardNumber();
  await linkCard(app, await createSupporter(app), { cardNumber });
  const user = await createSupporter(app);
  const paymentMethodId = await createPaymentMethod(app, user, { cardNumber });

  const response = await postCard(app, user, paymentMethodId);
  await runQueuedJobs(app);

  assert.equal(response.statusCode, 409);
  assert.equal(
    response.json().message,
    'This card is linked to another account',
  );
  assert.deepEqual(await listCards(app, user), []);
  assert.equal(app.paymentProvider.isAttached(paymentMethodId), false);
});

test('links a card that another account has removed', async () => {
  const cardNumber = generateCardNumber();
  const firstUser = await createSupporter(app);
  await removeCard(
    app,
    firstUser,
    await linkCard(app, firstUser, { cardNumber }),
  );

  const card = await linkCard(app, await createSupporter(app), { cardNumber });

  assert.equal(card.status, 'active');
});

test('refuses and detaches a sixth active card', async () => {
  const user = await createSupporter(app);
  await linkCards(app, user, 5);
  const paymentMethodId = await createPaymentMethod(app, user);

  const response = await postCard(app, user, paymentMethodId);
  await runQueuedJobs(app);

  assert.equal(response.json().code, 'card_limit_reached');
  assert.equal(app.paymentProvider.isAttached(paymentMethodId), false);
});

test('refuses a card whose expiry month has passed', async () => {
  const user = await createSupporter(app);
  const paymentMethodId = await createPaymentMethod(app, user, {
    expMonth: 10,
    expYear: 2026,
  });

  const response = await postCard(app, user, paymentMethodId);

  assert.equal(response.json().code, 'card_expired');
});

test('neither links nor detaches the payment method of another user', async () => {
  const owner = await createSupporter(app);
  const paymentMethodId = await createPaymentMethod(app, owner);
  const otherUser = await createSupporter(app);
  await linkCard(app, otherUser);

  const response = await postCard(app, otherUser, paymentMethodId);
  await runQueuedJobs(app);

  assert.equal(response.statusCode, 404);
  assert.equal(app.paymentProvider.isAttached(paymentMethodId), true);
});

test('refuses an unknown payment method from a user with no customer', async () => {
  const response = await postCard(
    app,
    await createSupporter(app),
    'pm_unknown',
  );

  assert.equal(response.json().code, 'payment_method_not_found');
});
