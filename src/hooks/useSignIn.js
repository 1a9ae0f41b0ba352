import { useEffect, useEffectEvent, useState } from 'react';
import { createHttpClient } from '../api/httpClient';
import { usePlatform } from '../context/PlatformContext';
import { useStartSession } from '../context/SessionContext';
import { exchangeAuthorizationCode } from '../services/auth';
import { createCodeVerifier, getCodeChallenge } from '../utils/pkce';

const CALLBACK_PATH = '/auth/callback';

/**
 * One attempt at the hosted `page`, 'sign-in' or 'sign-up'. The caller shows
 * `pagePath` and passes each URL that it opens to `handleNavigation`.
 * Unmounting cancels the attempt.
 */
export const useSignIn = ({ page, onFailure }) => {
  const { apiUrl } = usePlatform();
  const startSession = useStartSession();
  const [codeVerifier] = useState(createCodeVerifier);
  // A WebView reports one URL several times. Keeping the single-use code in state exchanges it once.
  const [code, setCode] = useState(null);

  const exchangeCode = useEffectEvent(async signal => {
    try {
      const httpClient = createHttpClient({ apiUrl, signal });
      await startSession(
        await exchangeAuthorizationCode(httpClient, { code, codeVerifier }),
      );
    } catch {
      if (!signal.aborted) {
        onFailure();
      }
    }
  });

  useEffect(() => {
    if (code === null) {
      return undefined;
    }
    const abortController = new AbortController();
    exchangeCode(abortController.signal);
    return () => abortController.abort();
  }, [code]);

  const handleNavigation = url => {
    const { pathname, searchParams } = new URL(url);
    if (pathname === CALLBACK_PATH) {
      setCode(searchParams.get('code'));
    }
  };

  return {
    pagePath: `/auth/${page}?codeChallenge=${getCodeChallenge(codeVerifier)}`,
    handleNavigation,
  };
};
