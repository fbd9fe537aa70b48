const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules or JSX, beyond those that jest-expo already transforms. */
const UNTRANSPILED_PACKAGES = ['@gluestack-ui', 'uuid'];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/**/__tests__/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
  // The first render of a file transforms much of React Native, which is slow with a cold cache.
  testTimeout: 120_000,
};
