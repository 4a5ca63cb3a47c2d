// These packages ship code that Node cannot run.
const UNTRANSPILED_PACKAGES = [
  '@?expo[^/]*',
  '@?react-native[^/]*',
  '@noble',
  '@reduxjs',
  'immer',
  'jest-expo',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/test/native/'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    testEnvironmentOptions: { platform },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: {
      '/lucide-react-native/.+/icons/': '<rootDir>/test/support/icon-transformer.js',
      '\\.(m?js|tsx?)$': '<rootDir>/test/support/source-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
    // Reading a global is slow in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Date', 'Error', 'Map', 'Math', 'Object', 'Set'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Vitest uses the other half of the cores.
  maxWorkers: '50%',
  testTimeout: 120_000,
};
