import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { searchCharityNames } from '../helpers/charities.js';
import { createCharity, createSupporter } from '../helpers/factories.js';
import { requestJson } from '../helpers/requests.js';

const app = await createTestApp();
const user = await createSupporter(app);

const searchNames = query => searchCharityNames(app, user, query);

async function createNamedCharities(...names) {
  for (const name of names) {
    await createCharity(app, { name });
  }
}

test('ranks a name prefix, then a word prefix, then any substring', async () => {
  await createNamedCharities('Alderwren Trust', 'Blue Wren Fund', 'Wren House');

  assert.deepEqual(await searchNames('wren'), [
    'Wren House',
    'Blue Wren Fund',
    'Alderwren Trust',
  ]);
});

test('finds a charity by city', async () => {
  await createCharity(app, { name: 'Lakeside Shelter', city: 'Skaneateles' });

  assert.deepEqual(await searchNames('SKANEAT'), ['Lakeside Shelter']);
});

test('finds a charity by alternate name', async () => {
  await createCharity(app, { name: 'State PTA', alternateName: 'Quonset PTA' });

  assert.deepEqual(await searchNames('quonset'), ['State PTA']);
});

test('matches words of the name and the city in any order', async () => {
  await createCharity(app, { name: 'Otter Rescue', city: 'Ypsilanti' });
  await createCharity(app, { name: 'Otter Rescue West', city: 'Tacoma' });

  assert.deepEqual(await searchNames('ypsilanti  otter'), ['Otter Rescue']);
});

test('ignores accents in the name', async () => {
  await createNamedCharities('Fundación Niñez');

  assert.deepEqual(await searchNames('ninez'), ['Fundación Niñez']);
});

test('ignores accents in the query, composed or not', async () => {
  await createNamedCharities('Zoe Project');

  assert.deepEqual(await searchNames('Zoë'), ['Zoe Project']);
  assert.deepEqual(await searchNames('Zoë'.normalize('NFD')), ['Zoe Project']);
});

test('ignores periods and apostrophes', async () => {
  await createNamedCharities('St Brigids Kitchen');

  assert.deepEqual(await searchNames('St. Brigid’s'), ['St Brigids Kitchen']);
});

for (const character of ['%', '_', '\\']) {
  test(`treats ${character} as a literal character`, async () => {
    await createNamedCharities(`Give 100${character} Back`, 'Give 1000 Back');

    assert.deepEqual(await searchNames(`100${character}`), [
      `Give 100${character} Back`,
    ]);
  });
}

test('finds a misspelled name', async () => {
  await createNamedCharities('Narragansett Conservancy');

  assert.deepEqual(await searchNames('naraganset'), [
    'Narragansett Conservancy',
  ]);
});

test('does not match on the common word of a misspelled name alone', async () => {
  await createNamedCharities('Pawtuxet Foundation', 'Other Foundation');

  assert.deepEqual(await searchNames('pawtuxit foundation'), [
    'Pawtuxet Foundation',
  ]);
});

test('matches one or two letters only at the start of a word', async () => {
  await createNamedCharities('Camp Yx', 'Onyx Club');

  assert.deepEqual(await searchNames('yx'), ['Camp Yx']);
});

test('finds nothing for unrelated text', async () => {
  assert.deepEqual(await searchNames('xqzvjk'), []);
});

test('leaves out a closed charity', async () => {
  await createCharity(app, { name: 'Bygone League', active: false });

  assert.deepEqual(await searchNames('bygone'), []);
});

test('ranks an exact name first among more matches than the cap', async () => {
  await app.pool.query(
    `INSERT INTO charities (name, tax_id, city)
     SELECT 'Friends of Juniper ' || n, n::text, 'Boise' FROM generate_series(1, 500) AS n`,
  );
  await createNamedCharities('Juniper');

  const [firstName] = await searchNames('juniper');

  assert.equal(firstName, 'Juniper');
});

test('pages results without a gap or a repeat', async () => {
  await createNamedCharities('Kestrel A', 'Kestrel B', 'Red Kestrel');
  const route = 'GET /charities/search?query=kestrel&limit=2';

  const firstPage = await requestJson(app, user, route);
  const lastPage = await requestJson(
    app,
    user,
    `${route}&cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(charity => charity.name),
    ['Kestrel A', 'Kestrel B', 'Red Kestrel'],
  );
  assert.equal(lastPage.nextCursor, null);
});

test('leaves closed charities out of the results for a common phrase', async testContext => {
  const ownApp = await createTestApp({ testContext });
  await ownApp.pool.query(
    `INSERT INTO charities (name, tax_id, city, active)
     SELECT 'Ward ' || n || ' Food Bank', n::text, 'Boise', n <> 100 FROM generate_series(100, 400) AS n`,
  );

  const [firstName] = await searchCharityNames(
    ownApp,
    await createSupporter(ownApp),
    'food bank',
  );

  assert.equal(firstName, 'Ward 101 Food Bank');
});
