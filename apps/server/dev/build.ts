import { build } from 'esbuild';
import manifest from '../package.json';

// Workspace packages are TypeScript source, so they are bundled. Registry packages load from node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/moderate.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@messenger/')),
  logLevel: 'info',
});
