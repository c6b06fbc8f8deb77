import { ApiError } from '@campus-ride/domain/api/api-error';
import { HTTP_STATUS_BY_ERROR_CODE } from '@campus-ride/domain/api/error-codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('PAYLOAD_TOO_LARGE', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('INVALID_REQUEST', error.message);
  return new ApiError('INTERNAL_ERROR', `request ${request.id} failed`);
}

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = convertToApiError(error, request);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  reply.status(statusCode).type('application/json').send({ code, message, details });
}

/** A URL that the router rejects runs no hook, so nothing else would close the socket of a WebSocket upgrade. */
export function handleInvalidUrl(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (request.headers.upgrade) reply.raw.once('finish', () => request.socket.destroy());
  handleError(error, request, reply);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('NOT_FOUND', `no ${request.method} route matches the requested path`);
}
