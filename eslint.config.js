const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['routes', 'screens', 'hooks', 'context', 'services', 'api'].map(
  layer => `./src/${layer}`,
);

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
  })),
  {
    target: './src/components',
    from: ['./src/routes', './src/screens', './src/services'],
  },
  { target: ['./src/theme', './src/utils', './src/i18n'], from: LAYERS },
  {
    target: ['./App.jsx', './dev', './src/!(platform)/**'],
    from: './src/platform',
    message: 'Only index.js imports the adapters. Call usePlatform().',
  },
  {
    target: ['./index.js', './App.jsx', './src'],
    from: ['./dev', './e2e', './__tests__', './server'],
  },
];

module.exports = [
  {
    ignores: [
      'server/',
      'android/',
      'ios/',
      'vendor/',
      '**/build/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
    },
    rules: {
      curly: 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>: Metro does not tree-shake.',
        },
      ],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
      // The resolver cannot read package export maps, so only relative paths are checked.
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '\\?'] }],
    },
  },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.mjs', '*.config.js', 'scripts/**'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaVersion: 'latest' },
    },
  },
  {
    files: ['dev/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
];
