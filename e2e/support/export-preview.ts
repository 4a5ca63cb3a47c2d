import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dev', import.meta.url));

export default function exportPreview() {
  // The other tests run at the same time, and each further Metro worker would load and warm up Babel again.
  execSync('npx expo export --platform web --no-minify --max-workers 1', {
    cwd: PREVIEW_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_OPTIONS: '--max-semi-space-size=64',
    },
  });
}
