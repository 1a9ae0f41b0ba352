/** @returns {Promise<{ token: string, user: import('../api/schema').components['schemas']['User'] }>} */
export const exchangeAuthorizationCode = async (
  httpClient,
  { code, codeVerifier },
) => {
  const response = await httpClient.post('/auth/session', {
    code,
    codeVerifier,
  });
  return response.data;
};

export const revokeSession = async httpClient => {
  await httpClient.delete('/auth/session');
};
