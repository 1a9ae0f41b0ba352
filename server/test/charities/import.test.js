import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  getCharity,
  importCharities,
  listAdminCharities,
} from '../helpers/charities.js';
import {
  createCharity,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { listInbox } from '../helpers/notifications.js';

const HEADER = 'externalId,name,taxId,city';

const app = await createTestApp();

const importRows = (...rows) => importCharities(app, [HEADER, ...rows]);

test('reads a file as a spreadsheet saves it', async () => {
  await importCharities(app, [
    '\uFEFFPartners 2026\r',
    'City;Charity Name;EIN;Goal;ZIP;Notes\r',
    ';;;;;\r',
    'Providence;Café Solidario;10000001;$12,500.5;2903;call back\r',
  ]);

  const [charity] = await listAdminCharities(app, 'cafe solidario');
  assert.deepEqual(
    [charity.name, charity.taxId, charity.goalCents, charity.postalCode],
    ['Café Solidario', '010000001', 1250050, '02903'],
  );
});

test('updates by externalId, even when the taxId has changed', async () => {
  const charity = await createCharity(app, { externalId: 'a' });

  const report = await importRows('a,Renamed,20-0000002,Troy');

  assert.deepEqual([report.createdCount, report.updatedCount], [0, 1]);
  assert.equal((await getCharity(app, charity)).taxId, '20-0000002');
});

test('updates by taxId, with or without its hyphen', async () => {
  const charity = await createCharity(app, { taxId: '20-0000003' });

  await importRows(',Renamed,200000003,Troy');

  assert.equal((await getCharity(app, charity)).name, 'Renamed');
});

test('gives a new externalId to the charity with that taxId', async () => {
  const charity = await createCharity(app, { taxId: '200000004' });

  await importRows('b,Adopted,200000004,Troy');

  assert.equal((await getCharity(app, charity)).externalId, 'b');
});

test('keeps chapters with one taxId apart by externalId', async () => {
  await createCharity(app, { externalId: 'north', taxId: '200000005' });

  const report = await importRows('south,South Chapter,200000005,Troy');

  assert.equal(report.createdCount, 1);
});

for (const [description, storedId, savedId] of [
  ['lost its leading zeros', '007', '7'],
  ['is in scientific notation', '123456789012', '1.23457E+11'],
]) {
  test(`creates no second charity from an externalId that ${description}`, async () => {
    const { taxId } = await createCharity(app, { externalId: storedId });

    const report = await importRows(`${savedId},Resaved,${taxId},Troy`);

    assert.equal(report.createdCount, 0);
    assert.equal(report.errors[0].field, 'externalId');
  });
}

test('refuses a row whose taxId matches several charities', async () => {
  await createCharity(app, { externalId: 'east', taxId: '200000006' });
  await createCharity(app, { externalId: 'west', taxId: '200000006' });

  const report = await importRows(',Either,200000006,Troy');

  assert.equal(report.updatedCount, 0);
  assert.match(report.errors[0].message, /matches charities \d+, \d+/);
});

test('keeps what the file leaves empty or does not carry', async () => {
  const { id } = await createCharity(app, {
    externalId: 'kept',
    taxId: '200000007',
    contactEmail: 'treasurer@example.com',
    goalCents: 5000,
    active: false,
  });
  const stored = await getCharity(app, { id });

  await importCharities(app, [`${HEADER},goal`, ',New,200000007,New York,']);

  assert.deepEqual(await getCharity(app, { id }), { ...stored, name: 'New' });
});

test('notifies the supporters of a charity that the file closes', async () => {
  const { user, charity } = await createSupporterWithCard(app);

  await importCharities(app, [
    `${HEADER},active`,
    `,Closed,${charity.taxId},Troy,FALSE`,
  ]);

  const items = await listInbox(app, user);
  assert.equal(items[0].type, 'charity_closed');
});

test('lists each invalid row and stores the valid ones', async () => {
  const report = await importCharities(app, [
    'name,taxId,city,contactEmail,goal',
    'Valid,200000008,Troy,,',
    'Repeated,20-0000008,Troy,,',
    ',200000009,Troy,,',
    'Rounded,2.00E+08,Troy,,',
    'Bad email,200000010,Troy,treasurer,',
    'Ambiguous goal,200000011,Troy,,1.000',
  ]);

  assert.equal(report.createdCount, 1);
  assert.deepEqual(
    report.errors.map(error => `${error.rowNumber}: ${error.message}`),
    [
      '3: taxId "200000008" is already on row 2',
      '4: name is required',
      '5: taxId must be a tax id such as 01-2345678, received "2.00E+08"',
      '6: contactEmail must be an email address, received "treasurer"',
      '7: goal must be dollars with a decimal point and at most two decimals, such as 12.50 or $1,000.00, received "1.000"',
    ],
  );
});

test('refuses a file without a required column', async () => {
  const refusal = await importCharities(app, ['name,city', 'Alder,Troy']);

  assert.match(refusal.message, /"taxId" or "EIN".*Headers found: name, city/);
});

test('returns the same report from a dry run and stores nothing', async () => {
  const lines = [HEADER, ',Rehearsed,200000012,Troy'];

  const dryRunReport = await importCharities(app, lines, '?dryRun=true');

  assert.deepEqual(await listAdminCharities(app, '200000012'), []);
  assert.deepEqual(dryRunReport, await importCharities(app, lines));
});

test('creates a charity once under concurrent imports', async () => {
  const row = ',Concurrent,200000013,Troy';

  await Promise.all([importRows(row), importRows(row), importRows(row)]);

  assert.equal((await listAdminCharities(app, '200000013')).length, 1);
});
