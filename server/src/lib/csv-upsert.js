import { Type } from '@sinclair/typebox';
import sortBy from 'lodash-es/sortBy.js';
import { iterateChunks } from './chunks.js';
import { readCsv } from './csv.js';
import { runInTransaction } from './database.js';
import { formatValue } from './errors.js';
import { createExternalIdAssertion } from './external-ids.js';
import { acquireLock } from './locks.js';
import { MAX_REPORT_ENTRY_COUNT, RowError, RowErrorEntry } from './uploads.js';
import { createValidator, describeSchemaError } from './validator.js';

export const UpsertReport = Type.Object({
  rowCount: Type.Integer(),
  createdCount: Type.Integer(),
  updatedCount: Type.Integer({ description: 'Rows that matched a record' }),
  skippedCount: Type.Integer(),
  errorCount: Type.Integer(),
  errors: Type.Array(RowErrorEntry),
});

/**
 * Imports `csvText` and returns an UpsertReport. The valid rows commit
 * together, and the invalid rows are reported.
 *
 * @param {object} importer
 * @param {string} importer.table Has an external_id column. Its imports run one at a time.
 * @param {object} importer.format The format that readCsv takes.
 * @param {Function} importer.parseRow `(values, headers)` returns the row's fields, returns
 *   null to skip the row, or throws a RowError.
 * @param {object} importer.fieldsSchema The fields of a valid row.
 * @param {Function} importer.getKey `(fields)` returns `{ field, value }`; two rows with the
 *   same defined key are an error.
 * @param {Function} importer.saveRecords `(client, { records, clock })` stores the
 *   `{ rowNumber, fields }` records and returns `{ createdCount, updatedCount, errors }`.
 */
export async function upsertCsv({ pool, clock }, importer, upload) {
  const csv = await readCsv(upload.csvText, importer.format);
  const { rowCount, records, errors } = await parseRecords(pool, importer, csv);
  const result = await runInTransaction(
    pool,
    async client => {
      await acquireLock(client, `import:${importer.table}`);
      return importer.saveRecords(client, { records, clock });
    },
    { isDryRun: upload.isDryRun },
  );
  const allErrors = sortBy([...errors, ...result.errors], 'rowNumber');
  return {
    rowCount,
    createdCount: result.createdCount,
    updatedCount: result.updatedCount,
    skippedCount: rowCount - records.length - errors.length,
    errorCount: allErrors.length,
    errors: allErrors.slice(0, MAX_REPORT_ENTRY_COUNT),
  };
}

async function parseRecords(db, importer, { headers, rows }) {
  const assertExternalId = await createExternalIdAssertion(db, importer.table);
  const assertValidFields = createFieldsAssertion(importer.fieldsSchema);
  const assertUniqueKey = createUniqueKeyAssertion();
  const records = [];
  const errors = [];

  const addRecord = ({ rowNumber, values }) => {
    const fields = importer.parseRow(values, headers);
    if (fields) {
      assertValidFields(fields);
      assertExternalId(fields.externalId);
      assertUniqueKey(importer.getKey(fields), rowNumber);
      records.push({ rowNumber, fields });
    }
  };

  let rowCount = 0;
  for await (const chunk of iterateChunks(rows)) {
    rowCount += chunk.length;
    for (const row of chunk) {
      const error = row.error ?? catchRowError(() => addRecord(row));
      if (error) {
        const { field, message } = error;
        errors.push({ rowNumber: row.rowNumber, field, message });
      }
    }
  }
  return { rowCount, records, errors };
}

function catchRowError(callback) {
  try {
    callback();
    return undefined;
  } catch (error) {
    if (error instanceof RowError) {
      return error;
    }
    throw error;
  }
}

function createFieldsAssertion(schema) {
  const validateFields = createValidator().compile(schema);
  return fields => {
    if (!validateFields(fields)) {
      const [error] = validateFields.errors;
      const field = error.params.missingProperty ?? error.instancePath.slice(1);
      throw new RowError(field, describeSchemaError(error, 'row'));
    }
  };
}

function createUniqueKeyAssertion() {
  const rowNumbersByKey = new Map();
  return ({ field, value }, rowNumber) => {
    const key = `${field}:${value}`;
    if (value !== undefined && rowNumbersByKey.has(key)) {
      throw new RowError(
        field,
        `${field} ${formatValue(value)} is already on row ${rowNumbersByKey.get(key)}`,
      );
    }
    rowNumbersByKey.set(key, rowNumber);
  };
}
