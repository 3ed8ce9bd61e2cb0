import { defineConfig, globalIgnores } from 'eslint/config';
import native from 'eslint-config-universe/flat/native.js';
import globals from 'globals';

const forbidImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const noServer = { group: ['**/server/**'], message: 'The app and the server share only rules/.' };
const noApp = { group: ['**/src/**'], message: 'The app and the server share only rules/.' };

export default defineConfig([
  globalIgnores(['dist', '.expo', 'test-results', 'android', 'ios']),
  native,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.json'] } },
    },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prettier/prettier': 'off',
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
      // The resolver cannot read a package's "exports", so it checks our own paths only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { files: ['src/**'], rules: { 'react/prop-types': 'error' } },
  {
    files: ['**/*.web.js', 'tests/browser/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['tests/app/**'], languageOptions: { globals: globals.jest } },
  forbidImports(['src/**'], noServer),
  forbidImports(['server/**'], noApp),
  forbidImports(['rules/**'], noServer, noApp, {
    group: ['node:*', 'react*', 'expo*'],
    message: 'Rules are pure: no I/O and no platform.',
  }),
  forbidImports(['server/**/routes.js'], noApp, {
    group: ['kysely', '**/db/**'],
    message: 'A route validates and calls one function; SQL stays out of it.',
  }),
  forbidImports(['src/components/**'], noServer, {
    group: ['**/state/network/**'],
    message: 'Screens read atoms and call actions; they never fetch.',
  }),
  { files: ['src/components/**'], rules: { 'no-restricted-globals': ['error', 'fetch'] } },
]);
