import { useEffect, useEffectEvent, useState } from 'react';

const IFRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

/** Implements the WebView adapter with an iframe, which the API proxy keeps on the preview's origin. */
export const IframeWebView = ({
  url,
  title,
  onNavigate,
  onMessage,
  onLoadStart,
  onLoad,
  onHttpError,
  onError,
}) => {
  const [iframe, setIframe] = useState(null);
  const postMessage = useEffectEvent(json => onMessage(json));
  const reportLoadStart = useEffectEvent(() => onLoadStart());

  const handleLoad = useEffectEvent(() => {
    // contentDocument is null on the browser's own network error page.
    if (!iframe.contentDocument) {
      onError();
      return;
    }
    const pageWindow = iframe.contentWindow;
    const [{ responseStatus }] =
      pageWindow.performance.getEntriesByType('navigation');
    if (responseStatus >= 400) {
      onHttpError(responseStatus);
    }
    pageWindow.ReactNativeWebView = { postMessage: json => postMessage(json) };
    pageWindow.addEventListener('beforeunload', () => reportLoadStart());
    onLoad();
    onNavigate(pageWindow.location.href);
  });

  useEffect(() => {
    iframe?.addEventListener('load', () => handleLoad());
  }, [iframe]);

  return (
    <iframe ref={setIframe} src={url} title={title} style={IFRAME_STYLE} />
  );
};
