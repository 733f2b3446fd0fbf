const { availableParallelism } = require('node:os');

const untranspiledPackages =
  '@?react-native|@react-navigation|@shopify|@gorhom|lucide|p-limit|yocto-queue|d3-|set-cookie-parser|react-error-boundary';

const sharedOptions = {
  roots: ['<rootDir>/__tests__'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages}))`],
};

module.exports = {
  // The default leaves one core idle, which halves a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  globalSetup: './__tests__/support/startStandIns.js',
  globalTeardown: './__tests__/support/stopStandIns.js',
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      setupFilesAfterEnv: ['./__tests__/support/setUpProperties.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      transform: { '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['./__tests__/support/setUpNative.js'],
    },
  ],
};
