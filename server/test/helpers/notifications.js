import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { insertRow } from '../../src/lib/database.js';
import {
  announceOffer,
  notifyClaimAnswered,
} from '../../src/modules/notifications/service.js';
import {
  createMerchant,
  createSupporter,
  followMerchant,
} from './factories.js';
import { requestJson } from './requests.js';
import { waitUntil } from './wait.js';

/** A supporter with a verified address who follows a new merchant. */
export async function createFollower(app, { userFields, merchantFields } = {}) {
  const merchant = await createMerchant(app, merchantFields);
  const user = await createSupporter(app, {
    emailVerifiedAt: app.clock.now(),
    ...userFields,
  });
  await followMerchant(app, user, merchant);
  return { user, merchant };
}

/** Inserts an offer that has started, and enqueues its broadcast. */
export async function publishOffer(app, merchant, fields) {
  const offer = await insertRow(app.pool, 'offers', {
    merchantId: merchant.id,
    title: 'Free coffee',
    startsOn: '2026-11-01',
    ...fields,
  });
  await announceOffer(app.pool, { offerId: offer.id });
  return offer;
}

/** Inserts, through `db`, a notification that a test can identify by its `claimId`. */
export function insertNotification(db, user, claimId = 1) {
  return notifyClaimAnswered(db, {
    claimId,
    userId: user.id,
    merchantId: null,
    now: user.createdAt,
  });
}

export async function listInbox(app, user) {
  const { items } = await requestJson(app, user, 'GET /notifications');
  return items;
}

/** Opens the event stream of `user` over HTTP, until the test ends. */
export async function openStream(testContext, app, user, options = {}) {
  if (!app.server.listening) {
    await app.listen({ host: '127.0.0.1', port: 0 });
  }
  const request = get(
    `${app.listeningOrigin}/notifications/stream?${options.query ?? ''}`,
    { headers: { authorization: `Bearer ${user.token}`, ...options.headers } },
  );
  const [response] = await once(request, 'response');
  testContext.after(() => response.destroy());

  const notifications = [];
  const eventIds = [];
  createInterface({ input: response }).on('line', line => {
    const [field, value] = line.split(/: (.*)/);
    if (field === 'data') {
      notifications.push(JSON.parse(value));
    } else if (field === 'id') {
      eventIds.push(value);
    }
  });
  return {
    response,
    notifications,
    eventIds,
    waitForNotifications: count =>
      waitUntil(() => notifications.length >= count && notifications),
    waitForEnd: () => waitUntil(() => response.complete),
  };
}

/** Begins a transaction on its own connection, which closes when the test ends. */
export async function beginTransaction(testContext, app) {
  const client = await app.pool.connect();
  testContext.after(() => client.release(true));
  await client.query('BEGIN');
  return client;
}

export function waitForBlockedQuery(app) {
  return waitUntil(async () => {
    const { rowCount } = await app.pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  });
}
