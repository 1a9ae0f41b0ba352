/** @typedef {import('../api/schema').paths['/merchants']['get']['responses'][200]['content']['application/json']} MerchantPage */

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

/** @returns {Promise<import('../api/schema').components['schemas']['MerchantDetail']>} */
export const fetchMerchant = async (httpClient, merchantId, coordinates) => {
  const response = await httpClient.get(
    `/merchants/${encodeURIComponent(merchantId)}`,
    {
      params: coordinates,
    },
  );
  return response.data;
};

export const followMerchant = async (httpClient, merchantId) => {
  await httpClient.post(`/follows/${merchantId}`, {});
};

export const unfollowMerchant = async (httpClient, merchantId) => {
  await httpClient.delete(`/follows/${merchantId}`);
};
