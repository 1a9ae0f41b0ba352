/** @typedef {import('../api/schema').components['schemas']} Schemas */

const SEARCH_PAGE_SIZE = 20;

/** @returns {Promise<Schemas['SupportedCharity'][]>} */
export const fetchSupportedCharities = async (httpClient, { year }) => {
  const response = await httpClient.get('/charities', { params: { year } });
  return response.data.items;
};

/** @returns {Promise<{ items: Schemas['Charity'][], nextCursor: string | null }>} */
export const searchCharities = async (httpClient, { query, cursor }) => {
  const response = await httpClient.get('/charities/search', {
    params: { query: query || undefined, cursor, limit: SEARCH_PAGE_SIZE },
  });
  return response.data;
};

/** @returns {Promise<Schemas['SupportedCharity']>} */
export const addCharity = async (httpClient, charityId) => {
  const response = await httpClient.post('/charities', { charityId });
  return response.data;
};

export const removeCharity = async (httpClient, charityId) => {
  await httpClient.delete(`/charities/${charityId}`);
};
