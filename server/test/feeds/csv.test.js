import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario } from '../helpers/factories.js';
import { listLedgerCents, listStoredTransactions } from '../helpers/ledger.js';
import { uploadCsv } from '../helpers/requests.js';

const app = await createTestApp();

const HEADER =
  'id,Created date (UTC),Amount,Amount Refunded,Currency,Card Fingerprint,Status';
const ROW = 'ch_1,2026-11-19 18:00:00,40.00,0.00,usd,FINGERPRINT,Paid';

/** Uploads `csv` for a new merchant, with FINGERPRINT replaced by a linked card's. */
async function uploadFeed(csv, encoding = 'utf8') {
  const { merchant, card } = await createFeedScenario(app);
  const response = await uploadCsv(
    app,
    `/feeds/${merchant.id}/transactions`,
    Buffer.from(csv.replaceAll('FINGERPRINT', card.fingerprint), encoding),
  );
  return { merchant, statusCode: response.statusCode, body: response.json() };
}

for (const [description, csv] of [
  ['no final line ending', `${HEADER}\n${ROW}`],
  ['a byte order mark', `\uFEFF${HEADER}\n${ROW}\n`],
  ['CRLF line endings', `${HEADER}\r\n${ROW}\r\n`],
  ['CR line endings', `${HEADER}\r${ROW}\r`],
  ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['spaces around cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
  [
    'snake_case headers',
    `${HEADER.toLowerCase().replaceAll(' ', '_')}\n${ROW}`,
  ],
  ['a title above the header', `Payments; November, 2026\n\n${HEADER}\n${ROW}`],
  ['an omitted last cell', `${HEADER},Note\n${ROW}\n`],
  ['empty rows', `${HEADER}\n\n,,,,,,\n${ROW}\n\n`],
  ['an extra multi-line column', `Note,${HEADER}\n"a,\n""b""",${ROW}`],
]) {
  test(`reads a file with ${description}`, async () => {
    const { body } = await uploadFeed(csv);

    assert.equal(body.rowCount, 1);
    assert.equal(body.donationCents, 120);
  });
}

test('reads every row of a file that spans many parser chunks', async () => {
  const rows = times(
    5000,
    index => `"${'note,\n'.repeat(30)}",${ROW.replace('ch_1', `ch_${index}`)}`,
  );

  const { body } = await uploadFeed([`Note,${HEADER}`, ...rows].join('\n'));

  assert.equal(body.rowCount, 5000);
  assert.equal(body.donationCents, 600_000);
});

for (const [amount, expectedCents] of [
  ['"$1,000.00"', 3000],
  ['110.7', 332],
]) {
  test(`the amount ${amount} raises ${expectedCents} cents`, async () => {
    const { body } = await uploadFeed(
      `${HEADER}\n${ROW.replace('40.00', () => amount)}`,
    );

    assert.equal(body.donationCents, expectedCents);
  });
}

for (const amount of ['1.000', '"12,50"']) {
  test(`the amount ${amount} is a row error that names the format`, async () => {
    const { body } = await uploadFeed(
      `${HEADER}\n${ROW.replace('40.00', amount)}`,
    );

    assert.match(body.errors[0].message, /^amount must be .* such as 12\.50/);
  });
}

test('an unquoted delimiter in a value is a row error', async () => {
  const { body } = await uploadFeed(
    `${HEADER}\n${ROW.replace('40.00', '1,000.00')}`,
  );

  assert.match(body.errors[0].message, /8 cells and the header has 7/);
});

test('a last row that a truncated file cuts short is a row error', async () => {
  const { body } = await uploadFeed(
    `${HEADER}\n${ROW}\nch_2,2026-11-19 18:00:00,40.00,0.00,usd,fp_`,
  );

  assert.deepEqual(body.errors, [
    {
      rowNumber: 3,
      field: 'row',
      message: "The file ends after 6 of this row's 7 cells; export it again",
    },
  ]);
});

test('a refusal after an unmatched quote in the title quotes no data row', async () => {
  const { body } = await uploadFeed(`"November payments\n${HEADER}\n${ROW}`);

  assert.match(body.message, /Headers found: November payments$/);
});

test('numbers rows as a spreadsheet does', async () => {
  const { body } = await uploadFeed(
    `Title\n${HEADER}\n\n${ROW.replace('usd', '')}`,
  );

  assert.deepEqual(body.errors, [
    { rowNumber: 4, field: 'currency', message: 'currency is required' },
  ]);
});

test('skips failed and canceled payments', async () => {
  const { body } = await uploadFeed(
    [
      HEADER,
      ROW,
      'ch_2,2026-11-19 18:00:00,40.00,0.00,usd,FINGERPRINT,Failed',
      ',2026-11-19 18:00:00,40.00,0.00,usd,,canceled',
    ].join('\n'),
  );

  assert.equal(body.donationCount, 1);
  assert.equal(body.skippedCount, 2);
});

test('skips an uncaptured payment', async () => {
  const { body } = await uploadFeed(`${HEADER},Captured\n${ROW},FALSE`);

  assert.equal(body.skippedCount, 1);
});

test('a refunded status with no refunded amount is a row error', async () => {
  const { body } = await uploadFeed(
    `${HEADER}\n${ROW.replace('Paid', 'Refunded')}`,
  );

  assert.equal(body.errors[0].field, 'amountRefunded');
});

test('reads refund rows under our own field names', async () => {
  const { merchant } = await uploadFeed(
    [
      'type,feedRef,originalFeedRef,cardFingerprint,amountCents,currency,occurredAt',
      'purchase,ch_1,,FINGERPRINT,2500,USD,2026-11-19T18:00:00Z',
      'refund,re_1,ch_1,,2000,,2026-11-19T19:00:00Z',
    ].join('\n'),
  );

  assert.deepEqual(await listLedgerCents(app, merchant), [75, -60]);
});

for (const [header, expectedTime] of [
  ['Created (UTC)', '2026-11-19T18:00:00.000Z'],
  ['occurredAt', '2026-11-20T02:00:00.000Z'],
]) {
  test(`18:00 under the header ${header} is ${expectedTime}`, async () => {
    const { merchant } = await uploadFeed(
      `${HEADER.replace('Created date (UTC)', header)}\n${ROW}`,
    );

    const [transaction] = await listStoredTransactions(app, merchant);
    assert.equal(transaction.occurredAt.toISOString(), expectedTime);
  });
}

for (const [description, csv, expectedMessage] of [
  [
    'missing columns',
    'Created date (UTC);Amount;Currency\n2026-11-19 18:00:00;40.00;usd',
    /"feedRef" or "id"; "cardFingerprint".* Headers found: Created date \(UTC\), Amount, Currency$/,
  ],
  [
    'a repeated column',
    `${HEADER},amount\n${ROW},5.00`,
    /"Amount" appears more than once/,
  ],
  [
    'a day-first date',
    `${HEADER}\n${ROW}\nch_2,19/11/2026 18:00,40.00,0.00,usd,FINGERPRINT,Paid`,
    /"19\/11\/2026" can only be read day first/,
  ],
  [
    'an unclosed quote',
    `${HEADER}\n${ROW}\n"${ROW}\n${ROW}`,
    /^Row 3 has an unmatched double quote/,
  ],
  ['no content', '\n', /^The file is empty$/],
]) {
  test(`refuses a file with ${description}`, async () => {
    const { merchant, statusCode, body } = await uploadFeed(csv);

    assert.equal(statusCode, 400);
    assert.match(body.message, expectedMessage);
    assert.deepEqual(await listStoredTransactions(app, merchant), []);
  });
}

test('refuses a file that is not UTF-8, and names the fix', async () => {
  const { body } = await uploadFeed(`Café\n${HEADER}\n${ROW}`, 'latin1');

  assert.match(body.message, /Save it as "CSV UTF-8"/);
});

test('refuses more than 250,000 rows', async () => {
  const { statusCode } = await uploadFeed(
    `${HEADER}${'\nch_1'.repeat(250_001)}`,
  );

  assert.equal(statusCode, 413);
});
