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
  const { apiUrl, push, tokenStore } = platform;
  const { token, userId } = credentials;
  const abortController = new AbortController();
  const { signal } = abortController;

  const signOut = async () => {
    if (signal.aborted) {
      return;
    }
    abortController.abort();
    onSignOut();
    // The steps are independent: offline, revocation fails and the device is still cleared.
    await Promise.allSettled([
      tokenStore.clearCredentials().finally(push.clear),
      clearPersistedCache(),
      revokeSession(createHttpClient({ apiUrl, token })),
    ]);
  };

  const onUnauthorized = () => {
    showInfoToast(i18n.t('app:sessionExpired'));
    signOut();
  };

  return {
    token,
    userId,
    signOut,
    httpClient: createHttpClient({ apiUrl, token, signal, onUnauthorized }),
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions({ userId, signal }),
  };
};
