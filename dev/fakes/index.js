import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { FakeWebView } from './FakeWebView';
import { createFakeLocation } from './location';
import { createFakePermissions } from './permissions';
import { createFakePushService } from './push';
import { createFakeShare } from './share';
import { fakeTokenStore } from './tokenStore';

/** Has the keys of src/platform/index.js, and needs neither a phone nor a browser. */
export const createFakePlatform = overrides => ({
  apiUrl: 'https://api.nearkind.test',
  hideSplashScreen: () => {},
  location: createFakeLocation(),
  permissions: createFakePermissions(),
  push: createFakePushService(),
  share: createFakeShare(),
  tokenStore: fakeTokenStore,
  DatePicker: FakeDatePicker,
  MapView: FakeMapView,
  SafeAreaProvider: FakeSafeAreaProvider,
  WebView: FakeWebView,
  ...overrides,
});
