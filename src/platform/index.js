import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getApiUrl } from './apiUrl';
import { DatePicker } from './DatePicker';
import { location } from './location';
import { MapView } from './MapView';
import { OriginWebView } from './OriginWebView';
import { permissions } from './permissions';
import { createPushService } from './push';
import { share } from './share';
import { hideSplashScreen } from './splashScreen';
import { tokenStore } from './tokenStore';

const apiUrl = getApiUrl();

export const platform = {
  apiUrl,
  hideSplashScreen,
  location,
  permissions,
  push: createPushService({ apiUrl, tokenStore }),
  share,
  tokenStore,
  DatePicker,
  MapView,
  SafeAreaProvider,
  WebView: OriginWebView,
};
