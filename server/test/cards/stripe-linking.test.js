import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  listCards,
  postCard,
  removeCard,
  startCardSetup,
} from '../helpers/cards.js';
import { createSupporter } from '../helpers/factories.js';
import { runQueuedJobs, runTask } from '../helpers/jobs.js';
import { sendRequest } from '../helpers/requests.js';
import { startStripeServer } from '../helpers/stripe-server.js';

const UNAVAILABLE_REFUSAL = {
  code: 'payment_provider_unavailable',
  message: 'We couldn’t reach our payment provider. Try again in a moment.',
};

const stripe = await startStripeServer();
const app = await createTestApp({ paymentProvider: stripe.createProvider() });

async function openForm() {
  const user = await createSupporter(app);
  return { user, ...(await startCardSetup(app, user)) };
}

async function completeForm(cardFields) {
  const { user, setupId } = await openForm();
  return { user, paymentMethodId: stripe.confirmSetup(setupId, cardFields) };
}

function isAttached(paymentMethodId) {
  return stripe.getObject(paymentMethodId).customer !== null;
}

async function expireSetups() {
  app.clock.advance({ hours: 1 });
  await runTask(app, 'closeExpiredCardSetups');
  await runQueuedJobs(app);
}

/** Runs `callback` during `fault`. The client's timeout is short only while no response can arrive. */
async function runDuringFault(fault, callback) {
  const clientOptions = fault === 'timeout' ? { timeout: 50 } : {};
  Object.assign(app.paymentProvider, stripe.createProvider(clientOptions));
  stripe.setFault(fault);
  try {
    return await callback();
  } finally {
    stripe.setFault(null);
    Object.assign(app.paymentProvider, stripe.createProvider());
  }
}

test('serves the Elements page with the client secret', async () => {
  const { setupId, formPath } = await openForm();

  const response = await app.inject(formPath);

  const clientSecret = stripe.getObject(setupId).client_secret;
  assert.ok(response.body.includes(`data-client-secret="${clientSecret}"`));
});

test('allows the sources of Stripe.js on the Elements page', async () => {
  const { formPath } = await openForm();

  const { headers } = await app.inject(formPath);

  const directives = headers['content-security-policy'].split(';');
  assert.deepEqual(
    directives.filter(directive => directive.includes('stripe')),
    [
      "connect-src 'self' https://api.stripe.com",
      "script-src 'self' https://js.stripe.com https://*.js.stripe.com",
      'frame-src https://js.stripe.com https://*.js.stripe.com https://hooks.stripe.com',
    ],
  );
});

test('answers 404 for a form that is an hour old', async () => {
  const { formPath } = await openForm();
  app.clock.advance({ hours: 1 });

  assert.equal((await app.inject(formPath)).statusCode, 404);
});

test('refuses the payment method of a declined card', async () => {
  const { user, setupId } = await openForm();

  const response = await postCard(app, user, stripe.declineSetup(setupId));

  assert.equal(response.json().code, 'payment_method_not_found');
});

for (const [description, cardFields] of [
  ['a card with a null fingerprint', { fingerprint: null }],
  ['a card from a wallet', { wallet: { type: 'apple_pay' } }],
]) {
  test(`refuses and detaches ${description}`, async () => {
    const { user, paymentMethodId } = await completeForm(cardFields);

    const response = await postCard(app, user, paymentMethodId);
    await runQueuedJobs(app);

    assert.equal(response.json().code, 'card_not_supported');
    assert.equal(isAttached(paymentMethodId), false);
  });
}

test('detaches a card that the app never posts', async () => {
  const { paymentMethodId } = await completeForm();

  await expireSetups();

  assert.equal(isAttached(paymentMethodId), false);
});

test('keeps a linked card attached when its setup expires', async () => {
  const { user, paymentMethodId } = await completeForm();
  await postCard(app, user, paymentMethodId);

  await expireSetups();

  assert.equal(isAttached(paymentMethodId), true);
});

for (const fault of ['timeout', 401, 429, 500]) {
  test(`${fault} while opening the form: answers 503`, async () => {
    const user = await createSupporter(app);

    const response = await runDuringFault(fault, () =>
      sendRequest(app, user, 'POST /cards/setup', { hasConsent: true }),
    );

    assert.equal(response.statusCode, 503);
    assert.deepEqual(response.json(), UNAVAILABLE_REFUSAL);
  });

  test(`${fault} while linking: a retry links the card`, async () => {
    const { user, paymentMethodId } = await completeForm();
    const sendLinkRequest = () => postCard(app, user, paymentMethodId);

    const failedResponse = await runDuringFault(fault, sendLinkRequest);
    const retryResponse = await sendLinkRequest();

    assert.deepEqual(failedResponse.json(), UNAVAILABLE_REFUSAL);
    assert.equal(retryResponse.statusCode, 201);
  });

  test(`${fault} while linking: leaves no orphaned card`, async () => {
    const { user, paymentMethodId } = await completeForm();
    await runDuringFault(fault, () => postCard(app, user, paymentMethodId));

    await expireSetups();

    assert.deepEqual(await listCards(app, user), []);
    assert.equal(isAttached(paymentMethodId), false);
  });

  test(`${fault} while removing: only delays the detach`, async () => {
    const { user, paymentMethodId } = await completeForm();
    const card = (await postCard(app, user, paymentMethodId)).json();

    await runDuringFault(fault, async () => {
      await removeCard(app, user, card);
      await runQueuedJobs(app);
    });
    assert.deepEqual(await listCards(app, user), []);
    assert.equal(isAttached(paymentMethodId), true);

    await runQueuedJobs(app);
    assert.equal(isAttached(paymentMethodId), false);
  });
}
