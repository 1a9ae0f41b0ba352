import { maxHeaderSize, STATUS_CODES } from 'node:http';
import { ApiError, InvalidRequestError } from '../lib/errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const DATA_EXCEPTION_CODE = /^22[0-9A-Z]{3}$/;
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const CLIENT_ERRORS = {
  HPE_HEADER_OVERFLOW: [
    431,
    `The URL and headers exceed the limit of ${maxHeaderSize} bytes`,
  ],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'The request timed out'],
};

/** Sends every refusal as `{ code, message }`. */
export function handleError(error, request, reply) {
  const { statusCode, code, message } = convertToApiError(error, request);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  return reply
    .code(statusCode)
    .removeHeader('content-disposition')
    .type('application/json')
    .send({ code, message });
}

/** Refuses a request that Node's HTTP parser rejected, and that therefore has no reply object. */
export function handleClientError(error, socket) {
  const [statusCode, message] = CLIENT_ERRORS[error.code] ?? [
    400,
    'The request is not valid HTTP',
  ];
  const body = JSON.stringify({ code: 'invalid_request', message });
  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        'Connection: close',
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}

export function handleUnknownRoute(request) {
  const [path] = request.url.split('?');
  throw new ApiError(
    404,
    'not_found',
    `Route ${request.method} ${path} not found`,
  );
}

function convertToApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit / BYTES_PER_MEGABYTE;
    return new ApiError(
      413,
      'payload_too_large',
      `The request body exceeds the limit of ${limit} MB`,
    );
  }
  if (error.statusCode === 415) {
    return new ApiError(
      415,
      'unsupported_media_type',
      `Content-Type must be application/json, or text/csv for an upload, received ${request.headers['content-type'] ?? 'none'}`,
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  // A value that passes its schema and that PostgreSQL cannot store, such as a NUL character.
  if (DATA_EXCEPTION_CODE.test(error.code)) {
    return new InvalidRequestError(`A value is not valid: ${error.message}`);
  }
  // PostgreSQL reports FATAL when it refuses or ends a connection.
  if (
    error.severity === 'FATAL' ||
    CONNECTION_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  ) {
    return new ApiError(
      503,
      'service_unavailable',
      'Nearkind is unavailable right now. Try again in a moment.',
    );
  }
  return new ApiError(
    500,
    'internal_error',
    'Something went wrong on our side. Try again.',
  );
}
