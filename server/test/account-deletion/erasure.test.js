import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { getProfileStatus, postForm, signIn, signUp } from '../helpers/auth.js';
import {
  createCardholder,
  createPaymentMethod,
  linkCard,
  listCards,
  removeCard,
} from '../helpers/cards.js';
import { addCharity, getCharity } from '../helpers/charities.js';
import {
  findTablesContaining,
  findTablesWithUserId,
} from '../helpers/database-scan.js';
import { listDonations } from '../helpers/donations.js';
import {
  createCharity,
  createMerchant,
  createSupporter,
} from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { followMerchant } from '../helpers/merchants.js';
import { updatePrefs } from '../helpers/notifications.js';
import { ADMIN, requestJson } from '../helpers/requests.js';

const app = await createTestApp();
const merchant = await createMerchant(app);

function deleteAccount(user) {
  return requestJson(app, user, 'DELETE /me');
}

/** A supporter with two 1.20 donations who has used every feature that stores their data. */
async function createSupporterWithHistory(fields) {
  const user = await signUp(app, fields);
  const charity = await createCharity(app);
  await addCharity(app, user, charity);
  await followMerchant(app, user, merchant);
  await updatePrefs(app, user, { pushToken: `push-token-${user.id}` });
  await postForm(app, '/auth/forgot-password', user);

  const cards = [await linkCard(app, user), await linkCard(app, user)];
  for (const card of cards) {
    const purchase = await importPurchase(app, merchant, { card });
    await importPurchase(app, merchant, { ...purchase, amountCents: 5000 });
    await importPurchase(app, merchant, { card, amountCents: 50 });
    await importPurchase(app, merchant, {
      card,
      occurredAt: '2026-01-01T12:00:00Z',
    });
  }
  await runQueuedJobs(app);
  await removeCard(app, user, cards[1]);
  await requestJson(app, user, 'POST /me/verification-email');

  const claim = await requestJson(app, user, 'POST /donation-claims', {
    merchantId: merchant.id,
    cardId: cards[0].id,
    purchaseDate: '2026-11-19',
    amountCents: 1234,
    note: `Reply to ${user.email}`,
  });
  await requestJson(
    app,
    ADMIN,
    `POST /admin/donation-claims/${claim.id}/answer`,
    {
      answer: `Dear ${user.displayName}, we found no such purchase.`,
    },
  );
  return { user, cards, charity };
}

test('leaves the email, name, postal code and fingerprints in no table', async () => {
  const { user, cards } = await createSupporterWithHistory({
    displayName: 'Imogen Quist',
  });
  await requestJson(app, user, 'PATCH /me', { postalCode: '97214' });
  const personalData = [
    user.email,
    'Imogen',
    'Quist',
    '97214',
    ...cards.map(card => card.fingerprint),
  ];
  assert.deepEqual(await findTablesContaining(app, personalData), [
    'card_periods',
    'cards',
    'donation_claims',
    'transactions',
    'users',
  ]);

  await deleteAccount(user);

  assert.deepEqual(await findTablesContaining(app, personalData), []);
});

test('leaves the email in no job that the mail server refused', async ({
  mock,
}) => {
  mock.method(app.mailer, 'sendMail', async ({ to }) => {
    throw Object.assign(new Error(`450 <${to}>: mailbox unavailable`), {
      responseCode: 450,
    });
  });
  const user = await signUp(app);
  assert.notDeepEqual(await runQueuedJobs(app), []);

  await deleteAccount(user);

  assert.deepEqual(await findTablesContaining(app, [user.email]), []);
});

test('leaves the user id in no user_id column', async () => {
  const { user } = await createSupporterWithHistory();

  await deleteAccount(user);
  await runQueuedJobs(app);

  assert.deepEqual(await findTablesWithUserId(app, user), []);
});

test('keeps the total of the charity', async () => {
  const { user, charity } = await createSupporterWithHistory();

  await deleteAccount(user);

  const { totalCents } = await getCharity(app, charity);
  assert.equal(totalCents, 240);
});

test('revokes the other sessions', async () => {
  const user = await signUp(app);
  const otherSession = await signIn(app, user);

  await deleteAccount(user);

  assert.equal(await getProfileStatus(app, otherSession), 401);
});

test('refuses a later sign-in', async () => {
  const user = await signUp(app);

  await deleteAccount(user);

  assert.equal((await postForm(app, '/auth/sign-in', user)).statusCode, 400);
});

test('starts an empty account for the same email', async () => {
  const { user } = await createSupporterWithHistory();
  await deleteAccount(user);

  const newUser = await signUp(app, { email: user.email });

  assert.deepEqual(await listCards(app, newUser), []);
  assert.deepEqual(await listDonations(app, newUser), []);
});

test('frees the card for another account', async () => {
  const { user, cardNumber } = await createCardholder(app);
  await deleteAccount(user);

  const card = await linkCard(app, await createSupporter(app), { cardNumber });

  assert.equal(card.status, 'active');
});

test('detaches a card that was entered and never linked', async () => {
  const user = await createSupporter(app);
  const paymentMethodId = await createPaymentMethod(app, user);

  await deleteAccount(user);
  await runQueuedJobs(app);

  assert.equal(app.paymentProvider.isAttached(paymentMethodId), false);
});

test('only delays the detach during a provider outage', async ({ mock }) => {
  const { user, card } = await createCardholder(app);
  const isAttached = () =>
    app.paymentProvider.isAttached(card.providerPaymentMethodId);
  for (const methodName of [
    'closeSetup',
    'deleteCustomer',
    'detachPaymentMethod',
  ]) {
    mock.method(app.paymentProvider, methodName, () =>
      Promise.reject(new Error('timeout')),
    );
  }

  await deleteAccount(user);
  await runQueuedJobs(app);
  assert.equal(isAttached(), true);

  mock.restoreAll();
  assert.deepEqual(await runQueuedJobs(app), []);
  assert.equal(isAttached(), false);
});
