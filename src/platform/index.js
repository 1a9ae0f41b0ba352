import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getApiUrl } from './apiUrl';
import { DatePicker } from './DatePicker';
import { location } from './location';
import { OriginWebView } from './OriginWebView';
import { permissions } from './permissions';
import { share } from './share';
import { hideSplashScreen } from './splashScreen';
import { tokenStore } from './tokenStore';

export const platform = {
  apiUrl: getApiUrl(),
  hideSplashScreen,
  location,
  permissions,
  share,
  tokenStore,
  DatePicker,
  SafeAreaProvider,
  WebView: OriginWebView,
};
