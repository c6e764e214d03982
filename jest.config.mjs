const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/tests/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/tests/support/jest/mock-native-libraries.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    clearMocks: true,
    // React Native's timers read globals after a test file has ended.
    testEnvironmentOptions: { customExportConditions: ['react-native'], globalsCleanup: 'off' },
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: './tests/support/jest/start-backend.mjs',
  globalTeardown: './tests/support/jest/stop-backend.mjs',
  passWithNoTests: false,
  testTimeout: 120_000,
};
