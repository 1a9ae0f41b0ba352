import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { createTestApp } from '../helpers/app.js';
import { addCharity, updateCharity } from '../helpers/charities.js';
import { createCharity, createSupporter } from '../helpers/factories.js';
import { listItems, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

function createCharities(count) {
  return Promise.all(times(count, () => createCharity(app)));
}

async function createSupporterWithCharities(count) {
  const user = await createSupporter(app);
  const charities = await createCharities(count);
  for (const charity of charities) {
    await addCharity(app, user, charity);
    app.clock.advance({ seconds: 1 });
  }
  return { user, charities };
}

function sendAddRequest(user, charity) {
  return sendRequest(app, user, 'POST /charities', { charityId: charity.id });
}

function sendRemoveRequest(user, charity) {
  return sendRequest(app, user, `DELETE /charities/${charity.id}`);
}

async function listActiveFlags(user) {
  const items = await listItems(app, user, '/charities');
  return items.map(charity => charity.isActive);
}

test('makes only the first charity active', async () => {
  const { user } = await createSupporterWithCharities(2);

  assert.deepEqual(await listActiveFlags(user), [true, false]);
});

test('changes nothing when a supported charity is added again', async () => {
  const { user, charities } = await createSupporterWithCharities(1);

  const response = await sendAddRequest(user, charities[0]);

  assert.equal(response.statusCode, 200);
  assert.deepEqual(await listActiveFlags(user), [true]);
});

test('refuses an unknown charity', async () => {
  const user = await createSupporter(app);

  const response = await sendAddRequest(user, { id: '999999' });

  assert.equal(response.statusCode, 404);
});

test('refuses a closed charity', async () => {
  const user = await createSupporter(app);
  const charity = await createCharity(app, { name: 'Old Mill', active: false });

  const response = await sendAddRequest(user, charity);

  assert.deepEqual(response.json(), {
    code: 'charity_closed',
    message:
      'Old Mill is no longer accepting donations. Choose another charity.',
  });
});

test('refuses an eleventh charity', async () => {
  const { user } = await createSupporterWithCharities(10);

  const response = await sendAddRequest(user, await createCharity(app));

  assert.equal(response.statusCode, 409);
  assert.equal(response.json().code, 'charity_limit_reached');
});

test('keeps the limit and one active charity under 20 concurrent adds', async () => {
  const user = await createSupporter(app);
  const charities = await createCharities(20);

  await Promise.all(charities.map(charity => sendAddRequest(user, charity)));

  const activeFlags = await listActiveFlags(user);
  assert.equal(activeFlags.length, 10);
  assert.equal(activeFlags.filter(Boolean).length, 1);
});

test('removes a charity that is not active', async () => {
  const { user, charities } = await createSupporterWithCharities(2);

  const response = await sendRemoveRequest(user, charities[1]);

  assert.equal(response.statusCode, 204);
  assert.deepEqual(await listActiveFlags(user), [true]);
});

test('refuses to remove the only charity', async () => {
  const { user, charities } = await createSupporterWithCharities(1);

  const response = await sendRemoveRequest(user, charities[0]);

  assert.deepEqual(response.json(), {
    code: 'charity_is_active',
    message: 'This is your only charity. Add another before removing it.',
  });
});

test('refuses to remove the active charity of several', async () => {
  const { user, charities } = await createSupporterWithCharities(2);

  const response = await sendRemoveRequest(user, charities[0]);

  assert.deepEqual(response.json(), {
    code: 'charity_is_active',
    message: 'Make another charity active before removing this one.',
  });
});

test('answers 404 for a charity that only another user supports', async () => {
  const { charities } = await createSupporterWithCharities(2);
  const otherUser = await createSupporter(app);

  const response = await sendRemoveRequest(otherUser, charities[1]);

  assert.equal(response.statusCode, 404);
});

test('keeps a closed charity active until its supporter switches', async () => {
  const { user, charities } = await createSupporterWithCharities(1);

  await updateCharity(app, charities[0], { active: false });

  const items = await listItems(app, user, '/charities');
  assert.equal(items[0].active, false);
  assert.equal(items[0].isActive, true);
});
