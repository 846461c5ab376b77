import { MissingFileError } from '../adapters/media-store.ts';
import { getErrorCode } from '../api/failures.ts';

/** Sending the same file again cannot help after these. */
const FINAL_ERROR_CODES = new Set([
  'unsupported_file_type',
  'file_too_large',
  'empty_file',
  'invalid_image',
  'too_many_pixels',
  'file_missing',
]);

/** The user can only try again after these. */
const UNEXPLAINED_ERROR_CODES = new Set([
  'internal_error',
  'invalid_signature',
  'upload_url_used',
  'length_required',
]);

/** A file that the phone refuses before sending it. `code` is the one that the server would answer with. */
export class InvalidFileError extends Error {
  override name = 'InvalidFileError';
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getFileErrorCode(error: unknown): string {
  if (error instanceof InvalidFileError) {
    return error.code;
  }
  if (error instanceof MissingFileError) {
    return 'file_missing';
  }
  const code = getErrorCode(error);
  return UNEXPLAINED_ERROR_CODES.has(code) ? 'upload_failed' : code;
}

export function canRetryUpload(errorCode: string): boolean {
  return !FINAL_ERROR_CODES.has(errorCode);
}
