import { Type } from '@sinclair/typebox';
import { ApiError, formatValue } from './errors.js';
import { DryRunQuery } from './schemas.js';

export const MAX_UPLOAD_BYTES = 64 * 1024 * 1024;
export const MAX_UPLOAD_ROW_COUNT = 250_000;
/** The most errors, and the most conflicts, that one report lists. */
export const MAX_REPORT_ENTRY_COUNT = 1000;

const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/i;

export const RowErrorEntry = Type.Object({
  rowNumber: Type.Integer({
    description: 'The spreadsheet row of a CSV file; the 1-based index in JSON',
  }),
  field: Type.String(),
  message: Type.String(),
});

/** Refuses a whole upload. */
export class InvalidFileError extends ApiError {
  constructor(message) {
    super(400, 'invalid_file', message);
  }
}

/** Refuses one row of an upload. */
export class RowError extends Error {
  constructor(field, message) {
    super(message);
    this.field = field;
  }
}

export class MissingFieldError extends RowError {
  constructor(field) {
    super(field, `${field} is required`);
  }
}

export class InvalidFieldError extends RowError {
  constructor(field, expected, value) {
    super(
      field,
      `${field} must be ${expected}, received ${formatValue(value)}`,
    );
  }
}

/** Lets the routes of `scope` take a text/csv body, which arrives as a string. */
export function acceptCsvUploads(scope) {
  scope.addContentTypeParser('text/csv', { parseAs: 'buffer' }, decodeBody);
}

/** Route options for an upload: the size limit, `dryRun` and the body's media types. */
export function defineUploadRoute({ csvExample, jsonBody, ...schema }) {
  const content = {
    'text/csv': { schema: Type.String({ examples: [csvExample] }) },
    ...(jsonBody && { 'application/json': { schema: jsonBody } }),
  };
  return {
    bodyLimit: MAX_UPLOAD_BYTES,
    config: { isBodyAudited: false },
    schema: { ...schema, querystring: DryRunQuery, body: { content } },
    // Fastify validates no body whose media type is missing from `content`.
    preParsing: async request => assertMediaType(request, Object.keys(content)),
  };
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_UPLOAD_ROW_COUNT) {
    throw new ApiError(
      413,
      'payload_too_large',
      `The upload exceeds the limit of ${MAX_UPLOAD_ROW_COUNT.toLocaleString('en-US')} rows; split it`,
    );
  }
}

/** A spreadsheet rounds a long number to 1.23457E+15, which would merge distinct ids. */
export function assertUnroundedId(field, id) {
  if (SCIENTIFIC_NOTATION.test(id)) {
    const expected =
      'the full id, not one that a spreadsheet rounded (format the column as text)';
    throw new InvalidFieldError(field, expected, id);
  }
}

function assertMediaType({ mediaType }, mediaTypes) {
  if (!mediaTypes.includes(mediaType)) {
    throw new ApiError(
      415,
      'unsupported_media_type',
      `Content-Type must be ${mediaTypes.join(' or ')}, received ${formatValue(mediaType)}`,
    );
  }
}

async function decodeBody(request, body) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(body);
  } catch {
    throw new InvalidFileError(
      'The file is not UTF-8 text. Save it as "CSV UTF-8" and upload it again.',
    );
  }
}
