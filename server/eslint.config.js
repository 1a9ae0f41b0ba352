import importPlugin from 'eslint-plugin-import';
import neostandard from 'neostandard';

export default [
  ...neostandard({ noStyle: true, noJsx: true }),
  {
    plugins: { import: importPlugin },
    rules: {
      curly: 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            {
              target: ['./src/lib', './src/integrations'],
              from: './src/modules',
            },
            { target: './src/modules', from: './src/integrations' },
          ],
        },
      ],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    // Scripts of the hosted pages run in a browser.
    files: ['**/public/**/*.js'],
    languageOptions: {
      globals: { document: 'readonly', window: 'readonly' },
    },
  },
];
