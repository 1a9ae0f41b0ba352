import { DateTime } from 'luxon';
import { runInTransaction } from '../../lib/database.js';
import { getLocalDate } from '../../lib/dates.js';
import { enqueueJobs, JOB_PRIORITIES } from '../../lib/jobs.js';
import {
  insertBroadcast,
  insertBroadcastEmails,
  listFollowerIds,
} from './broadcast-repository.js';
import {
  listDueDoubleDays,
  listUnannouncedEvents,
} from './event-repository.js';
import { insertNotifications } from './inbox-repository.js';
import { listDueOffers } from './offer-repository.js';
import { listSummaryRecipientIds } from './summary-repository.js';

// Feeds arrive days late, so a month is summarized on the 5th of the next.
const SUMMARY_DELAY_DAYS = 4;

/** Sends each due offer to its merchant's followers, in the inbox and by email. */
export async function broadcastOffers(dependencies, { date, offerId }) {
  const now = dependencies.clock.now();
  const offers = await listDueOffers(dependencies.pool, { now, date, offerId });
  for (const { id, merchantId, title, startsOn, endsOn } of offers) {
    const broadcast = { type: 'offer', subjectId: id, date: startsOn };
    await broadcastOnce(dependencies, broadcast, async client => {
      const followerIds = await listFollowerIds(client, merchantId);
      await enqueueEmails(client, broadcast, followerIds);
      await notifyFollowers(client, {
        type: 'offer',
        merchantId,
        details: { offerTitle: title, date: endsOn },
        now,
      });
    });
  }
}

/** Emails followers about each new event, and notifies them on its morning. */
export async function broadcastEvents(dependencies, { date, eventId }) {
  const filter = { now: dependencies.clock.now(), date, eventId };
  await notifyDoubleDays(dependencies, filter);
  await emailEventAnnouncements(dependencies, filter);
}

/** Emails the latest month that is due on `date` to everyone who raised money in it. */
export async function broadcastMonthlySummary(
  dependencies,
  { date = getLocalDate(dependencies.clock.now(), 'UTC') },
) {
  const firstDate = DateTime.fromISO(date, { zone: 'UTC' })
    .minus({ days: SUMMARY_DELAY_DAYS })
    .startOf('month')
    .minus({ months: 1 })
    .toISODate();
  const broadcast = {
    type: 'monthly_summary',
    subjectId: 0,
    date: firstDate,
  };
  await broadcastOnce(dependencies, broadcast, async client => {
    const userIds = await listSummaryRecipientIds(client, firstDate);
    await enqueueEmails(client, broadcast, userIds);
  });
}

async function notifyDoubleDays(dependencies, filter) {
  for (const event of await listDueDoubleDays(dependencies.pool, filter)) {
    const { eventId, merchantId, date, rateBps, effectiveRateBps } = event;
    const broadcast = { type: 'double_day', subjectId: eventId, date };
    await broadcastOnce(dependencies, broadcast, client =>
      notifyFollowers(client, {
        type: 'double_day',
        merchantId,
        details: { eventId, date, rateBps, effectiveRateBps },
        now: filter.now,
      }),
    );
  }
}

async function emailEventAnnouncements(dependencies, filter) {
  for (const event of await listUnannouncedEvents(dependencies.pool, filter)) {
    const broadcast = {
      type: 'event',
      subjectId: event.eventId,
      date: event.date,
    };
    await broadcastOnce(dependencies, broadcast, async client => {
      const followerIds = await listFollowerIds(client, event.merchantId);
      await enqueueEmails(client, broadcast, followerIds);
    });
  }
}

/** Records `broadcast` and runs `enqueueMessages(client)` in one transaction, unless it is already recorded. */
function broadcastOnce({ pool, clock }, broadcast, enqueueMessages) {
  return runInTransaction(pool, async client => {
    if (await insertBroadcast(client, broadcast, clock.now())) {
      await enqueueMessages(client);
    }
  });
}

async function enqueueEmails(client, broadcast, userIds) {
  const payloads = await insertBroadcastEmails(client, broadcast, userIds);
  await enqueueJobs(client, 'sendBroadcastEmail', payloads, {
    priority: JOB_PRIORITIES.broadcast,
  });
}

function notifyFollowers(client, { type, merchantId, details, now }) {
  return insertNotifications(client, {
    type,
    now,
    selectSql:
      'SELECT user_id, merchant_id, NULL::bigint, $2::json FROM follows WHERE merchant_id = $1',
    values: [merchantId, details],
  });
}
