import { type } from 'arktype';

export const errorBodySchema = type({
  code: 'string',
  message: 'string',
  'fieldErrors?': 'Record<string, string>',
});
export type ErrorBody = typeof errorBodySchema.infer;

/** An error reply of the API. Route handlers throw it, and the app's client rethrows it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string> | undefined;

  constructor(status: number, code: string, message: string, fieldErrors?: Record<string, string>) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** Also used for a record that exists but that the caller may not read. */
export function createNotFoundError(resourceName: string, id: string | number): ApiError {
  return new ApiError(404, 'not_found', `${resourceName} ${id} was not found`);
}

/** For an id that the client chose for a new record. A retry with the same Idempotency-Key never gets it. */
export function createDuplicateIdError(resourceName: string, id: string): ApiError {
  return new ApiError(409, 'duplicate_id', `${resourceName} ${id} already exists`);
}
