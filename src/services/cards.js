/** @typedef {import('../api/schema').components['schemas']['Card']} Card */

/** @returns {Promise<Card[]>} */
export const fetchCards = async httpClient => {
  const response = await httpClient.get('/cards');
  return response.data.items;
};

/** @returns {Promise<import('../api/schema').components['schemas']['CardSetup']>} */
export const createCardSetup = async (httpClient, { hasConsent }) => {
  const response = await httpClient.post('/cards/setup', { hasConsent });
  return response.data;
};

/** @returns {Promise<Card>} */
export const linkCard = async (httpClient, paymentMethodId) => {
  const response = await httpClient.post('/cards', { paymentMethodId });
  return response.data;
};

export const removeCard = async (httpClient, cardId) => {
  await httpClient.delete(`/cards/${cardId}`);
};
