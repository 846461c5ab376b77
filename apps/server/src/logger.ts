import { type DestinationStream, type Logger, pino } from 'pino';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';

/** Logs the route pattern, because URLs hold signatures, link tokens and search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the message of errors from PostgreSQL and SMTP, which can quote row values and addresses. */
function serializeError(error: unknown): object {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
  // pg-boss reports a worker's error as a plain copy of its fields.
  if (!(error instanceof Error)) {
    return { type: typeof error, code };
  }
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  if (error instanceof pg.DatabaseError) {
    const { table, column, constraint, routine } = error;
    return { type: 'DatabaseError', code, table, column, constraint, routine, frames };
  }
  return { type: error.name, code, message: 'responseCode' in error ? undefined : error.message, frames };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = { req: serializeRequest, err: serializeError };
  // @fastify/websocket logs the URL as `path` when a route without a socket is asked for an upgrade.
  return pino({ level, serializers, redact: ['path'] }, destination);
}
