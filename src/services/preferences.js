/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPrefs']>} */
export const fetchPreferences = async httpClient => {
  const response = await httpClient.get('/prefs');
  return response.data;
};

/** @returns {Promise<Schemas['NotificationPrefs']>} */
export const updatePreferences = async (httpClient, changes) => {
  const response = await httpClient.patch('/prefs', changes);
  return response.data;
};
