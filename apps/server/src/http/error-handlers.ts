import { ApiError, type ErrorBody } from '@realtor/domain/api/api-error';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

/** SQLSTATE classes: connection, transaction rollback (deadlocks), resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const NETWORK_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH']);
/** pg reports these connection failures as plain errors without a code. */
const LOST_CONNECTION_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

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
    return new ApiError(503, 'service_unavailable', 'The database is unavailable; retry the request');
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

function isTransientFailure(error: Error): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  return (
    ('code' in error && NETWORK_ERROR_CODES.has(String(error.code))) ||
    LOST_CONNECTION_PATTERN.test(error.message)
  );
}
