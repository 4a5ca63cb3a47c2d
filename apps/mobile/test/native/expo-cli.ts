import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const APP_DIRECTORY = join(import.meta.dirname, '../..');

export function runExpo(projectDirectory: string, ...commandArguments: string[]) {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://chat.example.com',
    },
    stdio: 'pipe',
  });
}
