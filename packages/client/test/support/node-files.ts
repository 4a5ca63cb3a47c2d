import { once } from 'node:events';
import {
  copyFileSync,
  createReadStream,
  createWriteStream,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { request as createRequest } from 'node:http';
import { basename, dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { DeviceFiles, TransferRequest } from '../../src';

function createProgressCounter(onProgress: TransferRequest['onProgress'], totalBytes: number) {
  return async function* (chunks: AsyncIterable<Buffer>) {
    let transferredBytes = 0;
    for await (const chunk of chunks) {
      yield chunk;
      transferredBytes += chunk.length;
      onProgress(transferredBytes, totalBytes);
    }
  };
}

/** DeviceFiles on real files under rootDirectory. Every URI is a file: URL. */
export function createNodeFiles(rootDirectory: string): DeviceFiles {
  const resolvePath = (path: string) => join(rootDirectory, path);
  const getUri = (path: string) => pathToFileURL(resolvePath(path)).href;
  const findSize = (uri: string) => statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null;
  function prepareDestination(path: string) {
    mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    async findFile(path) {
      const sizeBytes = findSize(getUri(path));
      return sizeBytes === null ? null : { uri: getUri(path), sizeBytes };
    },
    findUnsentPath: (uri) => (uri.startsWith(`${getUri('unsent')}/`) ? `unsent/${basename(uri)}` : null),
    findSourceSize: async (uri) => findSize(uri),
    copySource: async (uri, path) => copyFileSync(fileURLToPath(uri), prepareDestination(path)),
    deleteSource: async (uri) => rmSync(fileURLToPath(uri)),
    moveFile: async (source, destination) => renameSync(resolvePath(source), prepareDestination(destination)),
    deletePath: async (path) => rmSync(resolvePath(path), { recursive: true, force: true }),
    async listUnsentPaths() {
      const directory = resolvePath('unsent');
      return existsSync(directory) ? readdirSync(directory).map((name) => `unsent/${name}`) : [];
    },
    async uploadRange({ path, offset, sizeBytes }, { url, headers, signal, onProgress }) {
      const request = createRequest(url, {
        method: 'PUT',
        headers: { ...headers, 'content-length': sizeBytes },
        signal,
      });
      const body =
        sizeBytes > 0
          ? createReadStream(resolvePath(path), { start: offset, end: offset + sizeBytes - 1 })
          : Readable.from([]);
      const [[response]] = await Promise.all([
        once(request, 'response'),
        pipeline(body, createProgressCounter(onProgress, sizeBytes), request),
      ]);
      return { status: response.statusCode, body: await readText(response) };
    },
    async downloadFile(path, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      await pipeline(
        response.body ?? Readable.from([]),
        createProgressCounter(onProgress, Number(response.headers.get('content-length'))),
        // Opened synchronously, so that the file cannot appear after a failed download has been cleaned up.
        createWriteStream('', { fd: openSync(prepareDestination(path), 'w') }),
      );
      return { status: response.status };
    },
  };
}
