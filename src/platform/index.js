import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getApiUrl } from './apiUrl';
import { OriginWebView } from './OriginWebView';
import { hideSplashScreen } from './splashScreen';
import { tokenStore } from './tokenStore';

export const platform = {
  apiUrl: getApiUrl(),
  hideSplashScreen,
  tokenStore,
  SafeAreaProvider,
  WebView: OriginWebView,
};
