import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { APP_DIRECTORY, runExpo } from './expo-cli';

const CONFIGURATION_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets'];

/** Runs the config plugins on a copy of the app, so that a developer's own ios/ and android/ stay untouched. */
export function setUpNativeProject() {
  // The copy is inside the repository, where Node resolves the installed packages.
  const parentDirectory = join(APP_DIRECTORY, '../../.data');
  mkdirSync(parentDirectory, { recursive: true });
  const projectDirectory = mkdtempSync(join(parentDirectory, 'prebuild-'));

  beforeAll(() => {
    for (const path of CONFIGURATION_PATHS) {
      cpSync(join(APP_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
    }
    runExpo(projectDirectory, 'prebuild', '--no-install');
  });
  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  return { readProjectFile: (path: string) => readFileSync(join(projectDirectory, path), 'utf8') };
}
