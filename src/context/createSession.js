import { createHttpClient } from '../api/httpClient';
import {
  clearPersistedCache,
  createPersistOptions,
} from '../api/persistedCache';
import { createQueryClient } from '../api/queryClient';
import { i18n } from '../i18n';
import { revokeSession } from '../services/auth';
import { showInfoToast } from '../utils/toast';

/**
 * Creates the HTTP client and the query cache of one signed-in supporter.
 * Signing out aborts their requests, so a late response or 401 cannot reach
 * the next supporter's session.
 */
export const createSession = ({ platform, credentials, onSignOut }) => {
  const { apiUrl, push, share, tokenStore } = platform;
  const { token, userId } = credentials;
  const abortController = new AbortController();
  const { signal } = abortController;

  /** Removes the supporter's data from the phone, without a request to the server. */
  const clearSession = async () => {
    abortController.abort();
    onSignOut();
    await Promise.allSettled([
      tokenStore.clearCredentials().finally(push.clearDeliveryState),
      clearPersistedCache(),
      share.deleteSharedFiles(),
    ]);
  };

  // Offline, the revocation fails and the phone is still cleared.
  const signOut = () =>
    Promise.allSettled([
      clearSession(),
      revokeSession(createHttpClient({ apiUrl, token })),
    ]);

  const onUnauthorized = () => {
    showInfoToast(i18n.t('app:sessionExpired'));
    clearSession();
  };

  return {
    token,
    userId,
    clearSession,
    signOut,
    httpClient: createHttpClient({ apiUrl, token, signal, onUnauthorized }),
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions({ userId, signal }),
  };
};
