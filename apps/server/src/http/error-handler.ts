import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError, type ErrorCode } from '@messenger/protocol';
import type { ConnectionError, FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { getViolatedConstraint } from '../database/connection';

const ERROR_CODE_BY_CONSTRAINT: Partial<Record<string, ErrorCode>> = {
  users_email_key: 'login_taken',
  users_phone_key: 'login_taken',
  users_username_key: 'username_taken',
  chats_username_key: 'username_taken',
};

function convertUnexpectedError(error: unknown): ApiError {
  const constraintName = getViolatedConstraint(error) ?? '';
  const code = ERROR_CODE_BY_CONSTRAINT[constraintName];
  return code
    ? new ApiError(code, `the value violates ${constraintName}`)
    : new ApiError('internal_error', 'unexpected server error');
}

/** Logs a server fault, and replaces an unexpected error with internal_error so that no detail reaches the caller. */
export function toApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  const apiError = error instanceof ApiError ? error : convertUnexpectedError(error);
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

/** Responds to a request that Node's HTTP parser rejected. No FastifyReply exists for such a request. */
export function handleConnectionError(error: Partial<ConnectionError>, socket: Socket): void {
  const isParserError = error.code?.startsWith('HPE_');
  if (isParserError && socket.writable) {
    const apiError =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? new ApiError('payload_too_large', 'the request headers exceed the size limit')
        : new ApiError('malformed_request', 'the request is not valid HTTP');
    const body = JSON.stringify(apiError.toResponse());
    const headerLines = [
      `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status] ?? ''}`,
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
