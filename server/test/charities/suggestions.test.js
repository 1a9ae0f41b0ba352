import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  addCharity,
  searchCharityNames,
  updateCharity,
} from '../helpers/charities.js';
import { createCharity, createSupporter } from '../helpers/factories.js';
import { requestJson } from '../helpers/requests.js';

const PORTLAND_POSTAL_CODE = '97214';

const app = await createTestApp();

beforeEach(() => app.pool.query('UPDATE charities SET active = false'));

async function createSupportedCharity(name, supporterCount, fields) {
  const charity = await createCharity(app);
  await updateCharity(app, charity, { name, ...fields });
  for (let index = 0; index < supporterCount; index += 1) {
    await addCharity(app, await createSupporter(app), charity);
  }
  return charity;
}

async function listSuggestedNames(userFields) {
  return searchCharityNames(app, await createSupporter(app, userFields));
}

test('suggests the most supported charities to a user with no postal code', async () => {
  await createSupportedCharity('None', 0);
  await createSupportedCharity('Two', 2);
  await createSupportedCharity('One', 1);

  assert.deepEqual(await listSuggestedNames(), ['Two', 'One', 'None']);
});

test('stops counting a supporter who removed the charity', async () => {
  const user = await createSupporter(app);
  await addCharity(app, user, await createSupportedCharity('Kept', 0));
  const charity = await createSupportedCharity('Dropped', 0);
  await addCharity(app, user, charity);

  await requestJson(app, user, `DELETE /charities/${charity.id}`);

  assert.deepEqual(await listSuggestedNames(), ['Kept', 'Dropped']);
});

test('suggests a charity near the postal code before a more supported one', async () => {
  await createSupportedCharity('Distant', 2, { postalCode: '10001' });
  await createSupportedCharity('Nearby', 0, { postalCode: '97005' });

  const names = await listSuggestedNames({ postalCode: PORTLAND_POSTAL_CODE });

  assert.deepEqual(names, ['Nearby', 'Distant']);
});

test('locates a charity without a postal code by its city and state', async () => {
  await createSupportedCharity('Maine', 1, { city: 'Portland', state: 'ME' });
  await createSupportedCharity('Oregon', 0, { city: 'Portland', state: 'OR' });

  const names = await listSuggestedNames({ postalCode: PORTLAND_POSTAL_CODE });

  assert.deepEqual(names, ['Oregon', 'Maine']);
});
