/** @typedef {import('../api/schema').components['schemas']} Schemas */

const MAX_PAGE_SIZE = 100;

/** @returns {Promise<Schemas['Card'][]>} */
export const fetchCards = async httpClient => {
  const response = await httpClient.get('/cards');
  return response.data.items;
};

/** @returns {Promise<Schemas['Card'][]>} */
export const fetchCardHistory = async httpClient => {
  const response = await httpClient.get('/cards', {
    params: { includeRemoved: true, limit: MAX_PAGE_SIZE },
  });
  return response.data.items;
};

/** @returns {Promise<Schemas['CardSetup']>} */
export const createCardSetup = async (httpClient, { hasConsent }) => {
  const response = await httpClient.post('/cards/setup', { hasConsent });
  return response.data;
};

/** @returns {Promise<Schemas['Card']>} */
export const linkCard = async (httpClient, paymentMethodId) => {
  const response = await httpClient.post('/cards', { paymentMethodId });
  return response.data;
};

export const removeCard = async (httpClient, cardId) => {
  await httpClient.delete(`/cards/${cardId}`);
};
