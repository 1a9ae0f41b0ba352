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

// A zone west of UTC exposes a calendar date that was parsed as an instant.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{js,jsx}'],
  transform: { '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  // Fake timers advance only inside Testing Library's waits, so no result depends on CPU speed or the date.
  fakeTimers: { enableGlobally: true, now: Date.parse('2026-11-19T17:00:00Z') },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/helpers/setup.js'],
  // The first render transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
};
