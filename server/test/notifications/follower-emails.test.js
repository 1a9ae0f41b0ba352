import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { updateRow } from '../../src/lib/database.js';
import { createSecondInstance, createTestApp } from '../helpers/app.js';
import { createSupporterWithCard } from '../helpers/factories.js';
import { buildPurchase, importTransactions } from '../helpers/feeds.js';
import { runQueuedJobs, runTask } from '../helpers/jobs.js';
import {
  createFollower,
  listInbox,
  publishOffer,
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

  await publishOffer(app, merchant);

  assert.deepEqual(await listDeliveredSubjects(user), ['Bakery: Free coffee']);
});

test('emails no offer or event with emailOffers off', async () => {
  const { user, merchant } = await createFollower(app);
  await requestJson(app, user, 'PATCH /prefs', { emailOffers: false });

  await publishOffer(app, merchant);
  await scheduleEvent(merchant);

  assert.deepEqual(await listDeliveredSubjects(user), []);
});

test('emails no offer to an unverified address', async () => {
  const { user, merchant } = await createFollower(app, {
    userFields: { emailVerifiedAt: null },
  });

  await publishOffer(app, merchant);

  assert.deepEqual(await listDeliveredSubjects(user), []);
});

test('keeps markup and a line break in an offer title as text', async () => {
  const { user, merchant } = await createFollower(app, { merchantFields });

  await publishOffer(app, merchant, { title: '<b>Free</b>\nBcc: coffee' });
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
    await publishOffer(app, merchant, {
      startsOn: '2026-11-25',
      endsOn: '2026-11-30',
    });
    await runQueuedJobs(app);
    app.clock.setTime(`${date}T07:00:00-05:00`);

    await runTask(app, 'broadcastOffers');

    assert.equal((await listDeliveredSubjects(user)).length, expectedCount);
  });
}

test('emails an offer once when two workers run the job', async t => {
  const { user, merchant } = await createFollower(app, { merchantFields });
  const workers = [app, await createSecondInstance(app, t)];
  await publishOffer(app, merchant);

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

test('imports a feed while SMTP is down, and sends the mail when it returns', async () => {
  const { user, merchant } = await createFollower(app, { merchantFields });
  const { card } = await createSupporterWithCard(app);
  smtp.setAvailable(false);
  await publishOffer(app, merchant);
  assert.deepEqual(await listDeliveredSubjects(user), []);

  const report = await importTransactions(app, merchant, [
    buildPurchase(app, { card }),
  ]);
  smtp.setAvailable(true);

  assert.equal(report.donationCount, 1);
  assert.deepEqual(await listDeliveredSubjects(user), ['Bakery: Free coffee']);
});

for (const [cause, applyChange] of Object.entries({
  'the supporter opts out': ({ user }) =>
    requestJson(app, user, 'PATCH /prefs', { emailOffers: false }),
  'the supporter unfollows': ({ user, merchant }) =>
    requestJson(app, user, `DELETE /follows/${merchant.id}`),
  'the account is deleted': ({ user }) => requestJson(app, user, 'DELETE /me'),
  'the offer is cancelled': ({ offer }) =>
    updateRow(app.pool, 'offers', offer.id, { cancelled: true }),
})) {
  test(`discards a queued email when ${cause}`, async () => {
    const { user, merchant } = await createFollower(app);
    const offer = await publishOffer(app, merchant);
    await runTask(app, 'broadcastOffers');

    await applyChange({ user, merchant, offer });

    assert.deepEqual(await runQueuedJobs(app), []);
    assert.deepEqual(smtp.listMessages(user.email), []);
  });
}
