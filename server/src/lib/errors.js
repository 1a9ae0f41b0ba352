/** A refusal that the error handler sends as `{ code, message }`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
  }
}

export class InvalidRequestError extends ApiError {
  constructor(message) {
    super(400, 'invalid_request', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(entityName, id) {
    super(404, 'not_found', `${entityName} ${id} not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message) {
    super(409, code, message);
  }
}

const MAX_VALUE_LENGTH = 60;

/** Formats `value` for the "received …" part of an error message. */
export function formatValue(value) {
  const json = JSON.stringify(value) ?? 'nothing';
  return json.length > MAX_VALUE_LENGTH
    ? `${json.slice(0, MAX_VALUE_LENGTH).toWellFormed()}…`
    : json;
}
