import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { APP_DIRECTORY } from './expo-cli';
import { setUpNativeProject } from './native-project';

const { readProjectFile } = setUpNativeProject();

it('explains the use of Face ID', () => {
  expect(readProjectFile('ios/MessagingStories/Info.plist')).toContain('NSFaceIDUsageDescription');
});

it.each(['apple', 'android'])('links the boot clock module on %s', (platform) => {
  const commandArguments = ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform];

  const output = execFileSync('npx', commandArguments, { cwd: APP_DIRECTORY, encoding: 'utf8' });

  expect(output).toContain('BootClockModule');
});
