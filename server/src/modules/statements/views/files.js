import { createCsvStream, CSV_CONTENT_TYPE } from '../../../lib/csv-writer.js';
import { renderPdf } from './pdf.js';

const LINE_TYPES = { donation: 'Donation', refund: 'Refund', void: 'Void' };

export const FILE_FORMATS = {
  pdf: { contentType: 'application/pdf', renderFile: renderPdf },
  csv: { contentType: CSV_CONTENT_TYPE, renderFile: renderCsv },
};

/** Returns `{ filename, contentType, content }`, where `content` is a stream. */
export async function renderStatementFile(statement, extension) {
  const { contentType, renderFile } = FILE_FORMATS[extension];
  return {
    filename: `nearkind-statement-${statement.number}.${extension}`,
    contentType,
    content: await renderFile(statement),
  };
}

function renderCsv(statement) {
  const columns = [
    { key: 'number', header: 'Statement' },
    { key: 'localDate', header: 'Purchase date' },
    { key: 'donationId', header: 'Donation ID' },
    { key: 'lineType', header: 'Type' },
    ...statement.type.csvColumns,
    { key: 'amountCents', header: 'Amount (USD)', isCents: true },
  ];
  return createCsvStream(columns, iterateCsvRows(statement));
}

function* iterateCsvRows({ type, record, lines, number }) {
  for (const line of lines) {
    yield {
      ...line,
      ...type.getCsvFields(record, line),
      number,
      lineType: LINE_TYPES[line.kind],
    };
  }
}
