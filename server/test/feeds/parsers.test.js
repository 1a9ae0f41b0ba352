import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  formatCents,
  formatCentsAsDecimal,
  parseDollars,
} from '../../src/lib/amounts.js';
import { readCsv } from '../../src/lib/csv.js';
import { createTimestampParser } from '../../src/modules/feeds/timestamps.js';

fc.configureGlobal({ seed: 20261119, numRuns: 300 });

const CSV_FORMAT = {
  columns: { name: ['name'], city: ['city'] },
  requiredFields: ['name'],
};

const localTimes = fc
  .tuple(
    fc.integer({ min: 1_700_000_000, max: 1_800_000_000 }),
    fc.constantFrom(
      'America/New_York',
      'America/Anchorage',
      'Pacific/Honolulu',
      'Pacific/Guam',
    ),
  )
  .map(([seconds, zone]) =>
    DateTime.fromSeconds(seconds, { zone, locale: 'en-US' }),
  );

function parseTimestamp(text, timeZone = 'America/Los_Angeles') {
  return createTimestampParser({ timeZone, now: new Date('2030-01-01') })(text);
}

test('parseDollars reads back any formatted amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000 }), cents => {
      assert.equal(parseDollars(formatCents(cents)), cents);
      assert.equal(parseDollars(formatCentsAsDecimal(cents)), cents);
    }),
  );
});

test('parseDollars refuses any amount with a decimal comma', () => {
  const germanFormat = new Intl.NumberFormat('de-DE', {
    minimumFractionDigits: 2,
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000 }), cents => {
      assert.equal(parseDollars(germanFormat.format(cents / 100)), undefined);
    }),
  );
});

test('a time with an offset gives the instant and local date that luxon gives', () => {
  fc.assert(
    fc.property(localTimes, time => {
      assert.deepEqual(parseTimestamp(time.toISO(), time.zoneName), {
        occurredAtMs: time.toMillis(),
        localDate: time.toISODate(),
      });
    }),
  );
});

test('a local time in any accepted format gives the instant that luxon gives', () => {
  const formats = fc.constantFrom(
    'yyyy-MM-dd HH:mm:ss',
    'M/d/yyyy h:mm:ss a',
    'MM/dd/yy H:mm:ss',
    'MMM d, yyyy, h:mm:ss a',
    "MMMM d, yyyy 'at' h:mm:ss a",
    'dd-MMM-yyyy HH:mm:ss',
  );
  fc.assert(
    fc.property(localTimes, formats, (time, format) => {
      const { occurredAtMs } = parseTimestamp(
        time.toFormat(format),
        time.zoneName,
      );
      assert.equal(occurredAtMs, Math.min(...time.getPossibleOffsets()));
    }),
  );
});

test('a local time that occurs twice gives its first instant', () => {
  const { occurredAtMs } = parseTimestamp('2026-11-01 01:30');

  assert.equal(
    new Date(occurredAtMs).toISOString(),
    '2026-11-01T08:30:00.000Z',
  );
});

test('a local time that daylight saving skips is refused', () => {
  assert.throws(() => parseTimestamp('2026-03-08 02:30'), /daylight saving/);
});

test('readCsv reads back any cells, with any delimiter and line ending', async () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', 'é', ',', ';', '\t', '"', '\n', ' ') })
    .map(text => `x${text}x`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell)),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      async (records, delimiter, lineEnding) => {
        const csv = stringify([['name', 'city'], ...records], {
          delimiter,
          record_delimiter: lineEnding,
          quoted_match: /\n/,
        });
        const { rows } = await readCsv(csv, CSV_FORMAT);
        assert.deepEqual(
          [...rows].map(({ values }) => [values.name, values.city]),
          records,
        );
      },
    ),
  );
});

test('readCsv reads a file that ends exactly at a chunk boundary', async () => {
  const csv = `name,city,notes\n${'abcdefg,hijklmn\n'.repeat(32_767)}`;

  const { rows } = await readCsv(csv, CSV_FORMAT);

  assert.equal([...rows].length, 32_767);
});
