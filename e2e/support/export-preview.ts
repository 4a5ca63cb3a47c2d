import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dev', import.meta.url));

export default function exportPreview() {
  execSync('npx expo export --platform web --no-minify', {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
