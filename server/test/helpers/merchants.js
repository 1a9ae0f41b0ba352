import { ADMIN, requestJson } from './requests.js';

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

export function updateMerchant(app, merchant, fields) {
  const route = `PATCH /admin/merchants/${merchant.id}`;
  return requestJson(app, ADMIN, route, fields);
}

export function followMerchant(app, user, merchant) {
  return requestJson(app, user, `POST /follows/${merchant.id}`);
}

export function unfollowMerchant(app, user, merchant) {
  return requestJson(app, user, `DELETE /follows/${merchant.id}`);
}

/** The offer starts today, unless `fields` has `startsOn`. */
export function createOffer(app, merchant, fields) {
  return requestJson(app, ADMIN, 'POST /admin/offers', {
    merchantId: merchant.id,
    title: 'Free coffee',
    ...fields,
  });
}
