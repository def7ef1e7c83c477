const { transformIgnorePatterns: expoIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'd3-.*|internmap|gifted-charts-core|@gorhom|reanimated-color-picker';

const sharedOptions = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

function createNativeProject(platform, otherPlatform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-modules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: expoIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // A test that first loads a screen also waits for Babel to transform it.
  testTimeout: 60_000,
  // Screen tests grow a worker to gigabytes. Freeing that takes longer than the 500 ms that Jest
  // gives a worker to exit, which it reports as a leak.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
    },
    createNativeProject('ios', 'android'),
    createNativeProject('android', 'ios'),
  ],
};
