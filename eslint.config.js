const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const OUTSIDE_APP = ['native', 'dev', 'test', 'bench', 'server'];
const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks', 'App'];
const DATA_LAYERS = ['storage', 'api', 'report'];
const REACT_IMPORTS = {
  regex: '^(react|react-native|react-native-paper|@react-navigation/.*)$',
  message: 'This layer must run without React and React Native.',
};

/** Forbids relative imports of `directories` in `files`. */
function createImportBoundary(files, directories, extraPatterns = []) {
  const boundary = {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
    message: 'Imports run one way: screens → store → storage, api, report → domain.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [boundary, ...extraPatterns]}]},
  };
}

const NOT_IN_HERMES = 'Hermes does not implement this API.';

module.exports = [
  {ignores: ['server/', 'build/', 'coverage/', 'android/', 'ios/', 'vendor/', 'js/api/schema.d.ts']},
  ...reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_$'}],
      'prefer-const': 'error',
    },
  },
  {files: ['**/*.mjs', '*.config.js', 'bench/**', 'dev/**', ...TEST_FILES], languageOptions: {globals: globals.node}},
  {files: ['dev/**', 'test/browser/**'], languageOptions: {globals: globals.browser}},
  {files: TEST_FILES, ignores: ['test/browser/**'], languageOptions: {globals: globals.jest}},

  createImportBoundary(['js/**'], OUTSIDE_APP),
  createImportBoundary(['native/**'], ['dev', 'test', 'bench', 'server']),
  createImportBoundary(['js/screens/**'], [...OUTSIDE_APP, 'storage', 'api']),
  createImportBoundary(['js/components/**', 'js/hooks/**'], [...OUTSIDE_APP, 'screens', 'storage', 'api']),
  createImportBoundary(['js/store/**'], [...OUTSIDE_APP, ...UI_LAYERS], [REACT_IMPORTS]),
  createImportBoundary(['js/{storage,api,report,i18n}/**'], [...OUTSIDE_APP, ...UI_LAYERS, 'store'], [REACT_IMPORTS]),
  createImportBoundary(
    ['js/domain/**'],
    [...OUTSIDE_APP, ...UI_LAYERS, ...DATA_LAYERS, 'store', 'i18n', 'theme'],
    [REACT_IMPORTS],
  ),

  {
    files: ['index.js', 'js/**', 'native/**'],
    ignores: TEST_FILES,
    languageOptions: {globals: {atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly'}},
    rules: {
      // A log line could contain health data.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'Buffer'].map((name) => ({name, message: NOT_IN_HERMES})),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: NOT_IN_HERMES},
        {property: 'groupBy', message: NOT_IN_HERMES},
        {property: 'formatToParts', message: NOT_IN_HERMES},
        ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
      ],
    },
  },
];
