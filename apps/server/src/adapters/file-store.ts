/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Storage that all nodes share. The server generates every path, and writes it only once. */
export interface FileStore {
  /** Resolves once the file is durable. If it rejects, no file remains. */
  writeFile: (path: string, content: AsyncIterable<Uint8Array>) => Promise<void>;
  /** The iteration throws if the file does not exist. */
  readFile: (path: string, range?: ByteRange) => AsyncIterable<Uint8Array>;
  /** Deletes the file at path, and every file below `${path}/`. Does nothing if there is none. */
  deleteFiles: (path: string) => Promise<void>;
}
