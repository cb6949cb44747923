module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{js,jsx}'],
  // The preset's transform omits .jsx.
  transform: { '\\.(jsx?|mjs|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@notifee|@react-navigation|@shopify/flash-list|@reduxjs|@sentry|immer|react-redux|uuid))',
  ],
  globalSetup: '<rootDir>/test/setTimeZone.js',
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup.js',
  ],
  // The first test of a file also pays for transforming React Native.
  testTimeout: 60000,
};
