import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createCardholder,
  earnsDonation,
  linkCard,
  linkCards,
  listCards,
} from '../helpers/cards.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { runTask } from '../helpers/jobs.js';
import { listInbox } from '../helpers/notifications.js';

const FEBRUARY_2028 = { expMonth: 2, expYear: 2028 };

const app = await createTestApp();
const merchant = await createMerchant(app, { timeZone: 'America/Los_Angeles' });

beforeEach(() => app.clock.setTime('2028-01-01T12:00:00Z'));

/** Runs the job at its scheduled time on `date`. */
function runNightlyJob(date) {
  app.clock.setTime(`${date}T11:05:00Z`);
  return runTask(app, 'expireCards');
}

async function listCardStatuses(user) {
  const cards = await listCards(app, user);
  return cards.map(card => card.status);
}

async function listNotificationTypes(user) {
  const items = await listInbox(app, user);
  return items.map(notification => notification.type);
}

test('keeps a 02/2028 card active on February 29', async () => {
  const { user } = await createCardholder(app, FEBRUARY_2028);

  await runNightlyJob('2028-02-29');

  assert.deepEqual(await listCardStatuses(user), ['active']);
});

test('keeps the card active while it is February 29 in Honolulu', async () => {
  const { user } = await createCardholder(app, FEBRUARY_2028);
  app.clock.setTime('2028-02-29T23:59:00-10:00');

  await runTask(app, 'expireCards');

  assert.deepEqual(await listCardStatuses(user), ['active']);
});

test('expires the card on March 1', async () => {
  const { user } = await createCardholder(app, FEBRUARY_2028);

  await runNightlyJob('2028-03-01');

  assert.deepEqual(await listCardStatuses(user), ['expired']);
});

test('catches up to the date in its payload', async () => {
  const { user } = await createCardholder(app, FEBRUARY_2028);

  await runTask(app, 'expireCards', { date: '2028-04-10' });

  assert.deepEqual(await listCardStatuses(user), ['expired']);
});

test('earns on a February 29 purchase that is uploaded on March 2', async () => {
  const { card } = await createCardholder(app, FEBRUARY_2028);
  await runNightlyJob('2028-03-02');

  const purchase = { card, occurredAt: '2028-02-29T23:59:59-08:00' };

  assert.equal(await earnsDonation(app, merchant, purchase), true);
});

test('earns nothing on March 1 even when the job has not run', async () => {
  const { card } = await createCardholder(app, FEBRUARY_2028);

  app.clock.setTime('2028-03-01T00:00:00-08:00');

  assert.equal(await earnsDonation(app, merchant, { card }), false);
});

test('earns again only from the renewal of an expired card', async () => {
  const { user, card, cardNumber } = await createCardholder(app, FEBRUARY_2028);
  await runNightlyJob('2028-03-10');

  await linkCard(app, user, { cardNumber });

  const occurredAt = '2028-03-05T12:00:00Z';
  assert.equal(await earnsDonation(app, merchant, { card, occurredAt }), false);
  assert.equal(await earnsDonation(app, merchant, { card }), true);
});

test('lets another account link the number of an expired card', async () => {
  const { cardNumber } = await createCardholder(app, FEBRUARY_2028);
  app.clock.setTime('2028-03-02T12:00:00Z');

  const card = await linkCard(app, await createSupporter(app), { cardNumber });

  assert.equal(card.status, 'active');
});

test('does not count an expired card toward the limit of 5', async () => {
  const { user } = await createCardholder(app, FEBRUARY_2028);
  await runNightlyJob('2028-03-01');

  await linkCards(app, user, 5);

  assert.deepEqual(await listCardStatuses(user), [
    ...Array(5).fill('active'),
    'expired',
  ]);
});

test('sends no reminder before the last 30 days', async () => {
  const { user } = await createCardholder(app, FEBRUARY_2028);

  await runNightlyJob('2028-01-30');

  assert.deepEqual(await listNotificationTypes(user), []);
});

test('sends each notification once from repeated and concurrent runs', async () => {
  const { user } = await createCardholder(app, FEBRUARY_2028);

  for (const date of ['2028-01-31', '2028-02-01', '2028-03-01', '2028-03-02']) {
    await Promise.all([runNightlyJob(date), runNightlyJob(date)]);
  }

  assert.deepEqual(await listNotificationTypes(user), [
    'card_expired',
    'card_expiring',
  ]);
});

test('sends a new reminder for the new expiry of a renewed card', async () => {
  const { user, cardNumber } = await createCardholder(app, FEBRUARY_2028);
  await runNightlyJob('2028-02-01');
  await linkCard(app, user, { cardNumber, expMonth: 2, expYear: 2031 });

  await runNightlyJob('2031-02-01');

  assert.deepEqual(await listNotificationTypes(user), [
    'card_expiring',
    'card_expiring',
  ]);
});
