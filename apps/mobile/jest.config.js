// These packages ship code that Node cannot run. Babel is needed for Flow types, and for exports that a test spies on.
const BABEL_PACKAGES = ['@?expo[^/]*', '@react-native', 'jest-expo', 'react-native'];
const ESBUILD_PACKAGES = [
  '@noble',
  '@reduxjs',
  'expo-router',
  'immer',
  'lucide-react-native',
  'react-native-[^/]+',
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
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: {
      '/lucide-react-native/.+/icons/': '<rootDir>/test/support/icon-transformer.js',
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.(m?js|tsx?)$`]: [
        '<rootDir>/test/support/esbuild-transformer.js',
        { platform },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})/)`,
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
