import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createConfiguredFileStore } from '../../src/adapters/configured-file-store';

it('names MEDIA_DIRECTORY when it cannot be created', async () => {
  const pathBelowFile = join(import.meta.filename, 'media');

  await expect(createConfiguredFileStore({ MEDIA_DIRECTORY: pathBelowFile })).rejects.toThrow(
    'Cannot write to MEDIA_DIRECTORY',
  );
});
