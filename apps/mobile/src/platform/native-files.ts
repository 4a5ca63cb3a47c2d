import {
  type DeviceFiles,
  DeviceMediaError,
  type FileRange,
  type TransferRequest,
  type TransferResponse,
} from '@messenger/client';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Space that media leaves free, so that the database can still record the failure. */
const RESERVED_DISK_BYTES = 20 * 1024 ** 2;

/** The camera, the pickers and the converters write their results into these, and never delete them. */
const LIBRARY_CACHE_DIRECTORIES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'thumbnails',
];

function getUri(path: string): string {
  const uri = Paths.join(path.startsWith('unsent') ? Paths.document : Paths.cache, 'media', path);
  // Paths.join leaves these characters unencoded, and java.net.URI rejects them on Android.
  return uri.replace(/[[\]|]/g, encodeURIComponent);
}

export function prepareDestination(path: string): File {
  const file = new File(getUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function assertDiskSpace(sizeBytes: number): void {
  const availableBytes = Paths.availableDiskSpace - RESERVED_DISK_BYTES;
  if (sizeBytes > availableBytes) {
    throw new DeviceMediaError(
      'device_storage_full',
      `sizeBytes ${sizeBytes} exceeds the available ${availableBytes}`,
    );
  }
}

/** Turns the exception of a synchronous expo-file-system call into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function findSize(uri: string): number | null {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

function deleteEntry(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

function deletePath(path: string): void {
  deleteEntry(getUri(path));
  if (path !== 'temporary') return;
  for (const directory of LIBRARY_CACHE_DIRECTORIES) deleteEntry(Paths.join(Paths.cache, directory));
}

/** File.slice would read the whole file into memory. */
function readRange({ path, offset, sizeBytes }: FileRange): Uint8Array {
  const handle = new File(getUri(path)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(sizeBytes);
  } finally {
    handle.close();
  }
}

/** An iOS background session uploads only whole files, so each part gets a temporary one. */
async function uploadRange(
  range: FileRange,
  { url, headers, signal, onProgress }: TransferRequest,
): Promise<TransferResponse> {
  assertDiskSpace(range.sizeBytes);
  const partFile = prepareDestination(`temporary/${randomUUID()}`);
  const task = partFile.createUploadTask(url, {
    httpMethod: 'PUT',
    sessionType: 'background',
    mimeType: headers['content-type'],
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
  });
  try {
    partFile.create();
    partFile.write(readRange(range));
    return await task.uploadAsync();
  } finally {
    task.release();
    deleteEntry(partFile.uri);
  }
}

async function downloadFile(
  path: string,
  { url, headers, signal, onProgress }: TransferRequest,
): Promise<TransferResponse> {
  let expectedBytes = 0;
  try {
    await File.downloadFileAsync(url, prepareDestination(path), {
      headers,
      signal,
      idempotent: true,
      onProgress({ bytesWritten, totalBytes }) {
        expectedBytes = totalBytes;
        onProgress(bytesWritten, totalBytes);
      },
    });
    return { status: 200 };
  } catch (error) {
    // The library reports a status only as text: "response has status 404" on iOS, with a colon on Android.
    const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
    if (status) return { status: Number(status) };
    deleteEntry(getUri(path));
    assertDiskSpace(expectedBytes);
    throw error;
  }
}

export const nativeFiles: DeviceFiles = {
  findFile: (path) =>
    runAsync(() => {
      const uri = getUri(path);
      const sizeBytes = findSize(uri);
      return sizeBytes === null ? null : { uri, sizeBytes };
    }),
  findUnsentPath: (uri) => (uri.startsWith(`${getUri('unsent')}/`) ? `unsent/${Paths.basename(uri)}` : null),
  findSourceSize: (uri) => runAsync(() => findSize(uri)),
  async copySource(uri, path) {
    const source = new File(uri);
    assertDiskSpace(source.size);
    await source.copy(prepareDestination(path), { overwrite: true });
  },
  deleteSource: (uri) => runAsync(() => deleteEntry(uri)),
  async moveFile(sourcePath, destinationPath) {
    await new File(getUri(sourcePath)).move(prepareDestination(destinationPath), { overwrite: true });
  },
  deletePath: (path) => runAsync(() => deletePath(path)),
  listUnsentPaths: () =>
    runAsync(() => {
      const directory = new Directory(getUri('unsent'));
      return directory.exists ? directory.list().map(({ name }) => `unsent/${name}`) : [];
    }),
  uploadRange,
  downloadFile,
};
