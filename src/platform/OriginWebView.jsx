import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { openExternalUrl } from '../utils/externalUrl';
import { hasSameOrigin } from '../utils/urls';

/**
 * A WebView whose top frame stays on the origin of `url`. `onNavigate` receives
 * each URL that it opens there, and `onMessage` each string that a page posts.
 * `ref` receives `{ canGoBack, goBack }`.
 */
export const OriginWebView = ({
  ref,
  url,
  title,
  onNavigate,
  onMessage,
  onLoadStart,
  onLoad,
  onHttpError,
  onError,
}) => {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useImperativeHandle(ref, () => ({
    canGoBack,
    goBack: () => webViewRef.current.goBack(),
  }));

  const shouldStartLoad = request => {
    // Stripe's fields and a bank's 3-D Secure page are sub-frames on other origins.
    if (request.isTopFrame === false || hasSameOrigin(request.url, url)) {
      return true;
    }
    openExternalUrl(request.url);
    return false;
  };

  const handleLoadStart = ({ nativeEvent }) => {
    // iOS reports the start of a jump to a fragment, but never its end.
    if (!nativeEvent.url.includes('#')) {
      onLoadStart();
    }
  };

  const handleNavigation = navigation => {
    setCanGoBack(navigation.canGoBack);
    if (hasSameOrigin(navigation.url, url)) {
      onNavigate(navigation.url);
    }
  };

  const handleMessage = ({ nativeEvent }) => {
    if (hasSameOrigin(nativeEvent.url, url)) {
      onMessage(nativeEvent.data);
    }
  };

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel={title}
      // The library opens anything outside this list in the browser, sub-frames included.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={({ nativeEvent }) => openExternalUrl(nativeEvent.targetUrl)}
      onNavigationStateChange={handleNavigation}
      onMessage={handleMessage}
      onLoadStart={handleLoadStart}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={({ nativeEvent }) => onHttpError(nativeEvent.statusCode)}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      allowsBackForwardNavigationGestures
      allowsLinkPreview={false}
      style={styles.webView}
    />
  );
};

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
