import Papa from 'papaparse';
import { findHeader } from './csv-header.js';
import { assertRowCount, InvalidFileError } from './uploads.js';

const CHUNK_CHARACTER_COUNT = 256 * 1024;

/**
 * Reads an uploaded CSV file.
 *
 * `format.columns` maps each field to its header aliases, preferred first.
 * Each of `format.requiredFields` is a field, or an array of which one is enough.
 *
 * Returns `headers`, the file's own header for each field found, and `rows`.
 * A row is `{ rowNumber, values }` with trimmed strings and no empty ones, or
 * `{ rowNumber, error: { field, message } }`.
 */
export async function readCsv(fileText, format) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, format);
  const rows = [];
  const cellCounts = [header.cells.length];
  await parseRows(text, header.delimiter, (cells, rowNumber) => {
    if (rowNumber > header.rowNumber && cells.some(cell => cell.trim())) {
      rows.push(buildRow(cells, rowNumber, header));
      assertRowCount(rows.length);
      cellCounts.push(Math.min(cells.length, header.cells.length));
    }
  });
  if (isTruncated(text, cellCounts)) {
    const message = `The file ends after ${cellCounts.at(-1)} of this row's ${header.cells.length} cells; export it again`;
    const { rowNumber } = rows.pop();
    rows.push({ rowNumber, error: { field: 'row', message } });
  }
  const headers = Object.fromEntries(
    [...header.columnIndexes].map(([field, index]) => [
      field,
      header.cells[index],
    ]),
  );
  return { headers, rows };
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

/** A row may omit its empty last cells, so only a short row without a line break counts. */
function isTruncated(text, cellCounts) {
  return !text.endsWith('\n') && cellCounts.at(-1) < cellCounts.at(-2);
}

/** Calls `onRow(cells, rowNumber)` for every row, pausing between chunks for other requests. */
function parseRows(text, delimiter, onRow) {
  let rowCount = 0;
  const readChunk = ({ data, errors }) => {
    const quoteError = errors.find(error => error.row < data.length);
    // A chunk without one complete row lies inside an unclosed quote.
    if (quoteError || data.length === 0) {
      throw new InvalidFileError(
        `Row ${rowCount + (quoteError?.row ?? 0) + 1} has an unmatched double quote, so the rows after it cannot be read`,
      );
    }
    data.forEach((cells, index) => onRow(cells, rowCount + index + 1));
    rowCount += data.length;
  };

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTER_COUNT,
      complete: resolve,
      chunk(results, parser) {
        parser.pause();
        try {
          readChunk(results);
          setImmediate(() => parser.resume());
        } catch (error) {
          reject(error);
        }
      },
    });
  });
}
