/** `unsent` must survive until it is deleted. The operating system may purge the other two. */
const MEDIA_DIRECTORIES = ['unsent', 'cache', 'temporary'];

export interface StoredFile {
  uri: string;
  sizeBytes: number;
}

export interface FileRange {
  path: string;
  offset: number;
  sizeBytes: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number, totalBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  body?: string;
}

/**
 * The app's media storage. A path is relative and is in one of MEDIA_DIRECTORIES. Only paths are stored,
 * because iOS changes the container's URI with each update. A write creates missing directories, replaces
 * an existing file, and throws a DeviceMediaError if the disk is full.
 */
export interface DeviceFiles {
  findFile: (path: string) => Promise<StoredFile | null>;
  /** Returns the path of a URI in the `unsent` directory, and null for any other URI. */
  findUnsentPath: (uri: string) => string | null;
  /** Returns null if uri, which can be outside the storage, cannot be read. */
  findSourceSize: (uri: string) => Promise<number | null>;
  copySource: (uri: string, path: string) => Promise<void>;
  deleteSource: (uri: string) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents, if it exists. */
  deletePath: (path: string) => Promise<void>;
  listUnsentPaths: () => Promise<string[]>;
  /** Sends range as the body of a PUT request. */
  uploadRange: (range: FileRange, request: TransferRequest) => Promise<TransferResponse>;
  /** Streams the body of a GET response to path. A failure can leave a partial file. */
  downloadFile: (path: string, request: TransferRequest) => Promise<TransferResponse>;
}

export type DeviceMediaErrorCode = 'file_missing' | 'device_storage_full' | 'compression_failed';

/** A failure on this device that an automatic retry does not fix. */
export class DeviceMediaError extends Error {
  override readonly name = 'DeviceMediaError';

  constructor(
    readonly code: DeviceMediaErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export async function getStoredFile(files: DeviceFiles, path: string): Promise<StoredFile> {
  const file = await files.findFile(path);
  if (!file) throw new DeviceMediaError('file_missing', `path ${path} does not exist`);
  return file;
}

export async function deleteAllMedia(files: DeviceFiles): Promise<void> {
  await Promise.all(MEDIA_DIRECTORIES.map((directory) => files.deletePath(directory)));
}
