/** @returns {Promise<import('../api/schema').components['schemas']['PostalArea']>} */
export const fetchPostalArea = async (httpClient, postalCode) => {
  const response = await httpClient.get(
    `/postal/${encodeURIComponent(postalCode)}`,
  );
  return response.data;
};
