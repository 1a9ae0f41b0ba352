/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export const fetchProfile = async httpClient => {
  const response = await httpClient.get('/me');
  return response.data;
};

/** @returns {Promise<Schemas['User']>} */
export const updateProfile = async (httpClient, changes) => {
  const response = await httpClient.patch('/me', changes);
  return response.data;
};

export const deleteAccount = async httpClient => {
  await httpClient.delete('/me');
};

export const resendVerificationEmail = async httpClient => {
  await httpClient.post('/me/verification-email', {});
};
