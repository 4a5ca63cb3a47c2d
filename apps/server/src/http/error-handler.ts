import { ApiError } from '@messenger/protocol';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Logs a server fault, and replaces an unexpected error with internal_error so that no detail reaches the caller. */
export function toApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  const apiError =
    error instanceof ApiError ? error : new ApiError('internal_error', 'unexpected server error');
  if (apiError.status >= 500) logger.error({ err: error }, apiError.message);
  return apiError;
}

function convertFastifyError(error: FastifyError): Error {
  if (error.validation) return new ApiError('validation_failed', error.message);
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError('malformed_request', error.message);
  return error;
}

export function handleRequestError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(convertFastifyError(error), request.log);
  reply.status(apiError.status).send(apiError.toResponse());
}
