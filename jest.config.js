const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  roots: ['components', 'lib', 'scripts', 'test'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: { '\\.css$': '<rootDir>/test/empty-module.js', '^@/(.*)$': '<rootDir>/$1' },
};

const [modulePattern, ...otherPatterns] = transformIgnorePatterns;

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
    transformIgnorePatterns: [modulePattern.replace('(?!(', '(?!(@shopify|'), ...otherPatterns],
  };
}

module.exports = {
  // The first screen test of a cold run transforms the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
