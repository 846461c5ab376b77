import { ApiError } from '@realtor/domain/api/api-error';

/** No response arrived, or one that did not come from the API (a proxy, a captive portal). */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** The user signed out or must sign in again, so the call was not made or its result was dropped. */
export class SessionEndedError extends Error {
  override name = 'SessionEndedError';
}

const TRANSIENT_STATUSES = new Set([408, 502, 503, 504]);

/** True when the backend could not be reached or could not serve the call for now. */
export function isTransientFailure(error: unknown): boolean {
  return (
    error instanceof ConnectionError || (error instanceof ApiError && TRANSIENT_STATUSES.has(error.status))
  );
}

/** Returns the code under which the app translates `error`. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) {
    return error.code;
  }
  if (error instanceof SessionEndedError) {
    return 'session_ended';
  }
  return error instanceof ConnectionError ? 'no_connection' : 'unexpected';
}
