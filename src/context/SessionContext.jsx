import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { queryKeys } from '../api/queryKeys';
import { createSession } from './createSession';
import { usePlatform } from './PlatformContext';

const SessionContext = createContext(null);
const StartSessionContext = createContext(null);

/** Returns `{ httpClient, token, userId, clearSession, signOut }`, or null when signed out. */
export const useSession = () => useContext(SessionContext);

/** Returns `startSession({ token, user })`. Available only when signed out. */
export const useStartSession = () => useContext(StartSessionContext);

export const SessionProvider = ({ children }) => {
  const platform = usePlatform();
  // undefined until the token store has been read.
  const [session, setSession] = useState(undefined);

  const buildSession = useCallback(
    credentials =>
      createSession({
        platform,
        credentials,
        onSignOut: () => setSession(null),
      }),
    [platform],
  );

  useEffect(() => {
    platform.tokenStore.readCredentials().then(
      credentials => setSession(credentials && buildSession(credentials)),
      () => setSession(null),
    );
  }, [platform, buildSession]);

  const startSession = async ({ token, user }) => {
    const credentials = { token, userId: user.id };
    await platform.tokenStore.saveCredentials(credentials);
    const newSession = buildSession(credentials);
    newSession.queryClient.setQueryData(queryKeys.profile, user);
    setSession(newSession);
  };

  if (session === undefined) {
    return null;
  }
  if (session === null) {
    return (
      <StartSessionContext value={startSession}>{children}</StartSessionContext>
    );
  }
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={session.queryClient}
        persistOptions={session.persistOptions}
        // Restored data is stale, however recently it was saved.
        onSuccess={() =>
          session.queryClient.invalidateQueries({ refetchType: 'none' })
        }
      >
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
};
