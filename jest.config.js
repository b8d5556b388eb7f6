const { availableParallelism } = require('node:os');

const RENDERED_TEST_DIRECTORIES = 'acceptance|components|platform|screens';

module.exports = {
  testTimeout: 120_000,
  // Each worker opens its own connection pools, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(Math.max(availableParallelism() - 1, 2), 4),
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testRegex: `__tests__/(${RENDERED_TEST_DIRECTORIES})/.*\\.test\\.tsx?$`,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpRendering.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!@?react-native|@react-navigation|standard-navigation)',
      ],
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: `__tests__/(?!(${RENDERED_TEST_DIRECTORIES})/).*\\.test\\.ts$`,
    },
  ],
};
