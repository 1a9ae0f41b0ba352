import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createCharity,
  createMerchant,
  createSupporter,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { followMerchant } from '../helpers/merchants.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function patchProfile(user, changes) {
  const response = await sendRequest(app, user, 'PATCH /me', changes);
  return response.json();
}

test('counts the followed merchants', async () => {
  const user = await createSupporter(app);
  await followMerchant(app, user, await createMerchant(app));
  await followMerchant(app, user, await createMerchant(app));

  const profile = await requestJson(app, user, 'GET /me');

  assert.equal(profile.followCount, 2);
});

test('changes displayName and keeps the other fields', async () => {
  const user = await createSupporter(app, { postalCode: '10003' });

  const profile = await patchProfile(user, { displayName: ' Zoë Ng ' });

  assert.equal(profile.displayName, 'Zoë Ng');
  assert.equal(profile.postalCode, '10003');
});

test('refuses a blank displayName', async () => {
  const refusal = await patchProfile(await createSupporter(app), {
    displayName: ' ',
  });

  assert.equal(
    refusal.message,
    'displayName must be text of 1 to 80 characters, received " "',
  );
});

test('saves a ZIP+4 code as five digits, with its city and center', async () => {
  const user = await createSupporter(app);

  const { postalCode, city, homeLat, homeLng } = await patchProfile(user, {
    postalCode: '02903-1234',
  });

  assert.deepEqual(
    [postalCode, city, homeLat.toFixed(1), homeLng.toFixed(1)],
    ['02903', 'Providence', '41.8', '-71.4'],
  );
});

test('clears the center with the postal code', async () => {
  const user = await createSupporter(app);
  await patchProfile(user, { postalCode: '10003' });

  const { postalCode, homeLat, homeLng } = await patchProfile(user, {
    postalCode: null,
  });

  assert.deepEqual([postalCode, homeLat, homeLng], [null, null, null]);
});

test('refuses an unknown postal code', async () => {
  const refusal = await patchProfile(await createSupporter(app), {
    postalCode: '00000',
  });

  assert.equal(refusal.message, 'Postal code not found');
});

test('switches the active charity', async () => {
  const { user } = await createSupporterWithCard(app);
  const charity = await createCharity(app);
  await requestJson(app, user, 'POST /charities', { charityId: charity.id });

  const profile = await patchProfile(user, { activeCharityId: charity.id });

  assert.equal(profile.activeCharityId, charity.id);
});

test('changes no field when activeCharityId is refused', async () => {
  const user = await createSupporter(app, { displayName: 'Before' });
  const charity = await createCharity(app);

  await patchProfile(user, {
    displayName: 'After',
    activeCharityId: charity.id,
  });

  const profile = await requestJson(app, user, 'GET /me');
  assert.equal(profile.displayName, 'Before');
});
