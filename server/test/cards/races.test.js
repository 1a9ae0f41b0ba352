import assert from 'node:assert/strict';
import { test } from 'node:test';
import countBy from 'lodash-es/countBy.js';
import times from 'lodash-es/times.js';
import { createSecondInstance, createTestApp } from '../helpers/app.js';
import {
  createCardholder,
  createPaymentMethod,
  generateCardNumber,
  listCards,
  postCard,
  removeCard,
  startCardSetup,
} from '../helpers/cards.js';
import { createSupporter } from '../helpers/factories.js';
import { runQueuedJobs } from '../helpers/jobs.js';

const TRIAL_COUNT = 10;

const app = await createTestApp();

/** Posts one new payment method for each of `users` at once, alternating between `instances`. */
async function linkConcurrently(instances, users, cardFields) {
  const paymentMethodIds = await Promise.all(
    users.map(user => createPaymentMethod(app, user, cardFields)),
  );
  const responses = await Promise.all(
    users.map((user, index) =>
      postCard(instances[index % 2], user, paymentMethodIds[index]),
    ),
  );
  return { paymentMethodIds, statusCounts: countBy(responses, 'statusCode') };
}

async function assertOnlyLinkedCardsAttached(user, paymentMethodIds) {
  await runQueuedJobs(app);
  const cards = await listCards(app, user);
  assert.deepEqual(
    paymentMethodIds.filter(app.paymentProvider.isAttached).sort(),
    cards.map(card => card.providerPaymentMethodId).sort(),
  );
}

test('links 5 of 20 concurrent cards across two instances', async testContext => {
  const instances = [app, await createSecondInstance(app, testContext)];
  const user = await createSupporter(app);

  const result = await linkConcurrently(instances, Array(20).fill(user));

  assert.deepEqual(result.statusCounts, { 201: 5, 409: 15 });
  await assertOnlyLinkedCardsAttached(user, result.paymentMethodIds);
});

test('gives a card to one of four accounts that link it at once', async testContext => {
  const instances = [app, await createSecondInstance(app, testContext)];

  for (let trial = 0; trial < TRIAL_COUNT; trial += 1) {
    const users = await Promise.all(times(4, () => createSupporter(app)));
    const cardNumber = generateCardNumber();

    const result = await linkConcurrently(instances, users, { cardNumber });

    assert.deepEqual(result.statusCounts, { 201: 1, 409: 3 });
  }
});

test('keeps one payment method from concurrent renewals', async testContext => {
  const instances = [app, await createSecondInstance(app, testContext)];
  const { user, cardNumber } = await createCardholder(app);

  const result = await linkConcurrently(instances, Array(6).fill(user), {
    cardNumber,
  });

  assert.deepEqual(result.statusCounts, { 201: 6 });
  await assertOnlyLinkedCardsAttached(user, result.paymentMethodIds);
});

test('agrees with the provider after a removal races a renewal', async testContext => {
  const secondInstance = await createSecondInstance(app, testContext);

  for (let trial = 0; trial < TRIAL_COUNT; trial += 1) {
    const { user, card, cardNumber } = await createCardholder(app);
    const paymentMethodId = await createPaymentMethod(app, user, {
      cardNumber,
    });

    await Promise.all([
      postCard(app, user, paymentMethodId),
      removeCard(secondInstance, user, card),
    ]);

    await assertOnlyLinkedCardsAttached(user, [
      card.providerPaymentMethodId,
      paymentMethodId,
    ]);
  }
});

test('keeps one provider customer from concurrent first setups', async ({
  mock,
}) => {
  const creation = mock.method(app.paymentProvider, 'createCustomer').mock;
  const deletion = mock.method(app.paymentProvider, 'deleteCustomer').mock;
  const user = await createSupporter(app);

  await Promise.all(times(5, () => startCardSetup(app, user)));
  await runQueuedJobs(app);

  assert.equal(creation.callCount() - deletion.callCount(), 1);
});
