/** @typedef {import('../api/schema').components['schemas']} Schemas */

const MERCHANT_RESULT_COUNT = 20;
const MAX_PAGE_SIZE = 100;

/** @returns {Promise<Schemas['MerchantMatch'][]>} */
export const searchMerchants = async (httpClient, query) => {
  const response = await httpClient.get('/merchants/search', {
    params: { query: query || undefined, limit: MERCHANT_RESULT_COUNT },
  });
  return response.data.items;
};

/** @returns {Promise<Schemas['Card'][]>} */
export const fetchCardHistory = async httpClient => {
  const response = await httpClient.get('/cards', {
    params: { includeRemoved: true, limit: MAX_PAGE_SIZE },
  });
  return response.data.items;
};

/** @returns {Promise<Schemas['PurchaseCheck']>} */
export const checkPurchase = async (httpClient, purchase) => {
  const response = await httpClient.post('/donation-claims/check', purchase);
  return response.data;
};

/** @returns {Promise<Schemas['DonationClaim']>} */
export const fileClaim = async (httpClient, claim) => {
  const response = await httpClient.post('/donation-claims', claim);
  return response.data;
};

/** @returns {Promise<{ items: Schemas['DonationClaim'][], nextCursor: string | null }>} */
export const fetchClaims = async (httpClient, { cursor }) => {
  const response = await httpClient.get('/donation-claims', {
    params: { cursor },
  });
  return response.data;
};
