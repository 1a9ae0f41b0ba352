import { ADMIN, requestJson } from './requests.js';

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
