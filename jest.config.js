const ES_MODULE_PACKAGES = ['@scure', 'fast-check', 'pure-rand'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
];

const sharedSettings = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist', '<rootDir>/.cache'],
};

function createPhoneProject(platform) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/device-*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-screen-tests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each screen test file, so Jest restarts it above this size.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedSettings,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/.*/device-[^/]*$'],
      transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${ES_MODULE_PACKAGES.join('|')}))`],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
