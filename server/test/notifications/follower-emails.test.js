import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { updateRow } from '../../src/lib/database.js';
import { createSecondInstance, createTestApp } from '../helpers/app.js';
import { createSupporterWithCard } from '../helpers/factories.js';
import { buildPurchase, importTransactions } from '../helpers/feeds.js';
import { runQueuedJobs, runTask } from '../helpers/jobs.js';
import { createOffer, unfollowMerchant } from '../helpers/merchants.js';
import {
  createFollower,
  listInbox,
  updatePrefs,
} from '../helpers/notifications.js';
import { ADMIN, requestJson } from '../helpers/requests.js';
import { startSmtpServer } from '../helpers/smtp.js';

const smtp = await startSmtpServer();
const app = await createTestApp({ mailer: smtp.mailer });
const merchantFields = { name: 'Bakery' };

beforeEach(() => {
  app.clock.setTime('2026-11-19T17:00:00Z');
  smtp.setAvailable(true);
});

async function listDeliveredSubjects(user) {
  await runQueuedJobs(app);
  return smtp.listMessages(user.email).map(message => message.subject);
}

function scheduleEvent(merchant) {
  return requestJson(app, ADMIN, 'POST /admin/events', {
    merchantId: merchant.id,
    date: '2026-11-21',
    title: 'Harvest bake day',
  });
}

test('emails an offer with emailOffers on', async () => {
  const { user, merchant } = await createFollower(app, { merchantFields });

  await createOffer(app, merchant);

  assert.deepEqual(await listDeliveredSubjects(user), ['Bakery: Free coffee']);
});

test('emails no offer or event with emailOffers off', async () => {
  const { user, merchant } = await createFollower(app);
  await updatePrefs(app, user, { emailOffers: false });

  await createOffer(app, merchant);
  await scheduleEvent(merchant);

  assert.deepEqual(await listDeliveredSubjects(user), []);
});

test('emails no offer to an unverified address', async () => {
  const { user, merchant } = await createFollower(app, {
    userFields: { emailVerifiedAt: null },
  });

  await createOffer(app, merchant);

  assert.deepEqual(await listDeliveredSubjects(user), []);
});

test('keeps markup and a line break in an offer title as text', async () => {
  const { user, merchant } = await createFollower(app, { merchantFields });

  await createOffer(app, merchant, { title: '<b>Free</b>\nBcc: coffee' });
  await runQueuedJobs(app);

  const [message] = smtp.listMessages(user.email);
  const [notification] = await listInbox(app, user);
  assert.equal(message.subject, 'Bakery: <b>Free</b> Bcc: coffee');
  assert.match(message.html, /&lt;b&gt;Free&lt;\/b&gt;<br>Bcc: coffee/);
  assert.match(message.text, /<b>Free<\/b>\nBcc: coffee/);
  assert.equal(notification.offerTitle, '<b>Free</b>\nBcc: coffee');
});

for (const [date, expectedCount] of [
  ['2026-11-24', 0],
  ['2026-11-25', 1],
  ['2026-11-30', 1],
  ['2026-12-01', 0],
]) {
  test(`sends ${expectedCount} emails for an offer of November 25 to 30 when the job first runs on ${date}`, async () => {
    const { user, merchant } = await createFollower(app);
    await createOffer(app, merchant, {
      startsOn: '2026-11-25',
      endsOn: '2026-11-30',
    });
    await runQueuedJobs(app);
    app.clock.setTime(`${date}T07:00:00-05:00`);

    await runTask(app, 'broadcastOffers');

    assert.equal((await listDeliveredSubjects(user)).length, expectedCount);
  });
}

test('emails an offer once when two workers run the job', async testContext => {
  const { user, merchant } = await createFollower(app, { merchantFields });
  const workers = [app, await createSecondInstance(app, testContext)];
  await createOffer(app, merchant);

  await Promise.all(workers.map(worker => runTask(worker, 'broadcastOffers')));
  await Promise.all(workers.map(runQueuedJobs));

  assert.deepEqual(await listDeliveredSubjects(user), ['Bakery: Free coffee']);
});

test('announces an event, and again when it moves', async () => {
  const { user, merchant } = await createFollower(app, { merchantFields });
  const event = await scheduleEvent(merchant);
  await runQueuedJobs(app);

  await requestJson(app, ADMIN, `PATCH /admin/events/${event.id}`, {
    date: '2026-11-22',
  });

  assert.deepEqual(await listDeliveredSubjects(user), [
    'Double-donation day at Bakery on Saturday, November 21',
    'Double-donation day at Bakery on Sunday, November 22',
  ]);
});

test('imports a feed while SMTP is down', async () => {
  const { merchant } = await createFollower(app);
  const { card } = await createSupporterWithCard(app);
  smtp.setAvailable(false);
  await createOffer(app, merchant);
  await runQueuedJobs(app);

  const report = await importTransactions(app, merchant, [
    buildPurchase(app, { card }),
  ]);

  assert.equal(report.donationCount, 1);
});

test('sends an offer when SMTP recovers', async () => {
  const { user, merchant } = await createFollower(app, { merchantFields });
  smtp.setAvailable(false);
  await createOffer(app, merchant);
  assert.deepEqual(await listDeliveredSubjects(user), []);

  smtp.setAvailable(true);

  assert.deepEqual(await listDeliveredSubjects(user), ['Bakery: Free coffee']);
});

for (const [cause, applyChange] of Object.entries({
  'the supporter opts out': ({ user }) =>
    updatePrefs(app, user, { emailOffers: false }),
  'the supporter unfollows': ({ user, merchant }) =>
    unfollowMerchant(app, user, merchant),
  'the account is deleted': ({ user }) => requestJson(app, user, 'DELETE /me'),
  'the offer is canceled': ({ offer }) =>
    updateRow(app.pool, 'offers', offer.id, { cancelled: true }),
})) {
  test(`discards a queued email when ${cause}`, async () => {
    const { user, merchant } = await createFollower(app);
    const offer = await createOffer(app, merchant);
    await runTask(app, 'broadcastOffers');

    await applyChange({ user, merchant, offer });

    assert.deepEqual(await runQueuedJobs(app), []);
    assert.deepEqual(smtp.listMessages(user.email), []);
  });
}
