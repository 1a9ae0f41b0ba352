import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startStripeServer } from '../helpers/stripe-server.js';

const stripe = await startStripeServer();
const provider = stripe.createProvider();

async function createSetup() {
  return provider.createSetup(await provider.createCustomer());
}

test('creates a SetupIntent that allows cards only', async () => {
  const setupIntent = stripe.getObject(await provider.createSetup('cus_1'));

  assert.deepEqual(setupIntent, {
    id: setupIntent.id,
    client_secret: setupIntent.client_secret,
    status: 'requires_payment_method',
    customer: 'cus_1',
    'allowed_payment_method_types[0]': 'card',
    usage: 'on_session',
  });
});

test('reads a card', async () => {
  const setupId = await provider.createSetup('cus_1');
  const paymentMethodId = stripe.confirmSetup(setupId, {
    fingerprint: 'Xt5EWLLDS7FJjR1c',
  });

  assert.deepEqual(await provider.findCard(paymentMethodId), {
    customerId: 'cus_1',
    fingerprint: 'Xt5EWLLDS7FJjR1c',
    brand: 'visa',
    last4: '4242',
    expMonth: 8,
    expYear: 2035,
  });
});

test('finds no card for an unknown payment method', async () => {
  assert.equal(await provider.findCard('pm_unknown'), undefined);
});

test('treats a second detach as a success', async () => {
  const paymentMethodId = stripe.confirmSetup(await createSetup());
  await provider.detachPaymentMethod(paymentMethodId);

  await provider.detachPaymentMethod(paymentMethodId);

  assert.equal(stripe.getObject(paymentMethodId).customer, null);
});

test('treats a second customer deletion as a success', async () => {
  const customerId = await provider.createCustomer();
  await provider.deleteCustomer(customerId);

  await provider.deleteCustomer(customerId);

  assert.equal(stripe.getObject(customerId).deleted, true);
});

test('cancels an open setup, and accepts a second close', async () => {
  const setupId = await createSetup();
  await provider.closeSetup(setupId);

  assert.equal(await provider.closeSetup(setupId), null);
  assert.equal(stripe.getObject(setupId).status, 'canceled');
});
