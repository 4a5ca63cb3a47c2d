import { fileTypeFromBuffer } from 'file-type';

export const BINARY_MIME_TYPE = 'application/octet-stream';

/** Returns BINARY_MIME_TYPE if content has no known signature, or is too damaged to parse. */
export async function detectMimeType(content: Uint8Array): Promise<string> {
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  return fileType?.mime ?? BINARY_MIME_TYPE;
}
