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
  // With this engine, Babel keeps the syntax that it keeps in a phone's bundle.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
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
      // Sucrase is many times faster than Babel, but cannot parse React Native's Flow syntax.
      '/node_modules/@?react-native/.+\\.js$': ['babel-jest', { caller }],
      '\\.(m?js|tsx?)$': ['@sucrase/jest-plugin', { jsxRuntime: 'automatic', production: true }],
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
