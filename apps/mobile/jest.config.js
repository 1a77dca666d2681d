const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@invertase',
  'flatqueue',
];

/** Every test runs once per platform, with that platform's module resolution. */
const createProject = platform => ({
  displayName: platform,
  globals: { EXPECTED_PLATFORM: platform },
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/native.mocks.ts',
    '<rootDir>/test/support/network.mock.ts',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // Each worker's server opens about 16 of PostgreSQL's 100 connections.
  maxWorkers: 4,
};
