import { ADMIN, requestJson, uploadCsv } from './requests.js';

export function addCharity(app, user, charity) {
  return requestJson(app, user, 'POST /charities', { charityId: charity.id });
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
  const route = `GET /charities/search?${new URLSearchParams({ query })}`;
  const { items } = await requestJson(app, user, route);
  return items.map(charity => charity.name);
}

/** Uploads `lines` as one CSV file and returns the report. */
export async function importCharities(app, lines, query = '') {
  const url = `/admin/charities/import${query}`;
  return (await uploadCsv(app, url, lines.join('\n'))).json();
}

/** Returns the charities that an admin finds for `query`, newest first. */
export async function findCharities(app, query) {
  const route = `GET /admin/charities?${new URLSearchParams({ query })}`;
  return (await requestJson(app, ADMIN, route)).items;
}
