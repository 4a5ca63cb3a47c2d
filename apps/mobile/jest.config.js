const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native',
  '[^/]*expo',
  'standard-navigation',
  '@legendapp',
  '@reduxjs',
  'immer',
  'react-redux',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/test/native/'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  testTimeout: 120_000,
};
