import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakePaymentProvider } from '../../dev/fake-payments/provider.js';
import { createTestApp } from '../helpers/app.js';
import { createPaymentMethod } from '../helpers/cards.js';
import { createSupporter } from '../helpers/factories.js';
import { requestJson } from '../helpers/requests.js';

async function createSetup(provider) {
  return provider.createSetup(await provider.createCustomer());
}

for (const [cardNumber, message] of [
  ['4000000000000002', 'Your card was declined.'],
  ['4242424242424241', 'Your card number is incorrect.'],
]) {
  test(`refuses ${cardNumber}: ${message}`, async () => {
    const provider = createFakePaymentProvider();
    const setupId = await createSetup(provider);

    assert.throws(() => provider.confirmSetup({ setupId, cardNumber }), {
      statusCode: 402,
      message,
    });
  });
}

test('accepts the setup id of an earlier run', async () => {
  const setupId = await createFakePaymentProvider().createSetup('cus_earlier');
  const provider = createFakePaymentProvider();

  const paymentMethodId = provider.confirmSetup({
    setupId,
    cardNumber: '4242 4242 4242 4242',
    expMonth: 8,
    expYear: 2029,
  });

  assert.deepEqual(await provider.findCard(paymentMethodId), {
    customerId: 'cus_earlier',
    fingerprint: 'fp477bba133c1822',
    brand: 'visa',
    last4: '4242',
    expMonth: 8,
    expYear: 2029,
  });
});

test('finds the payment method of an earlier run', async () => {
  const earlierProvider = createFakePaymentProvider();
  const paymentMethodId = earlierProvider.confirmSetup({
    setupId: await earlierProvider.createSetup('cus_earlier'),
    cardNumber: '4242424242424242',
    expMonth: 8,
    expYear: 2029,
  });

  const card = await createFakePaymentProvider().findCard(paymentMethodId);

  assert.equal(card.customerId, 'cus_earlier');
});

test('GET /dev/payment-methods/{id} takes the longest id that the fake issues', async testContext => {
  const app = await createTestApp({ testContext });
  const paymentMethodId = await createPaymentMethod(
    app,
    await createSupporter(app),
    { cardNumber: '5555555555554444' },
  );

  const body = await requestJson(
    app,
    null,
    `GET /dev/payment-methods/${paymentMethodId}`,
  );

  assert.deepEqual(body, { isAttached: true });
});
