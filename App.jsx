import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { watchAppFocus, watchConnection } from './src/api/connectivity';
import { clearPersistedCache } from './src/api/persistedCache';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { ToastHost } from './src/components/app/ToastHost';
import { PlatformContext } from './src/context/PlatformContext';
import { SessionProvider } from './src/context/SessionContext';
import { i18n } from './src/i18n';
import { createLinking } from './src/routes/linking';
import { RootNavigator } from './src/routes/RootNavigator';

export const App = ({ platform }) => {
  const { apiUrl, hideSplashScreen, SafeAreaProvider } = platform;
  const [linking] = useState(createLinking);

  useEffect(() => watchConnection(apiUrl), [apiUrl]);
  useEffect(() => watchAppFocus(), []);

  // A saved response can be the cause of the error, so a retry starts without the cache.
  const handleRenderError = () => {
    hideSplashScreen();
    clearPersistedCache();
  };

  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ErrorBoundary onError={handleRenderError}>
              <SessionProvider>
                <RootNavigator linking={linking} />
              </SessionProvider>
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </PlatformContext>
  );
};
