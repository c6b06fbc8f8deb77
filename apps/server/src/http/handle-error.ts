import { ApiError } from '@campus-ride/domain/api/api-error';
import { HTTP_STATUS_BY_ERROR_CODE } from '@campus-ride/domain/api/error-codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sendPage } from '../pages/send-page.ts';

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('PAYLOAD_TOO_LARGE', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('INVALID_REQUEST', error.message);
  return new ApiError('INTERNAL_ERROR', `request ${request.id} failed`);
}

/** Sets the status of `reply`, and logs a server error. Returns the error as the client may see it. */
function reportError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): ApiError {
  const apiError = convertToApiError(error, request);
  reply.status(HTTP_STATUS_BY_ERROR_CODE[apiError.code]);
  if (reply.statusCode >= 500) request.log.error({ err: error }, 'request failed');
  return apiError;
}

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = reportError(error, request, reply);
  reply.type('application/json').send({ code, message, details });
}

/** The `errorHandler` of a route that people open in a browser. */
export function createPageErrorHandler(templateName: string, templateData = {}): typeof handleError {
  return (error, request, reply) => {
    reportError(error, request, reply);
    sendPage(reply, templateName, templateData);
  };
}

/** A URL that the router rejects runs no hook, so nothing else would close the socket of a WebSocket upgrade. */
export function handleInvalidUrl(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (request.headers.upgrade) reply.raw.once('finish', () => request.socket.destroy());
  if (request.headers.accept?.includes('text/html')) sendPage(reply.status(400), 'invalid-link', {});
  else handleError(error, request, reply);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('NOT_FOUND', `no ${request.method} route matches the requested path`);
}
