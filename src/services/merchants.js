/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {import('../api/schema').paths['/merchants']['get']['responses'][200]['content']['application/json']} MerchantPage */

const SEARCH_RESULT_COUNT = 20;

/** @returns {Promise<MerchantPage>} */
export const fetchMerchants = async (httpClient, params) => {
  const response = await httpClient.get('/merchants', { params });
  return response.data;
};

/** @returns {Promise<MerchantPage>} */
export const fetchMapMerchants = async (httpClient, params) => {
  const response = await httpClient.get('/merchants/map', { params });
  return response.data;
};

/** @returns {Promise<Schemas['MerchantDetail']>} */
export const fetchMerchant = async (httpClient, merchantId, coordinates) => {
  const response = await httpClient.get(
    `/merchants/${encodeURIComponent(merchantId)}`,
    { params: coordinates },
  );
  return response.data;
};

/** @returns {Promise<Schemas['MerchantMatch'][]>} */
export const searchMerchants = async (httpClient, query) => {
  const response = await httpClient.get('/merchants/search', {
    params: { query: query || undefined, limit: SEARCH_RESULT_COUNT },
  });
  return response.data.items;
};

export const followMerchant = async (httpClient, merchantId) => {
  await httpClient.post(`/follows/${merchantId}`, {});
};

export const unfollowMerchant = async (httpClient, merchantId) => {
  await httpClient.delete(`/follows/${merchantId}`);
};
