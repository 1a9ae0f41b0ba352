import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { createTestApp } from '../helpers/app.js';
import {
  createMerchant,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { buildPurchase, importTransactions } from '../helpers/feeds.js';
import { ADMIN, requestJson, uploadCsv } from '../helpers/requests.js';

const IMPORT_URL = '/admin/merchants/import';

const app = await createTestApp();

function buildRow(fields) {
  return {
    externalId: randomUUID(),
    name: 'Rye & Wren',
    category: 'food',
    address: '214 Quillon Street, New York',
    lat: '40.73',
    lng: '-73.99',
    rateBps: '300',
    ...fields,
  };
}

async function importRows(rows, search = '') {
  const response = await uploadCsv(
    app,
    IMPORT_URL + search,
    stringify(rows, { header: true }),
  );
  return response.json();
}

async function findStoredMerchant({ externalId }) {
  const { items } = await requestJson(
    app,
    ADMIN,
    `GET /admin/merchants?query=${externalId}`,
  );
  return items[0];
}

test('reads a file as a spreadsheet saves it', async () => {
  const csv = [
    '\uFEFFOur merchants;;;;;;',
    'Rate (%);Merchant ID;Name;Category;Address;Latitude;Longitude',
    '2,5%;HNL-1;Café Kona;Food;1 Bishop Street;21,3069;-157,8583',
    ';;;;;;',
  ].join('\r\n');

  await uploadCsv(app, IMPORT_URL, csv);

  const { name, category, lat, lng, rateBps, timeZone } =
    await findStoredMerchant({ externalId: 'HNL-1' });
  assert.deepEqual(
    [name, category, lat, lng, rateBps, timeZone],
    ['Café Kona', 'food', 21.3069, -157.8583, 250, 'Pacific/Honolulu'],
  );
});

test('a second import of an externalId updates the merchant', async () => {
  const row = buildRow();
  await importRows([row]);

  const report = await importRows([{ ...row, name: 'Renamed' }]);

  assert.deepEqual([report.createdCount, report.updatedCount], [0, 1]);
  assert.equal((await findStoredMerchant(row)).name, 'Renamed');
});

test('a file without a status keeps a merchant paused', async () => {
  const row = buildRow();
  await createMerchant(app, { externalId: row.externalId, status: 'paused' });

  await importRows([row]);

  assert.equal((await findStoredMerchant(row)).status, 'paused');
});

test('an imported rate does not apply to earlier purchases', async () => {
  const { card } = await createSupporterWithCard(app);
  const row = buildRow({ rateBps: '100' });
  const merchant = await createMerchant(app, { externalId: row.externalId });
  const earlierPurchase = buildPurchase(app, { card });
  app.clock.advance({ hours: 1 });
  await importRows([row]);

  const report = await importTransactions(app, merchant, [
    earlierPurchase,
    buildPurchase(app, { card }),
  ]);

  assert.equal(report.donationCents, 160);
});

test('dryRun counts the rows and stores nothing', async () => {
  const row = buildRow();

  const report = await importRows([row], '?dryRun=true');

  assert.equal(report.createdCount, 1);
  assert.equal(await findStoredMerchant(row), undefined);
});

for (const [ratePercent, expectedRateBps] of [
  ['3', 300],
  ['1.15%', 115],
  ['.5', 50],
  ['5.00 %', 500],
]) {
  test(`reads the percentage ${ratePercent} as ${expectedRateBps} bps`, async () => {
    const row = buildRow({ rateBps: '', ratePercent });

    await importRows([row]);

    assert.equal((await findStoredMerchant(row)).rateBps, expectedRateBps);
  });
}

for (const [description, fields, expectedField] of [
  ['a percentage in rateBps', { rateBps: '3' }, 'rateBps'],
  [
    'a fraction in ratePercent',
    { rateBps: '', ratePercent: '0.03' },
    'ratePercent',
  ],
  [
    'basis points in ratePercent',
    { rateBps: '', ratePercent: '300' },
    'ratePercent',
  ],
  [
    'a fraction of a basis point',
    { rateBps: '', ratePercent: '2.125' },
    'ratePercent',
  ],
  ['two rates that differ', { ratePercent: '2' }, 'rateBps'],
  ['no rate', { rateBps: '' }, 'rateBps'],
  ['a hemisphere letter', { lng: '73.99 W' }, 'lng'],
  ['an empty latitude', { lat: '' }, 'lat'],
  ['an unknown time zone', { timeZone: 'Eastern' }, 'timeZone'],
  ['an id in scientific notation', { externalId: '1.23E+11' }, 'externalId'],
]) {
  test(`${description} is a row error`, async () => {
    const { errors } = await importRows([buildRow(fields)]);

    assert.deepEqual(
      errors.map(error => [error.rowNumber, error.field]),
      [[2, expectedField]],
    );
  });
}

test('an id that lost its leading zeros creates no second merchant', async () => {
  await importRows([buildRow({ externalId: '007' })]);

  const report = await importRows([buildRow({ externalId: '7' })]);

  assert.equal(report.createdCount, 0);
  assert.match(report.errors[0].message, /"007" without its leading zeros/);
});

test('stores the valid row beside an invalid one', async () => {
  const report = await importRows([
    buildRow({ category: 'bakery' }),
    buildRow(),
  ]);

  assert.deepEqual([report.createdCount, report.errorCount], [1, 1]);
});

test('a missing column refuses the file', async () => {
  const { message } = await importRows([{ externalId: 'A', name: 'Okra' }]);

  assert.match(message, /^Missing required columns: "category"/);
});
