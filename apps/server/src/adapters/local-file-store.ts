import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { finished, pipeline } from 'node:stream/promises';
import type { FileStore } from './file-store';

const BUFFER_SIZE_BYTES = 1024 ** 2;

export function createLocalFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(path, content) {
      const filePath = join(rootDirectory, path);
      await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      const file = createWriteStream(filePath, { flush: true, highWaterMark: BUFFER_SIZE_BYTES });
      try {
        await pipeline(content, file);
      } catch (error) {
        // pipeline can reject while the file is still being created.
        await Promise.allSettled([finished(file)]);
        await rm(filePath, { force: true });
        throw error;
      }
    },

    async *readFile(path, range) {
      yield* createReadStream(join(rootDirectory, path), { ...range, highWaterMark: BUFFER_SIZE_BYTES });
    },

    deleteFiles(path) {
      return rm(join(rootDirectory, path), { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
