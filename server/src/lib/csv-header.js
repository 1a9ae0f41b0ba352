import Papa from 'papaparse';
import { InvalidFileError } from './uploads.js';

const DELIMITERS = [',', ';', '\t'];
const SEARCH_ROW_COUNT = 50;
const SEARCH_CHARACTER_COUNT = 64 * 1024;

/** Case, spacing and punctuation are ignored: "Card Fingerprint" equals "card_fingerprint". */
export function normalizeLabel(label) {
  return label.toLowerCase().replace(/[^\p{L}\p{N}%]/gu, '');
}

/**
 * Finds the header of `text`: the row that, split at one of DELIMITERS, names
 * the most fields. `columnIndexes` maps each field found to its cell index.
 */
export function findHeader(text, { columns, requiredFields }) {
  const header = DELIMITERS.flatMap(delimiter =>
    listCandidates(text, delimiter, columns),
  ).sort(
    (first, second) => second.columnIndexes.size - first.columnIndexes.size,
  )[0];
  if (!header) {
    throw new InvalidFileError('The file is empty');
  }
  assertRequiredColumns(header, columns, requiredFields);
  assertUniqueColumns(header);
  return header;
}

function listCandidates(text, delimiter, columns) {
  const { data } = Papa.parse(text.slice(0, SEARCH_CHARACTER_COUNT), {
    delimiter,
    newline: '\n',
    preview: SEARCH_ROW_COUNT,
  });
  return data
    .map((cells, index) => ({
      delimiter,
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim()),
      columnIndexes: mapColumns(cells.map(normalizeLabel), columns),
    }))
    .filter(candidate => candidate.cells.some(Boolean));
}

function mapColumns(labels, columns) {
  const columnIndexes = new Map();
  for (const [field, aliases] of Object.entries(columns)) {
    const label = aliases
      .map(normalizeLabel)
      .find(alias => labels.includes(alias));
    if (label) {
      columnIndexes.set(field, labels.indexOf(label));
    }
  }
  return columnIndexes;
}

function assertRequiredColumns(header, columns, requiredFields) {
  const missingColumns = requiredFields
    .map(requirement => [requirement].flat())
    .filter(fields => !fields.some(field => header.columnIndexes.has(field)))
    .map(([field]) => columns[field].map(alias => `"${alias}"`).join(' or '));
  if (missingColumns.length > 0) {
    // After an unmatched quote, one cell holds the rest of the file.
    const labels = header.cells
      .filter(Boolean)
      .map(cell => cell.split('\n')[0]);
    throw new InvalidFileError(
      `Missing required columns: ${missingColumns.join('; ')}. Headers found: ${labels.join(', ')}`,
    );
  }
}

function assertUniqueColumns({ cells, columnIndexes }) {
  const labels = cells.map(normalizeLabel);
  for (const index of columnIndexes.values()) {
    if (labels.lastIndexOf(labels[index]) !== index) {
      throw new InvalidFileError(
        `The column "${cells[index]}" appears more than once; keep one`,
      );
    }
  }
}
