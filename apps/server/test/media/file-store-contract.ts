import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { beforeEach, expect, it } from 'vitest';

/** Declares the tests that every FileStore must pass. */
export function testFileStoreContract(getFileStore) {
  let directory;
  beforeEach(() => {
    directory = randomUUID();
  });

  function writeText(path, ...chunks) {
    return getFileStore().writeFile(
      `${directory}/${path}`,
      Readable.from(chunks.map((chunk) => Buffer.from(chunk))),
    );
  }

  function readText(path, range?) {
    return text(getFileStore().readFile(`${directory}/${path}`, range));
  }

  it('reads the chunks that were written', async () => {
    await writeText('a/b', 'one', 'two');

    expect(await readText('a/b')).toBe('onetwo');
  });

  it('includes both ends of a range', async () => {
    await writeText('a', '0123456789');

    expect(await readText('a', { start: 2, end: 4 })).toBe('234');
  });

  it('keeps no file when the content throws', async () => {
    const error = new Error('connection lost');
    async function* generateContent() {
      yield Buffer.from('start');
      throw error;
    }

    await expect(getFileStore().writeFile(`${directory}/a`, generateContent())).rejects.toBe(error);

    await expect(readText('a')).rejects.toThrow();
  });

  it.each(['a/b/c', 'a/b', 'a'])('deletes a/b/c with path %s', async (path) => {
    await writeText('a/b/c', 'content');

    await getFileStore().deleteFiles(`${directory}/${path}`);

    await expect(readText('a/b/c')).rejects.toThrow();
  });

  it('keeps a file whose name only starts with the deleted path', async () => {
    await writeText('ab', 'content');

    await getFileStore().deleteFiles(`${directory}/a`);

    expect(await readText('ab')).toBe('content');
  });
}
