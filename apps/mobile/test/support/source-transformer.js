const sucraseTransformer = require('@sucrase/jest-plugin');
const babelJest = require('babel-jest');

// `production` only selects jsx() instead of jsxDEV(). React's development build still runs, with its warnings.
const SUCRASE_OPTIONS = { jsxRuntime: 'automatic', production: true };

/** Sucrase cannot parse React Native's Flow syntax, and only Babel compiles the app's worklets. */
function needsBabel(source, path) {
  if (path.includes('node_modules')) return /node_modules[\\/]@?react-native[\\/]/.test(path);
  return /'(worklet|react-native-gesture-handler|react-native-reanimated)'/.test(source);
}

/** A Jest transformer that uses Sucrase where it can, because Babel is many times slower on an empty cache. */
exports.createTransformer = function createTransformer({ platform }) {
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  const babelTransformer = babelJest.createTransformer({ caller });
  return {
    process: (source, path, options) =>
      needsBabel(source, path)
        ? babelTransformer.process(source, path, options)
        : sucraseTransformer.process(source, path, { ...options, transformerConfig: SUCRASE_OPTIONS }),
  };
};
