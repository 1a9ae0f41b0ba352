import { iterateChunks } from '../../lib/chunks.js';
import { normalizeLabel } from '../../lib/csv-header.js';
import { readCsv } from '../../lib/csv.js';
import {
  assertRowCount,
  InvalidFieldError,
  MAX_REPORT_ENTRY_COUNT,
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
import { SUPPORTED_CURRENCY } from './rules.js';
import { createTimestampParser } from './timestamps.js';

const AMOUNT = { centsField: 'amountCents', dollarsField: 'amount' };
const REFUNDED_AMOUNT = {
  centsField: 'refundedCents',
  dollarsField: 'amountRefunded',
};

/**
 * Validates an upload row by row. `body` is CSV text or `{ transactions }`.
 * Returns the valid `rows`, and the counts and errors of the others.
 */
export async function parseFeed(body, { timeZone, now }) {
  const { format, headers, rows: inputRows } = await readInputRows(body);
  const parseTimestamp = createTimestampParser({
    timeZone,
    now,
    isUtcColumn: /utc/i.test(headers.occurredAt ?? ''),
  });

  const rows = [];
  const errors = [];
  let skippedCount = 0;
  for await (const chunk of iterateChunks(inputRows)) {
    for (const inputRow of chunk) {
      try {
        if (isUnpaid(inputRow)) {
          skippedCount += 1;
        } else {
          rows.push(parseRow(inputRow, parseTimestamp));
        }
      } catch (error) {
        if (!(error instanceof RowError)) {
          throw error;
        }
        if (errors.length < MAX_REPORT_ENTRY_COUNT) {
          const { field, message } = error;
          errors.push({ rowNumber: inputRow.rowNumber, field, message });
        }
      }
    }
  }
  const rowCount = inputRows.length;
  const errorCount = rowCount - rows.length - skippedCount;
  return { format, rows, rowCount, skippedCount, errorCount, errors };
}

async function readInputRows(body) {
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
  const row = {
    rowNumber,
    type,
    feedRef,
    amountCents,
    occurredAtMs,
    localDate,
  };
  return Object.assign(
    row,
    type === 'refund'
      ? readRefundFields(values, row)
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

function readRefundFields(values, { amountCents }) {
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
