import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToTitleCase } from '../../src/modules/charities/import/irs.js';
import { createTestApp } from '../helpers/app.js';
import {
  listAdminCharities,
  getCharity,
  importCharities,
  searchCharityNames,
} from '../helpers/charities.js';
import { createCharity, createSupporter } from '../helpers/factories.js';

const ORGANIZATION = {
  EIN: '',
  NAME: 'ALDER BAY FOUNDATION',
  CITY: 'E PROVIDENCE',
  STATE: 'RI',
  ZIP: '02914-1426',
  SUBSECTION: '03',
  DEDUCTIBILITY: '1',
  STATUS: '01',
  SORT_NAME: '',
};

const app = await createTestApp();

function importOrganizations(...organizations) {
  return importCharities(app, [
    Object.keys(ORGANIZATION).join(),
    ...organizations.map(row =>
      Object.values({ ...ORGANIZATION, ...row }).join(),
    ),
  ]);
}

test('imports only deductible 501(c)(3) organizations in good standing', async () => {
  const report = await importOrganizations(
    { EIN: '001000001' },
    { EIN: '001000002', SUBSECTION: '07' },
    { EIN: '001000003', DEDUCTIBILITY: '2' },
    { EIN: '001000004', STATUS: '25' },
  );

  assert.deepEqual([report.createdCount, report.skippedCount], [1, 3]);
});

test('creates none from the same file after a spreadsheet dropped its zeros', async () => {
  await importOrganizations({ EIN: '001000005' });

  const report = await importOrganizations({
    EIN: '1000005',
    SUBSECTION: '3',
    STATUS: '1',
  });

  assert.deepEqual([report.createdCount, report.updatedCount], [0, 1]);
});

test('refuses an IRS file that lacks an eligibility column', async () => {
  const refusal = await importCharities(app, [
    'EIN,NAME,CITY,SUBSECTION',
    '001000010,YACHT CLUB,NEWPORT,07',
  ]);

  assert.equal(
    refusal.message,
    'An IRS file needs all of the columns SUBSECTION, DEDUCTIBILITY, STATUS',
  );
});

test('turns a line break in a name into a space', async () => {
  await importOrganizations({ EIN: '001000011', NAME: '"ALDER\nTRUST"' });

  const [{ name }] = await listAdminCharities(app, '001000011');
  assert.equal(name, 'Alder Trust');
});

test('makes SORT_NAME searchable', async () => {
  await importOrganizations(
    { EIN: '001000006', NAME: 'PTA CONGRESS', SORT_NAME: 'QUONSET PTA' },
    { EIN: '001000007', NAME: 'PTA CONGRESS', SORT_NAME: 'HILLSIDE PTA' },
  );
  const user = await createSupporter(app);

  const names = await searchCharityNames(app, user, 'quonset');

  assert.deepEqual(names, ['PTA Congress']);
});

test('imports an organization whose postal code is unknown', async () => {
  await importOrganizations({ EIN: '001000008', ZIP: '00000-0000' });

  const [{ city, postalCode }] = await listAdminCharities(app, '001000008');
  assert.deepEqual([city, postalCode], ['E Providence', null]);
});

test("keeps an admin's spelling of the same name", async () => {
  const name = 'St. Mary’s CAFÉ';
  const charity = await createCharity(app, { name, taxId: '001000009' });

  await importOrganizations({ EIN: '001000009', NAME: 'ST MARYS CAFE' });

  assert.equal((await getCharity(app, charity)).name, name);
});

for (const expected of [
  'Friends of the Library Inc',
  'Howard A Walsh Trust',
  'PTA Council of RI',
  'McAllister-Nelson House',
]) {
  test(`title-cases ${expected}`, () => {
    assert.equal(convertToTitleCase(expected.toUpperCase()), expected);
  });
}
