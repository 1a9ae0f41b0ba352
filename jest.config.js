// These packages publish JSX, Flow or ES modules, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{js,jsx}'],
  transform: { '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  // Timers then advance only inside Testing Library's waits, and none outlives its test.
  fakeTimers: { enableGlobally: true },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/helpers/setup.js'],
  // The first render transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
};
