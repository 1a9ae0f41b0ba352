import Papa from 'papaparse';
import { iterateChunks } from './chunks.js';
import { findHeader } from './csv-header.js';
import {
  assertRowCount,
  InvalidFileError,
  MAX_UPLOAD_ROW_COUNT,
} from './uploads.js';

// Also the longest row that is always read.
const CHUNK_CHARACTER_COUNT = 64 * 1024;

/**
 * Reads an uploaded CSV file.
 *
 * `format.columns` maps each field to its header aliases, preferred first.
 * Each of `format.requiredFields` is a field, or an array of which one is enough.
 *
 * Returns `headers`, the file's own header for each field found, and `rows`, an
 * iterable that parses on demand, so that a large file's rows are not all in memory.
 * A row is `{ rowNumber, values }` with trimmed strings and no empty ones, or
 * `{ rowNumber, error: { field, message } }`.
 */
export async function readCsv(fileText, format) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, format);
  const rows = { [Symbol.iterator]: () => generateRows(text, header) };
  if (hasMoreLinesThan(text, MAX_UPLOAD_ROW_COUNT + header.rowNumber)) {
    await assertRowLimit(rows);
  }
  const headers = Object.fromEntries(
    [...header.columnIndexes].map(([field, index]) => [
      field,
      header.cells[index],
    ]),
  );
  return { headers, rows };
}

function hasMoreLinesThan(text, lineCount) {
  return text.trimEnd().split('\n', lineCount + 1).length > lineCount;
}

/** Empty rows and line breaks inside cells do not count towards the limit. */
async function assertRowLimit(rows) {
  let rowCount = 0;
  for await (const chunk of iterateChunks(rows)) {
    rowCount += chunk.length;
    assertRowCount(rowCount);
  }
}

/**
 * A spreadsheet may omit the empty cells that end its rows, so the last row is
 * truncated only when it has no line break and is shorter than the row before it.
 */
function* generateRows(text, header) {
  let expectedCellCount = header.cells.length;
  for (const { cells, rowNumber, isLast } of parseRecords(text, header)) {
    if (rowNumber > header.rowNumber && cells.some(cell => cell.trim())) {
      yield isLast && cells.length < expectedCellCount
        ? buildTruncatedRow(cells, rowNumber, header)
        : buildRow(cells, rowNumber, header);
      expectedCellCount = Math.min(cells.length, header.cells.length);
    }
  }
}

function buildRow(cells, rowNumber, header) {
  // An unquoted delimiter, as in 1,000.00, shifts every later cell.
  if (cells.length > header.cells.length) {
    const message = `The row has ${cells.length} cells and the header has ${header.cells.length}; put a value that contains the delimiter in double quotes`;
    return { rowNumber, error: { field: 'row', message } };
  }
  const values = {};
  for (const [field, index] of header.columnIndexes) {
    const value = cells[index]?.trim() || undefined;
    if (value?.includes('\0')) {
      const message = `${field} must not contain a NUL character`;
      return { rowNumber, error: { field, message } };
    }
    values[field] = value;
  }
  return { rowNumber, values };
}

function buildTruncatedRow(cells, rowNumber, header) {
  const message = `The file ends after ${cells.length} of this row's ${header.cells.length} cells; export it again`;
  return { rowNumber, error: { field: 'row', message } };
}

function* parseRecords(text, { delimiter }) {
  let rowNumber = 0;
  for (const { data, errors, meta } of parseChunks(text, delimiter)) {
    const quoteError = errors.find(error => error.row < data.length);
    // A chunk without one complete row lies inside an unclosed quote.
    if (quoteError || data.length === 0) {
      throw new InvalidFileError(
        `Row ${rowNumber + (quoteError?.row ?? 0) + 1} has an unmatched double quote or is over 64 KB, so the rows after it cannot be read`,
      );
    }
    for (const cells of data) {
      rowNumber += 1;
      const isLast = meta.cursor === text.length && cells === data.at(-1);
      yield { cells, rowNumber, isLast };
    }
  }
}

/** Papa parses one chunk synchronously in `parse` and in each `resume`, then pauses. */
function* parseChunks(text, delimiter) {
  const parsedChunks = [];
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_CHARACTER_COUNT,
    chunk(results, parser) {
      parser.pause();
      parsedChunks.push({ results, parser });
    },
  });
  while (parsedChunks.length > 0) {
    const { results, parser } = parsedChunks.pop();
    yield results;
    parser.resume();
  }
}
