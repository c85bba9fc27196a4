const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const noImportCircle = require('./tools/lint/no-import-circle');

const LAYERS = ['app', 'features', 'hooks', 'shared', 'core'];
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'phone-tests/**'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index).map((above) => `./src/${above}`), './server', './tools'],
}));
const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));
const ZONES = [
  ...layerZones,
  ...featureZones,
  { target: './src/core/forecast', from: './src/core/picks' },
  { target: './src/core/score', from: ['./src/core/forecast', './src/core/picks'] },
  { target: './server', from: './src', except: ['./core'] },
  { target: './server', from: './tools' },
];
const TEST_HELPERS = {
  target: ['./src', './server'],
  from: ['./src/**/testing/**', './server/testing/**', './**/*.test.*'],
  message: 'What ships must not import test code.',
};

// These pass in Node, Chromium and tsc, then crash on a phone.
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((api) => ({ ...api, message: 'Hermes does not have it.' }));

module.exports = [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    plugins: { local: { rules: { 'no-import-circle': noImportCircle } } },
    rules: {
      'local/no-import-circle': 'error',
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js', 'tools/**/*.{js,mjs}', 'phone-tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...ZONES, TEST_HELPERS] }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  },
  {
    files: ['src/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', '@expo*', 'redux*', '@reduxjs/*', 'node:*'] },
      ],
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'setInterval', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES,
        { object: 'Date', property: 'now', message: 'Pass the clock in.' },
        { object: 'Math', property: 'random', message: 'Pass randomness in.' },
      ],
    },
  },
];
