import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();
const user = await createSupporter(app);

test('returns the center and city of a postal code', async () => {
  assert.deepEqual(await requestJson(app, user, 'GET /postal/99546'), {
    postalCode: '99546',
    city: 'Adak',
    state: 'AK',
    lat: 51.874,
    lng: -176.634,
    radiusKm: 10,
    merchantCount: 0,
  });
});

for (const [description, code, expected] of [
  ['keeps a leading zero', '07837', ['07837', 'NJ']],
  ['accepts ZIP+4', '10003-1234', ['10003', 'NY']],
  ['accepts ZIP+4 without a hyphen', '100031234', ['10003', 'NY']],
  ['ignores surrounding spaces', '%2010003%20', ['10003', 'NY']],
  ['finds Puerto Rico', '00901', ['00901', 'PR']],
  ['finds Guam', '96910', ['96910', 'GU']],
]) {
  test(description, async () => {
    const area = await requestJson(app, user, `GET /postal/${code}`);

    assert.deepEqual([area.postalCode, area.state], expected);
  });
}

for (const [description, code] of [
  ['four digits', '7837'],
  ['six digits', '100031'],
  ['an unassigned code', '00000'],
  ['an overseas military code', '09001'],
  ['letters', 'constructor'],
]) {
  test(`does not find ${description}`, async () => {
    const response = await sendRequest(app, user, `GET /postal/${code}`);

    assert.equal(response.statusCode, 404);
    assert.equal(response.json().message, 'Postal code not found');
  });
}

test('counts the active merchants within 10 km', async () => {
  await createMerchant(app);
  await createMerchant(app, { status: 'paused' });
  await createMerchant(app, { lat: 40.83 });

  const area = await requestJson(app, user, 'GET /postal/10003');

  assert.equal(area.merchantCount, 1);
});
