const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-biometrics',
  'react-native-capture-protection',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-vision-camera',
];

// Node and Chromium have these and Hermes does not, so no test would notice.
const GLOBALS_MISSING_ON_PHONE = [
  'Buffer',
  'EventSource',
  'Iterator',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'window',
];
const PROPERTIES_MISSING_ON_PHONE = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
];
const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object' +
    '[callee.object.name!="Object"]' +
    '[callee.property.name=/^(entries|keys|matchAll|values)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
};

const DEV_IMPORTS = {
  group: ['**/dev/**', 'react-native-web', 'react-dom'],
  message: 'The phone app must not import development code.',
};
const NATIVE_IMPORTS = {
  group: [
    ...NATIVE_PACKAGES,
    '**/src/native',
    '../**/native',
    '../**/native/*',
  ],
  message: 'Use the adapter from useAdapters() instead of a native module.',
};

const declareGlobals = names =>
  Object.fromEntries(names.map(name => [name, 'readonly']));
const BROWSER_GLOBALS = declareGlobals([
  'CSSStyleSheet',
  'MutationObserver',
  'Node',
  'crypto',
  'getComputedStyle',
  'localStorage',
]);
const NODE_GLOBALS = declareGlobals(['Buffer']);

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

module.exports = [
  {
    ignores: [
      '**/build/',
      '**/*.d.ts',
      '.dev-data/',
      'android/',
      'ios/',
      'server/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  { ...reactNativeConfig.at(-1), files: TEST_FILES },
  {
    files: ['src/**/*.{js,jsx}', 'App.jsx', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONE],
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_IMPORTS] },
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONE],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/native/**/*.{js,jsx}', 'index.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['dev/{browser,simulator}/**/*.{js,jsx}', 'e2e/**/*.js'],
    languageOptions: { globals: BROWSER_GLOBALS },
  },
  {
    files: ['dev/fakes/**/*.js'],
    languageOptions: { globals: declareGlobals(['crypto']) },
  },
  {
    files: ['dev/launcher/**/*.js', 'e2e/**/*.js', 'scripts/**/*.js'],
    languageOptions: { globals: NODE_GLOBALS },
  },
  {
    files: ['e2e/**/*.js'],
    // Playwright reads a fixture's dependencies from its first parameter, even if empty.
    rules: { 'no-empty-pattern': 'off' },
  },
];
