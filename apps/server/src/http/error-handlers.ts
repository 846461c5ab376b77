import { ApiError, type ErrorBody } from '@realtor/domain/api/api-error';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientFailure } from '../database/transient-failures.ts';

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setErrorHandler(sendErrorReply);
  server.setNotFoundHandler(() => {
    throw new ApiError(404, 'unknown_route', 'No route matches this method and path');
  });
}

export function sendErrorReply(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fieldErrors } = toApiError(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  const body: ErrorBody = { code, message, fieldErrors };
  void reply.status(status).type('application/json').send(body);
}

export function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isTransientFailure(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'The database or the media directory is unavailable; retry the request',
    );
  }
  // Fastify's own refusals: malformed JSON, an oversized body, an unsupported content type.
  if ('statusCode' in error && typeof error.statusCode === 'number' && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      error.statusCode === 413 ? 'too_large' : 'invalid_input',
      error.message,
    );
  }
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}
