import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getApiUrl } from './apiUrl';
import { location } from './location';
import { OriginWebView } from './OriginWebView';
import { permissions } from './permissions';
import { hideSplashScreen } from './splashScreen';
import { tokenStore } from './tokenStore';

export const platform = {
  apiUrl: getApiUrl(),
  hideSplashScreen,
  location,
  permissions,
  tokenStore,
  SafeAreaProvider,
  WebView: OriginWebView,
};
