import { AppRegistry, Dimensions } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { getUrlPath } from '../../src/utils/urls';
import { createFakePlatform } from '../fakes';
import { createPreviewPushService } from '../fakes/push';
import { createFakeShare, downloadSharedItem } from '../fakes/share';
import { PreviewMapView } from '../map/PreviewMapView';
import { IframeWebView } from './IframeWebView';
import './preview.css';

const apiUrl = window.location.origin;
const platform = createFakePlatform({
  apiUrl,
  push: createPreviewPushService({ apiUrl }),
  share: createFakeShare({ onShare: downloadSharedItem }),
  MapView: PreviewMapView,
  WebView: IframeWebView,
});

// Tests sign in by opening an address that ends in #token=…&userId=….
const credentials = new URLSearchParams(window.location.hash.slice(1));
if (credentials.has('token')) {
  await platform.tokenStore.saveCredentials(Object.fromEntries(credentials));
  window.history.replaceState(null, '', getUrlPath(window.location.href));
}

// The large-text screenshots set previewFontScale; react-native-web always reports 1.
Dimensions.get('window').fontScale = window.previewFontScale ?? 1;

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { platform },
});
