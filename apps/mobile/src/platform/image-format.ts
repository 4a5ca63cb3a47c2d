import { File, FileMode } from 'expo-file-system';

const HEADER_LENGTH = 12;

/** The formats that the server and Skia decode. */
export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'gif';

/** Reads the file's signature, since its extension can be wrong. Returns null for another format, such as HEIC. */
export function readImageFormat(uri: string): ImageFormat | null {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    const header = String.fromCharCode(...handle.readBytes(HEADER_LENGTH));
    if (header.startsWith('\xFF\xD8\xFF')) return 'jpeg';
    if (header.startsWith('\x89PNG')) return 'png';
    if (header.startsWith('GIF8')) return 'gif';
    return header.startsWith('RIFF') && header.endsWith('WEBP') ? 'webp' : null;
  } finally {
    handle.close();
  }
}
