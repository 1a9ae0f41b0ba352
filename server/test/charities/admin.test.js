import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  getCharity,
  listAdminCharities,
  updateCharity,
} from '../helpers/charities.js';
import {
  createCharity,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { listInbox } from '../helpers/notifications.js';
import {
  ADMIN,
  getSortedStatusCodes,
  sendRequest,
} from '../helpers/requests.js';

const REQUIRED_FIELDS = {
  name: 'Alder Bay',
  taxId: '01-2345678',
  city: 'Troy',
};

const app = await createTestApp();

function sendCreateRequest(fields) {
  const body = { ...REQUIRED_FIELDS, ...fields };
  return sendRequest(app, ADMIN, 'POST /admin/charities', body);
}

function sendSuccessorRequest(charity, { id: successorCharityId }) {
  const route = `PATCH /admin/charities/${charity.id}`;
  return sendRequest(app, ADMIN, route, { successorCharityId });
}

test('creates an active charity from its name, taxId and city', async () => {
  const response = await sendCreateRequest();

  const { taxId, active, totalCents } = await getCharity(app, response.json());
  assert.equal(response.statusCode, 201);
  assert.deepEqual([taxId, active, totalCents], ['01-2345678', true, 0]);
});

for (const [fields, expectedMessage] of [
  [
    { goalCents: 0 },
    'goalCents must be between 1 and 100000000000, received 0',
  ],
  [
    { logoUrl: 'file:///logo.png' },
    'logoUrl must be an http or https URL, received "file:///logo.png"',
  ],
  [
    { postalCode: '00000' },
    'postalCode must be a US postal code, received "00000"',
  ],
  [
    { successorCharityId: '999999' },
    'successorCharityId must be the id of a charity, received "999999"',
  ],
]) {
  test(`refuses ${JSON.stringify(fields)}`, async () => {
    const response = await sendCreateRequest(fields);

    assert.equal(response.statusCode, 400);
    assert.equal(response.json().message, expectedMessage);
  });
}

test("refuses another charity's externalId", async () => {
  await createCharity(app, { externalId: 'crm-1' });

  const response = await sendCreateRequest({ externalId: 'crm-1' });

  assert.deepEqual(response.json(), {
    code: 'duplicate_external_id',
    message: 'externalId "crm-1" belongs to another charity',
  });
});

test('clears a field with null and keeps the others', async () => {
  const charity = await createCharity(app, { goalCents: 500, state: 'NY' });

  const updated = await updateCharity(app, charity, { goalCents: null });

  assert.deepEqual([updated.goalCents, updated.state], [null, 'NY']);
});

test('finds a closed charity by its tax id, with or without the hyphen', async () => {
  const { id } = await createCharity(app, {
    taxId: '077654321',
    active: false,
  });

  const items = await listAdminCharities(app, '07-7654321');

  assert.deepEqual(
    items.map(charity => charity.id),
    [id],
  );
});

test('refuses a charity as its own successor', async () => {
  const charity = await createCharity(app);

  const response = await sendSuccessorRequest(charity, charity);

  assert.equal(response.json().code, 'successor_cycle');
});

test('refuses a successor whose chain leads back to the charity', async () => {
  const last = await createCharity(app);
  const middle = await createCharity(app, { successorCharityId: last.id });
  const first = await createCharity(app, { successorCharityId: middle.id });

  const response = await sendSuccessorRequest(last, first);

  assert.equal(response.json().code, 'successor_cycle');
});

test('refuses one of two concurrent updates that together form a cycle', async () => {
  const [first, second] = [await createCharity(app), await createCharity(app)];

  const responses = await Promise.all([
    sendSuccessorRequest(first, second),
    sendSuccessorRequest(second, first),
  ]);

  assert.deepEqual(getSortedStatusCodes(responses), [200, 409]);
});

test('notifies a supporter once when their active charity closes', async () => {
  const { user, charity } = await createSupporterWithCard(app);

  await updateCharity(app, charity, { active: false });
  await updateCharity(app, charity, { active: false });

  const items = await listInbox(app, user);
  assert.deepEqual(
    items.map(notification => notification.type),
    ['charity_closed'],
  );
});
