import assert from 'node:assert/strict';

export const ADMIN = { name: 'Test admin', token: 'test-admin-token' };

/**
 * Sends `route`, such as 'GET /me', and returns the response.
 * `caller` is ADMIN, a supporter, or null for no token.
 */
export function sendRequest(app, caller, route, body, headers) {
  const [method, url] = route.split(/ (.*)/s);
  return app.inject({
    method,
    url,
    body,
    headers: {
      ...(caller && { authorization: `Bearer ${caller.token}` }),
      ...headers,
    },
  });
}

/** Like sendRequest, but asserts a 2xx status and returns the parsed body. */
export async function requestJson(app, caller, route, body, headers) {
  const response = await sendRequest(app, caller, route, body, headers);
  assert.ok(
    response.statusCode < 300,
    `${route} returned ${response.statusCode}: ${response.body}`,
  );
  return response.body ? response.json() : undefined;
}

/** Posts `csv`, a string or a Buffer, to `url` as the admin, and returns the response. */
export function uploadCsv(app, url, csv) {
  return sendRequest(app, ADMIN, `POST ${url}`, csv, {
    'content-type': 'text/csv',
  });
}
