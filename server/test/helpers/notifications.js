import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { notifyClaimAnswered } from '../../src/modules/notifications/service.js';
import { createMerchant, createSupporter } from './factories.js';
import { followMerchant } from './merchants.js';
import { listItems, requestJson } from './requests.js';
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

export function updatePrefs(app, user, changes) {
  return requestJson(app, user, 'PATCH /prefs', changes);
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

export function listInbox(app, user) {
  return listItems(app, user, '/notifications');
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
