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

/** Asserts a 2xx status and returns the parsed body. */
export function parseSuccess(response) {
  const { method, url } = response.raw.req;
  assert.ok(
    response.statusCode < 300,
    `${method} ${url} returned ${response.statusCode}: ${response.body}`,
  );
  return response.body ? response.json() : undefined;
}

export async function requestJson(app, caller, route, body) {
  return parseSuccess(await sendRequest(app, caller, route, body));
}

/** Returns the items of the first page of `path`. */
export async function listItems(app, caller, path, query) {
  const route = `GET ${path}?${new URLSearchParams(query)}`;
  return (await requestJson(app, caller, route)).items;
}

/** Follows nextCursor from the first page of `path`, and returns the items of every page. */
export async function listAllPages(app, caller, path, query) {
  const items = [];
  let cursor = '';
  do {
    const search = new URLSearchParams({ ...query, cursor });
    const page = await requestJson(app, caller, `GET ${path}?${search}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Posts `csv`, a string or a Buffer, to `url` as the admin, and returns the response. */
export function uploadCsv(app, url, csv) {
  return sendRequest(app, ADMIN, `POST ${url}`, csv, {
    'content-type': 'text/csv',
  });
}

export function getSortedStatusCodes(responses) {
  return responses.map(response => response.statusCode).sort();
}
