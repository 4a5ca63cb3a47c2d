import { File, Paths } from 'expo-file-system';
import { nativeFiles, prepareDestination } from '../../src/platform/native-files';

it('encodes the characters of a file name that Android rejects in a URI', () => {
  expect(prepareDestination('cache/key/a[1]|b.pdf').uri).toMatch(/\/a%5B1%5D%7Cb\.pdf$/);
});

it("deletes the camera's results with the temporary files", async () => {
  const photo = new File(Paths.cache, 'Camera', 'photo.jpg');
  photo.create({ intermediates: true });

  await nativeFiles.deletePath('temporary');

  expect(photo.exists).toBe(false);
});
