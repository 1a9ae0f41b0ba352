import { Platform } from 'react-native';
import Config from 'react-native-config';
import { getApiUrl } from '../../src/platform/apiUrl';

jest.mock('react-native-config', () => ({}));

const configureBuild = ({ apiUrl, isDebug, os = 'ios' }) => {
  Config.API_URL = apiUrl;
  jest.replaceProperty(global, '__DEV__', isDebug);
  jest.replaceProperty(Platform, 'OS', os);
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'http://10.0.2.2:3000'],
  ['ios', 'http://127.0.0.1:3000'],
])(
  'defaults to the development server in an %s debug build',
  (os, expectedUrl) => {
    configureBuild({ isDebug: true, os });

    expect(getApiUrl()).toBe(expectedUrl);
  },
);

test('accepts an HTTP address in a debug build', () => {
  configureBuild({ isDebug: true, apiUrl: 'http://localhost:4000' });

  expect(getApiUrl()).toBe('http://localhost:4000');
});

test('removes a trailing slash', () => {
  configureBuild({ isDebug: false, apiUrl: 'https://api.example.org/' });

  expect(getApiUrl()).toBe('https://api.example.org');
});

test.each(['http://api.example.org', undefined])(
  'refuses %s in a release build',
  apiUrl => {
    configureBuild({ isDebug: false, apiUrl });

    expect(getApiUrl).toThrow('API_URL must start with https://');
  },
);
