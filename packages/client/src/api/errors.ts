import { ApiError, type ErrorCode, errorResponseSchema, isErrorCode } from '@messenger/protocol';

/** No response came from the API: the server is unreachable, the request timed out, or a proxy responded instead. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** Returns the error in an HTTP body or a socket acknowledgement, if it holds one. */
export function parseApiError(response: unknown): ApiError | undefined {
  const result = errorResponseSchema.safeParse(response);
  if (!result.success) return undefined;
  const { code, message } = result.data.error;
  return new ApiError(isErrorCode(code) ? code : 'internal_error', message);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  return (
    error instanceof ApiError &&
    (error.status >= 500 || hasErrorCode(error, 'rate_limited', 'invalid_access_token'))
  );
}
