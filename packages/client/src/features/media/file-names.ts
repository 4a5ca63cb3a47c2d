import type { Attachment, MediaVariant } from '@messenger/protocol';

const MAX_FILE_NAME_BYTES = 255;

// iOS players and share sheets choose the format by the extension.
const EXTENSION_BY_MIME_TYPE = new Map([
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/gif', '.gif'],
  ['image/webp', '.webp'],
  ['video/mp4', '.mp4'],
  ['video/webm', '.webm'],
  ['audio/mp4', '.m4a'],
  ['audio/webm', '.webm'],
]);

export function getMimeTypeExtension(mimeType = ''): string {
  return EXTENSION_BY_MIME_TYPE.get(mimeType) ?? '';
}

/** Returns the extension with its dot. */
export function findExtension(name: string): string | undefined {
  return /\.[a-z0-9]{1,8}$/i.exec(name)?.[0];
}

/** Returns fileName as one valid path segment. Another user chose it, so it can be `../a`. */
export function toSafeFileName(fileName: string): string {
  const name = fileName.replace(/[/\\:\p{Cc}\p{Cs}]/gu, '_').trim();
  if (/^\.*$/.test(name)) return 'file';
  const extension = findExtension(name) ?? '';
  const codePoints = Array.from(name.slice(0, name.length - extension.length)).slice(0, MAX_FILE_NAME_BYTES);
  const encoder = new TextEncoder();
  while (encoder.encode(codePoints.join('') + extension).length > MAX_FILE_NAME_BYTES) codePoints.pop();
  return codePoints.join('') + extension;
}

/** The server converts every type except `file`, so only a file's name is certain to match its format. */
export function getCacheFileName(
  { type = 'file', mimeType, fileName }: Partial<Pick<Attachment, 'type' | 'mimeType' | 'fileName'>>,
  variant: MediaVariant,
): string {
  if (variant === 'thumbnail') return 'thumbnail.jpg';
  return type === 'file' && fileName ? fileName : type + getMimeTypeExtension(mimeType);
}
