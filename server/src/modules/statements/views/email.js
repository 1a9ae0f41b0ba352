import { buffer } from 'node:stream/consumers';
import { renderStatementFile } from './files.js';

// About 10 MB of CSV. Mail servers refuse much larger messages.
const MAX_ATTACHED_LINE_COUNT = 100_000;

/** Returns the statement as sendEmail takes it, without a recipient. */
export async function buildStatementEmail(statement) {
  const { title, number, total, record, operator } = statement;
  const hasCsv = statement.lines.length <= MAX_ATTACHED_LINE_COUNT;
  const attachmentNote = hasCsv
    ? 'The statement is attached as a PDF, and every line as a CSV file.'
    : 'The statement is attached as a PDF. Its CSV file is too large for email, so ask us for a copy.';
  return {
    subject: `Nearkind ${title.toLowerCase()} ${number}: ${total}`,
    overline: `${title} ${number}`,
    heading: record.recipientName,
    paragraphs: statement.paragraphs,
    figure: { label: statement.totalLabel, value: total },
    tables: [{ rows: [...statement.subtotals, ...statement.details] }],
    note: `${attachmentNote} Questions? Write to ${operator.email}.`,
    attachments: await Promise.all(
      (hasCsv ? ['pdf', 'csv'] : ['pdf']).map(async extension => {
        const file = await renderStatementFile(statement, extension);
        return { ...file, content: await buffer(file.content) };
      }),
    ),
  };
}
