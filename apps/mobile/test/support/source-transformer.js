const sucraseTransformer = require('@sucrase/jest-plugin');
const { createTransformer } = require('babel-jest');

// `production` only selects jsx() instead of jsxDEV(). React's development build still runs, with its warnings.
const SUCRASE_OPTIONS = { jsxRuntime: 'automatic', production: true };

const babelTransformer = createTransformer({ caller: { name: 'metro', bundler: 'jest', engine: 'hermes' } });

// Jest has one cache for each preset, but no result depends on the platform.
const resultByInput = new Map();

/** Sucrase cannot parse React Native's Flow syntax, and only Babel compiles the app's worklets. */
function needsBabel(source, path) {
  if (path.includes('node_modules')) return /node_modules[\\/]@?react-native[\\/]/.test(path);
  return /'(worklet|react-native-gesture-handler|react-native-reanimated)'/.test(source);
}

function transformSource(source, path, options) {
  if (needsBabel(source, path)) return babelTransformer.process(source, path, options);
  return sucraseTransformer.process(source, path, { ...options, transformerConfig: SUCRASE_OPTIONS });
}

/** A Jest transformer that uses Sucrase where it can, because Babel is many times slower on an empty cache. */
module.exports = {
  process(source, path, options) {
    const input = path + source;
    if (!resultByInput.has(input)) resultByInput.set(input, transformSource(source, path, options));
    return resultByInput.get(input);
  },
};
