import { ApiError, errorBodySchema } from '@realtor/domain/api/api-error';
import { type Endpoint, type Output, type RawInput, splitInput } from '@realtor/domain/api/endpoint';
import { type $Fetch, createFetch, type FetchResponse } from 'ofetch';
import type { NetworkAdapter } from '../adapters/network.ts';
import { ConnectionError } from './failures.ts';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Thrown for status 304, which answers an `If-None-Match` header. */
export class NotModified extends Error {}

/** Makes single HTTP attempts. ofetch's own retry and timeout are off: they skip timeouts and stalled bodies. */
export class Transport {
  readonly #fetch: $Fetch;

  constructor({ apiUrl, fetch }: Pick<NetworkAdapter, 'apiUrl' | 'fetch'>) {
    this.#fetch = createFetch({
      fetch,
      defaults: { baseURL: apiUrl, retry: false, ignoreResponseError: true },
    });
  }

  async send<E extends Endpoint>(
    endpoint: E,
    input: RawInput<E> & object,
    headers: Record<string, string> = {},
  ): Promise<Output<E>> {
    const { status, _data: body } = await this.#fetchWithTimeout(endpoint, input, headers);
    if (status === 304) {
      throw new NotModified();
    }
    if (status === 200 && typeof body === 'object') {
      // The server has validated it against `endpoint.output`. A second check would reject newer enum values.
      return body;
    }
    if (errorBodySchema.allows(body)) {
      throw new ApiError(status, body.code, body.message, body.fieldErrors);
    }
    throw new ConnectionError(`${endpoint.method} ${endpoint.path} got status ${status} without an API body`);
  }

  async #fetchWithTimeout(
    { method, path: pathPattern }: Endpoint,
    input: object,
    headers: Record<string, string>,
  ): Promise<FetchResponse<unknown>> {
    const { path, fields } = splitInput(pathPattern, input);
    const payload = method === 'GET' ? { query: fields } : { body: fields };
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await this.#fetch.raw<unknown>(path, { method, headers, signal: controller.signal, ...payload });
    } catch (cause) {
      throw new ConnectionError(`${method} ${pathPattern} got no response`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }
}
