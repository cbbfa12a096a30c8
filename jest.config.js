const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify', '@reduxjs', 'immer', 'react-redux'];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/', '<rootDir>/dist/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

function createNativeProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/testing/nativeEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/testing/setupNativeModules.ts'],
  };
}

/** `*.test.ts` runs on Node, `*.test.tsx` on the iOS preset, `*.platforms.test.tsx` on both presets. */
module.exports = {
  testTimeout: 60_000,
  // Each file that renders the app loads its own CanvasKit, so workers are recycled.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform,
    },
    createNativeProject('ios', ['**/__tests__/**/*.test.tsx']),
    createNativeProject('android', ['**/__tests__/**/*.platforms.test.tsx']),
  ],
};
