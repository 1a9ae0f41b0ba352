import { requestJson } from './requests.js';

let areaIndex = 0;

/** Returns coordinates more than 100 km from those of every earlier call. */
export function generateOrigin() {
  areaIndex += 1;
  return { lat: 10, lng: -170 + areaIndex * 2 };
}

export function listMerchants(app, user, query) {
  return requestJson(app, user, `GET /merchants?${new URLSearchParams(query)}`);
}

export async function listMerchantNames(app, user, query) {
  const { items } = await listMerchants(app, user, query);
  return items.map(merchant => merchant.name);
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
