import { expect, it } from 'vitest';
import { setUpNativeProject } from './native-project';

const { readProjectFile } = setUpNativeProject();

it('explains the iOS permission to add to the photo library', () => {
  expect(readProjectFile('ios/MessagingStories/Info.plist')).toMatch(
    /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Messaging Stories /,
  );
});

it('requests no Android permission to read the whole gallery', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).not.toMatch(
    /READ_MEDIA_(IMAGES|VIDEO|AUDIO)"\s*\/>/,
  );
});
