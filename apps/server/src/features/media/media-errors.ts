import { ApiError } from '@messenger/protocol';

/** The error is the same for a key that is unknown and for one that the caller may not use. */
export function createMediaNotFoundError(key: string): ApiError {
  return new ApiError('media_not_found', `media ${key} does not exist or is not accessible`);
}

/** Returns the code of a failed system call, such as ENOENT. */
export function getSystemErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'syscall' in error && 'code' in error ? String(error.code) : undefined;
}

export function createStorageFullError(cause: unknown): ApiError {
  return new ApiError('storage_full', 'the server has no storage space left', { cause });
}

/** Throws storage_full if a full disk caused error, and otherwise error itself. */
export function rethrowStorageError(error: unknown): never {
  const code = getSystemErrorCode(error);
  throw code === 'ENOSPC' || code === 'EDQUOT' ? createStorageFullError(error) : error;
}

/** Throws invalid_media for an error of a decoder. An ApiError or a failed system call is thrown unchanged. */
export function rethrowDecodingError(error: unknown): never {
  if (error instanceof ApiError || getSystemErrorCode(error)) throw error;
  throw new ApiError('invalid_media', `the upload cannot be decoded: ${String(error)}`, { cause: error });
}
