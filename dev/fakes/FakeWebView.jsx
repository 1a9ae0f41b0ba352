import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/**
 * Loads at once and draws nothing. A test finds it by the test id `web-view`
 * and fires `navigate`, `message`, `httpError` or `error` on it.
 */
export const FakeWebView = props => {
  const reportLoad = useEffectEvent(() => props.onLoad());
  useEffect(() => reportLoad(), []);
  return <View testID="web-view" {...props} />;
};
