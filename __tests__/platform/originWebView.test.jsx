import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { OriginWebView } from '../../src/platform/OriginWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const ORIGIN = 'https://api.nearkind.test';

// The phone parses URLs with React Native's class, which is less complete than Node's.
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

const renderWebView = props => {
  render(
    <OriginWebView url={`${ORIGIN}/auth/sign-in`} title="Page" {...props} />,
  );
  return screen.getByLabelText('Page');
};

test.each([
  [`${ORIGIN}/legal/terms`, true, true],
  [`${ORIGIN}/legal/terms#cards`, undefined, true],
  ['https://bank.test/3ds', false, true],
  ['about:blank#blocked', true, false],
  ['https://other.test/', true, false],
  ['https://other.test/', undefined, false],
  [`${ORIGIN}.other.test/`, true, false],
  [`${ORIGIN}@other.test/`, true, false],
  ['http://api.nearkind.test/', true, false],
])('%s with isTopFrame %s loads: %s', (url, isTopFrame, expectedResult) => {
  const { onShouldStartLoadWithRequest } = renderWebView().props;

  expect(onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(
    expectedResult,
  );
});

test.each([
  ['https://other.test/privacy', 1],
  ['mailto:support@nearkind.test', 1],
  ['intent://scan', 0],
])('passes %s to the system %i times', (url, expectedCallCount) => {
  fireEvent(renderWebView(), 'shouldStartLoadWithRequest', { url });

  expect(Linking.openURL).toHaveBeenCalledTimes(expectedCallCount);
});

test('forwards only the messages of its own origin', () => {
  const onMessage = jest.fn();
  const webView = renderWebView({ onMessage });

  fireEvent(webView, 'message', {
    nativeEvent: { url: 'https://bank.test', data: 'foreign' },
  });
  fireEvent(webView, 'message', { nativeEvent: { url: ORIGIN, data: 'own' } });

  expect(onMessage.mock.calls).toEqual([['own']]);
});
