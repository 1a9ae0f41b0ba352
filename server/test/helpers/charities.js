import { ADMIN, listItems, requestJson, uploadCsv } from './requests.js';

export function addCharity(app, user, charity) {
  return requestJson(app, user, 'POST /charities', { charityId: charity.id });
}

export function switchCharity(app, user, charity) {
  return requestJson(app, user, 'PATCH /me', { activeCharityId: charity.id });
}

export function updateCharity(app, charity, fields) {
  const route = `PATCH /admin/charities/${charity.id}`;
  return requestJson(app, ADMIN, route, fields);
}

export function getCharity(app, charity) {
  return requestJson(app, ADMIN, `GET /admin/charities/${charity.id}`);
}

/** Returns the names on the first page of results for `query`. */
export async function searchCharityNames(app, user, query = '') {
  const items = await listItems(app, user, '/charities/search', { query });
  return items.map(charity => charity.name);
}

/** Uploads `lines` as one CSV file and returns the report. */
export async function importCharities(app, lines, query = '') {
  const url = `/admin/charities/import${query}`;
  return (await uploadCsv(app, url, lines.join('\n'))).json();
}

/** Returns the charities that an admin finds for `query`, newest first. */
export function listAdminCharities(app, query) {
  return listItems(app, ADMIN, '/admin/charities', { query });
}
