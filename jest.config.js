const {
  transformIgnorePatterns: [, ...babelToolingPatterns],
} = require('jest-expo/jest-preset');

// Name prefixes of the packages that ship ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'kysely',
];

const deviceConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/setup/native-module-mocks.ts',
    '<rootDir>/tests/setup/clock-and-locale.ts',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    ...babelToolingPatterns,
  ],
  clearMocks: true,
};

function createScreenProject(platform) {
  return {
    ...deviceConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: [
      ...deviceConfig.setupFilesAfterEnv,
      '<rootDir>/tests/setup/ui-library-mocks.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createScreenProject('ios'),
    createScreenProject('android'),
    {
      ...deviceConfig,
      displayName: 'logic',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/native/'],
    },
    {
      displayName: 'native',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/native/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    },
  ],
};
