import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import { usePlatform } from '../../context/PlatformContext';
import { createThemedStyles, useTheme } from '../../theme';

/**
 * Shows the server's page at `path`. `onMessage` receives the parsed JSON that
 * the page posts. `onError` is called when the page fails to load or times out.
 */
export const HostedPage = ({
  webViewRef,
  path,
  title,
  onNavigate,
  onMessage,
  onError,
  style,
}) => {
  const { apiUrl, WebView } = usePlatform();
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const styles = useStyles();
  const [isLoading, setIsLoading] = useState(true);
  const [hasLoaded, setHasLoaded] = useState(false);

  const handleTimeout = useEffectEvent(() => onError());
  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  const handleLoad = () => {
    setIsLoading(false);
    setHasLoaded(true);
  };

  // A 4xx response to a submitted form is a page that explains the refusal.
  const handleHttpError = statusCode => {
    if (statusCode >= 500 || !hasLoaded) {
      onError();
    }
  };

  return (
    <View style={[styles.page, style]}>
      <WebView
        ref={webViewRef}
        url={apiUrl + path}
        title={title}
        onNavigate={url => onNavigate?.(url)}
        onMessage={json => onMessage?.(JSON.parse(json))}
        onLoadStart={() => setIsLoading(true)}
        onLoad={handleLoad}
        onHttpError={handleHttpError}
        onError={onError}
      />
      {!hasLoaded && (
        <ActivityIndicator
          aria-label={t('pageLoading')}
          color={colors.textLink}
          style={styles.spinner}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1, backgroundColor: colors.surface },
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
}));
