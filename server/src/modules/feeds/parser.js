import { iterateChunks } from '../../lib/chunks.js';
import { normalizeLabel } from '../../lib/csv-header.js';
import { readCsv } from '../../lib/csv.js';
import {
  assertRowCount,
  InvalidFieldError,
  MissingFieldError,
  RowError,
} from '../../lib/uploads.js';
import {
  FEED_CSV_FORMAT,
  PAID_STATUSES,
  PURCHASE_TYPES,
  REFUNDED_STATUSES,
  UNPAID_STATUSES,
} from './columns.js';
import { readAmount, readCurrency, readReference, readText } from './fields.js';
import { reportRowError } from './report.js';
import { SUPPORTED_CURRENCY } from './rules.js';
import { createTimestampParser } from './timestamps.js';

const AMOUNT = { centsField: 'amountCents', dollarsField: 'amount' };
const REFUNDED_AMOUNT = {
  centsField: 'refundedCents',
  dollarsField: 'amountRefunded',
};

/**
 * A valid purchase or refund row. It is a class because V8 would allocate these
 * as object literals in its old generation, which raises an import's peak memory.
 */
class FeedRow {
  constructor(commonFields, typeFields) {
    Object.assign(this, commonFields, typeFields);
  }
}

/** Returns the `format`, `headers` and unvalidated `rows` of `body`: CSV text or `{ transactions }`. */
export async function readFeed(body) {
  if (typeof body === 'string') {
    return { format: 'csv', ...(await readCsv(body, FEED_CSV_FORMAT)) };
  }
  assertRowCount(body.transactions.length);
  const rows = body.transactions.map((values, index) => ({
    rowNumber: index + 1,
    values: values ?? {},
  }));
  return { format: 'json', headers: {}, rows };
}

/** Yields the valid rows of `feed` in chunks, and adds the others to `report`. */
export async function* parseFeed(feed, { timeZone, now, report }) {
  const parseTimestamp = createTimestampParser({
    timeZone,
    now,
    isUtcColumn: /utc/i.test(feed.headers.occurredAt ?? ''),
  });
  const parsedRows = parseRows(feed.rows, parseTimestamp, report);
  for await (const chunk of iterateChunks(parsedRows)) {
    report.rowCount += chunk.length;
    yield chunk.filter(row => row !== null);
  }
}

/** Yields a FeedRow for each of `inputRows`, or null for a skipped or invalid one. */
function* parseRows(inputRows, parseTimestamp, report) {
  for (const inputRow of inputRows) {
    let row = null;
    try {
      if (isUnpaid(inputRow)) {
        report.skippedCount += 1;
      } else {
        row = parseRow(inputRow, parseTimestamp);
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      reportRowError(report, inputRow, error);
    }
    yield row;
  }
}

function isUnpaid({ values }) {
  return (
    UNPAID_STATUSES.includes(readLabel('status', values?.status)) ||
    values?.captured === false ||
    ['false', 'no', '0'].includes(readLabel('captured', values?.captured))
  );
}

function readLabel(field, value) {
  return value ? normalizeLabel(readText(field, value)) : undefined;
}

function parseRow({ rowNumber, values, error }, parseTimestamp) {
  if (error) {
    throw new RowError(error.field, error.message);
  }
  const type = readType(values);
  const feedRef = readReference('feedRef', values.feedRef);
  const amountCents = readAmount(
    AMOUNT,
    values.amountCents,
    values.amountDollars,
  );
  if (amountCents === undefined) {
    throw new MissingFieldError(
      'amountDollars' in values ? 'amount' : 'amountCents',
    );
  }
  const { occurredAtMs, localDate } = parseTimestamp(
    readText('occurredAt', values.occurredAt),
  );
  return new FeedRow(
    { rowNumber, type, feedRef, amountCents, occurredAtMs, localDate },
    type === 'refund'
      ? readRefundFields(values, amountCents)
      : readPurchaseFields(values),
  );
}

function readType(values) {
  const type = readLabel('type', values.type);
  if (type === 'refund') {
    return type;
  }
  if (values.originalFeedRef) {
    const expected = '"refund" in a row that has originalFeedRef';
    throw new InvalidFieldError('type', expected, values.type);
  }
  if (type !== undefined && !PURCHASE_TYPES.includes(type)) {
    throw new InvalidFieldError('type', '"purchase" or "refund"', values.type);
  }
  return 'purchase';
}

function readRefundFields(values, amountCents) {
  if (amountCents === 0) {
    throw new InvalidFieldError('amountCents', 'positive in a refund row', 0);
  }
  if (values.currency && readCurrency(values.currency) !== SUPPORTED_CURRENCY) {
    const expected = `${SUPPORTED_CURRENCY} in a refund row`;
    throw new InvalidFieldError('currency', expected, values.currency);
  }
  return {
    originalFeedRef: readReference('originalFeedRef', values.originalFeedRef),
  };
}

function readPurchaseFields(values) {
  const status = readLabel('status', values.status);
  if (status !== undefined && !PAID_STATUSES.includes(status)) {
    const expected = 'a payment status such as Paid, Refunded or Failed';
    throw new InvalidFieldError('status', expected, values.status);
  }
  const refundedCents =
    readAmount(REFUNDED_AMOUNT, values.refundedCents, values.refundedDollars) ??
    0;
  if (refundedCents === 0 && REFUNDED_STATUSES.includes(status)) {
    throw new RowError(
      'amountRefunded',
      'amountRefunded or refundedCents is required when status says refunded',
    );
  }
  return {
    cardFingerprint: readText('cardFingerprint', values.cardFingerprint),
    currency: readCurrency(values.currency),
    refundedCents,
  };
}
