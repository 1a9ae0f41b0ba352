import { AppRegistry, Dimensions } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { platform } from './platform';
import './preview.css';

// Tests sign in by opening an address that ends in #token=…&userId=….
const credentials = new URLSearchParams(window.location.hash.slice(1));
if (credentials.has('token')) {
  await platform.tokenStore.saveCredentials(Object.fromEntries(credentials));
  const { pathname, search } = window.location;
  window.history.replaceState(null, '', pathname + search);
}

// The large-text screenshots set previewFontScale; react-native-web always reports 1.
Dimensions.get('window').fontScale = window.previewFontScale ?? 1;

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { platform },
});
