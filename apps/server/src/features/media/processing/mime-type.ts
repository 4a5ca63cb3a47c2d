import { fileTypeFromBuffer } from 'file-type';

export const BINARY_MIME_TYPE = 'application/octet-stream';

/** Returns BINARY_MIME_TYPE if content has no known signature, or is too damaged to parse. */
export async function detectMimeType(content: Uint8Array): Promise<string> {
  try {
    return (await fileTypeFromBuffer(content))?.mime ?? BINARY_MIME_TYPE;
  } catch (error) {
    // file-type handles damaged content itself, except for this error of Node 24 in a ZIP entry.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_TRAILING_JUNK_AFTER_STREAM_END') {
      return BINARY_MIME_TYPE;
    }
    throw error;
  }
}
