import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { systemClock } from '../../src/lib/clock.js';
import { queryRows } from '../../src/lib/database.js';
import { createTestApp } from '../helpers/app.js';
import { addCharity, updateCharity } from '../helpers/charities.js';
import { createCharity, createSupporter } from '../helpers/factories.js';
import { listItems, sendRequest } from '../helpers/requests.js';

// Concurrent switches need a clock that moves between them.
const app = await createTestApp({ clock: systemClock });

async function createSupporterWithTwoCharities() {
  const user = await createSupporter(app);
  const first = await addCharity(app, user, await createCharity(app));
  const second = await addCharity(app, user, await createCharity(app));
  return { user, first, second };
}

function sendSwitchRequest(user, charity) {
  return sendRequest(app, user, 'PATCH /me', { activeCharityId: charity.id });
}

async function listActiveIds(user) {
  const items = await listItems(app, user, '/charities');
  return items.filter(charity => charity.isActive).map(charity => charity.id);
}

test('switches the active charity', async () => {
  const { user, second } = await createSupporterWithTwoCharities();

  await sendSwitchRequest(user, second);

  assert.deepEqual(await listActiveIds(user), [second.id]);
});

test('refuses a charity that is not on the list', async () => {
  const { user } = await createSupporterWithTwoCharities();

  const response = await sendSwitchRequest(user, await createCharity(app));

  assert.equal(response.json().code, 'charity_not_supported');
});

test('refuses a supported charity that has closed', async () => {
  const { user, second } = await createSupporterWithTwoCharities();
  await updateCharity(app, second, { active: false });

  const response = await sendSwitchRequest(user, second);

  assert.equal(response.json().code, 'charity_closed');
});

test("switches when the current period started ahead of this instance's clock", async () => {
  const { user, second } = await createSupporterWithTwoCharities();
  await app.pool.query(
    `UPDATE active_charity_periods SET starts_at = starts_at + interval '1 hour'
     WHERE user_id = $1`,
    [user.id],
  );

  const response = await sendSwitchRequest(user, second);

  assert.equal(response.statusCode, 200);
});

test('leaves no gap or overlap between periods under concurrent switches', async () => {
  const { user, first, second } = await createSupporterWithTwoCharities();

  const responses = await Promise.all(
    times(20, index => sendSwitchRequest(user, index % 2 ? first : second)),
  );

  const periods = await queryRows(
    app.pool,
    'SELECT * FROM active_charity_periods WHERE user_id = $1 ORDER BY id',
    [user.id],
  );
  assert.ok(responses.every(response => response.statusCode === 200));
  assert.deepEqual(
    periods.map(period => period.endsAt),
    [...periods.slice(1).map(period => period.startsAt), null],
  );
});

test('keeps an active charity when a switch to one races its removal', async () => {
  const { user, second } = await createSupporterWithTwoCharities();

  await Promise.all([
    sendSwitchRequest(user, second),
    sendRequest(app, user, `DELETE /charities/${second.id}`),
  ]);

  assert.equal((await listActiveIds(user)).length, 1);
});
