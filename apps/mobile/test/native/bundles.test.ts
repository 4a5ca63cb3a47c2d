import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APP_DIRECTORY, runExpo } from './expo-cli';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const outputDirectory = mkdtempSync(join(tmpdir(), 'messenger-bundles-'));

beforeAll(() => runExpo(APP_DIRECTORY, 'export', '--source-maps', '--output-dir', outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function getBundlePath() {
    const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
    return join(outputDirectory, fileMetadata[platform].bundle);
  }

  function listProjectSources() {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath()}.map`, 'utf8'));
    return sources.filter((path) => !path.includes('node_modules'));
  }

  it('is Hermes bytecode', () => {
    expect(readFileSync(getBundlePath()).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  it('contains the native dependencies', () => {
    expect(listProjectSources()).toContainEqual(
      expect.stringContaining('src/platform/native-dependencies.ts'),
    );
  });

  it('contains nothing from dev/ or test/', () => {
    expect(listProjectSources().filter((path) => /\/(dev|test)\//.test(path))).toEqual([]);
  });
});
