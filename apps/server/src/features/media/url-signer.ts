import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@realtor/domain/api/api-error';
import type { Configuration } from '../../configuration.ts';

const SIGNATURE_BYTE_COUNT = 16;

type Method = 'GET' | 'PUT';

/** Signs and verifies URLs under `/media/`. A signature covers the method, the object key and the expiry. */
export class UrlSigner {
  readonly #configuration: Pick<Configuration, 'publicUrl' | 'jwtSecret'>;
  readonly #getNow: () => Date;

  constructor(configuration: Pick<Configuration, 'publicUrl' | 'jwtSecret'>, getNow: () => Date) {
    this.#configuration = configuration;
    this.#getNow = getNow;
  }

  /** The expiry is rounded up to a multiple of `minLifetimeSeconds`, so repeated calls give a cacheable URL. */
  signUrl(method: Method, objectKey: string, minLifetimeSeconds: number): string {
    const periodIndex = Math.ceil(this.#getNow().getTime() / 1000 / minLifetimeSeconds);
    const expires = String((periodIndex + 1) * minLifetimeSeconds);
    const signature = this.#computeSignature(method, objectKey, expires);
    return `${this.#configuration.publicUrl}/media/${objectKey}?expires=${expires}&signature=${signature}`;
  }

  /** Throws a 403 error unless `query` holds an unexpired signature for `method` and `objectKey`. */
  verifyUrl(method: Method, objectKey: string, query: { expires?: unknown; signature?: unknown }): void {
    const expected = Buffer.from(this.#computeSignature(method, objectKey, String(query.expires)));
    const actual = Buffer.from(String(query.signature));
    const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
    if (!isAuthentic || Number(query.expires) * 1000 <= this.#getNow().getTime()) {
      throw new ApiError(403, 'invalid_signature', 'The URL is expired or altered; request a new one');
    }
  }

  #computeSignature(method: Method, objectKey: string, expires: string): string {
    return createHmac('sha256', this.#configuration.jwtSecret)
      .update(`media:${method}:${expires}:${objectKey}`)
      .digest()
      .toString('base64url', 0, SIGNATURE_BYTE_COUNT);
  }
}
