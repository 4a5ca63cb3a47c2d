const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADER_BY_EXTENSION = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for libraries without Flow types. It is much faster than Babel on a cold cache. */
module.exports = {
  process(source, path, { transformerConfig: { platform } }) {
    const { code } = transformSync(source, {
      loader: LOADER_BY_EXTENSION[extname(path)],
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};
