import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { formatCentsAsDecimal } from './amounts.js';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/**
 * Returns a stream of the CSV file for `rows`, an iterable or async iterable.
 *
 * Each of `columns` is `{ key, header, isCents? }`. Cents are written as
 * dollars. Strings are formula-escaped and numbers are not, so a negative
 * amount stays a number. The byte order mark makes Excel read UTF-8.
 */
export function createCsvStream(columns, rows) {
  return Readable.from(rows).compose(
    stringify({
      bom: true,
      header: true,
      columns: columns.map(({ key, header }) => ({ key, header })),
      record_delimiter: 'windows',
      escape_formulas: true,
      // Unquoted, these would start a cell in a spreadsheet that splits on them.
      quoted_match: /[;\t]/,
      cast: {
        number: (value, { index }) =>
          columns[index].isCents ? formatCentsAsDecimal(value) : String(value),
      },
    }),
  );
}
