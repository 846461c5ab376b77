import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@realtor/domain/api/api-error';
import type { Configuration } from '../../configuration.ts';

/** For uploads and for the download of a document. */
export const FILE_URL_LIFETIME_SECONDS = 5 * 60;
const SIGNATURE_BYTE_COUNT = 16;

type Method = 'GET' | 'PUT';

export interface SignedQuery {
  expires?: unknown;
  signature?: unknown;
  name?: unknown;
}

/** Returns Unix seconds, rounded up to a multiple of `minLifetimeSeconds`, so repeated calls give a cacheable URL. */
export function getUrlExpiry(now: Date, minLifetimeSeconds: number): number {
  return (Math.ceil(now.getTime() / 1000 / minLifetimeSeconds) + 1) * minLifetimeSeconds;
}

/** Signs and verifies URLs under `/media/`. A signature covers the method, the object key and the query. */
export class UrlSigner {
  readonly #configuration: Pick<Configuration, 'publicUrl' | 'jwtSecret'>;
  readonly #getNow: () => Date;

  constructor(configuration: Pick<Configuration, 'publicUrl' | 'jwtSecret'>, getNow: () => Date) {
    this.#configuration = configuration;
    this.#getNow = getNow;
  }

  /** With `name`, the file downloads under that name. */
  signUrl(method: Method, objectKey: string, minLifetimeSeconds: number, name?: string): string {
    const expires = String(getUrlExpiry(this.#getNow(), minLifetimeSeconds));
    const signature = this.#computeSignature(method, objectKey, { expires, name });
    const url = `${this.#configuration.publicUrl}/media/${objectKey}?expires=${expires}&signature=${signature}`;
    return name === undefined ? url : `${url}&name=${encodeURIComponent(name)}`;
  }

  /** Throws a 403 error unless `query` holds an unexpired signature for `method` and `objectKey`. */
  verifyUrl(method: Method, objectKey: string, query: SignedQuery): void {
    const expected = Buffer.from(this.#computeSignature(method, objectKey, query));
    const actual = Buffer.from(String(query.signature));
    const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
    if (!isAuthentic || Number(query.expires) * 1000 <= this.#getNow().getTime()) {
      throw new ApiError(403, 'invalid_signature', 'The URL is expired or altered; request a new one');
    }
  }

  #computeSignature(method: Method, objectKey: string, { expires, name }: SignedQuery): string {
    return createHmac('sha256', this.#configuration.jwtSecret)
      .update(JSON.stringify(['media', method, objectKey, expires, name]))
      .digest()
      .toString('base64url', 0, SIGNATURE_BYTE_COUNT);
  }
}
