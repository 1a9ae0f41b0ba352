/** @typedef {import('../api/schema').components['schemas']} Schemas */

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
