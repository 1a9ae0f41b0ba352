/** @returns {Promise<import('../api/schema').paths['/events']['get']['responses'][200]['content']['application/json']>} */
export const fetchEvents = async (httpClient, params) => {
  const response = await httpClient.get('/events', { params });
  return response.data;
};
