import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createCharity,
  createMerchant,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { runQueuedJobs, runTask } from '../helpers/jobs.js';
import { updatePrefs } from '../helpers/notifications.js';
import { requestJson } from '../helpers/requests.js';
import { findLink, startSmtpServer } from '../helpers/smtp.js';

const smtp = await startSmtpServer();

/** A month is broadcast once for each database, so each test has its own. */
async function createSummaryScenario(testContext, purchases = [{}]) {
  const app = await createTestApp({ testContext, mailer: smtp.mailer });
  const { user, card } = await createSupporterWithCard(app, {
    charity: await createCharity(app, { name: 'Food Bank' }),
    userFields: { emailVerifiedAt: app.clock.now() },
  });
  const merchant = await createMerchant(app, { name: 'Bakery' });
  app.clock.setTime('2026-12-05T17:00:00Z');
  for (const fields of purchases) {
    await importPurchase(app, merchant, {
      card,
      occurredAt: '2026-11-20T17:00:00Z',
      ...fields,
    });
  }
  return { app, user };
}

async function sendSummaries({ app, user }, payload) {
  await runTask(app, 'broadcastMonthlySummary', payload);
  await runQueuedJobs(app);
  return smtp.listMessages(user.email);
}

test('emails the totals by charity and merchant with emailSummary on', async testContext => {
  const scenario = await createSummaryScenario(testContext, [
    {},
    { amountCents: 1000 },
  ]);

  const [message] = await sendSummaries(scenario);

  assert.equal(message.subject, 'You raised $1.50 in November');
  assert.match(message.text, /^Food Bank +\$1\.50$/m);
  assert.match(message.text, /^Bakery +\$1\.50$/m);
});

test('emails nothing with emailSummary off', async testContext => {
  const scenario = await createSummaryScenario(testContext);
  await updatePrefs(scenario.app, scenario.user, {
    emailSummary: false,
  });

  assert.deepEqual(await sendSummaries(scenario), []);
});

test('assigns a purchase to the month of its localDate', async testContext => {
  const scenario = await createSummaryScenario(testContext, [
    { occurredAt: '2026-11-30T23:59:00-05:00', amountCents: 1000 },
    { occurredAt: '2026-12-01T00:00:00-05:00', amountCents: 9000 },
  ]);

  const [message] = await sendSummaries(scenario);

  assert.equal(message.subject, 'You raised $0.30 in November');
});

test('counts a partly refunded purchase at its net donation', async testContext => {
  const scenario = await createSummaryScenario(testContext, [
    { refundedCents: 1000 },
  ]);

  const [message] = await sendSummaries(scenario);

  assert.equal(message.subject, 'You raised $0.90 in November');
});

test('emails nothing for a month whose only donation was reversed', async testContext => {
  const scenario = await createSummaryScenario(testContext, [
    { refundedCents: 4000 },
  ]);

  assert.deepEqual(await sendSummaries(scenario), []);
});

for (const [date, expectedCount] of [
  ['2026-12-04', 0],
  ['2027-01-04', 1],
]) {
  test(`sends ${expectedCount} November summaries when the job first runs on ${date}`, async testContext => {
    const messages = await sendSummaries(
      await createSummaryScenario(testContext),
      { date },
    );

    assert.equal(messages.length, expectedCount);
  });
}

test('emails a month once after concurrent and repeated runs', async testContext => {
  const scenario = await createSummaryScenario(testContext);
  await Promise.all([sendSummaries(scenario), sendSummaries(scenario)]);

  const messages = await sendSummaries(scenario, { date: '2026-12-06' });

  assert.equal(messages.length, 1);
});

test('turns off only emailSummary through its unsubscribe link', async testContext => {
  const scenario = await createSummaryScenario(testContext);
  const [message] = await sendSummaries(scenario);

  await scenario.app.inject({
    method: 'POST',
    url: findLink(message, '/unsubscribe').href,
  });

  const prefs = await requestJson(scenario.app, scenario.user, 'GET /prefs');
  assert.deepEqual([prefs.emailOffers, prefs.emailSummary], [true, false]);
});
