import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { type Endpoint, splitInput } from '@realtor/domain/api/endpoint';
import type { TestBackend } from './test-backend.ts';

export interface RawRequest {
  method: string;
  /** The path and query, which are sent without normalization. */
  path: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export interface RawResponse {
  status: number;
  text: string;
}

/** Returns the path and query of an absolute URL. */
export function getUrlPath(url: string): string {
  const { pathname, search } = new URL(url);
  return pathname + search;
}

export function createEndpointRequest({ method, path: pathPattern }: Endpoint, input: object): RawRequest {
  const { path, fields } = splitInput(pathPattern, input);
  if (method !== 'GET') {
    return { method, path, headers: { 'content-type': 'application/json' }, body: JSON.stringify(fields) };
  }
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, String(item)]),
  );
  return { method, path: `${path}?${new URLSearchParams(pairs)}` };
}

/** Unlike `fetch`, this keeps dot segments and malformed escapes in the path. */
export async function sendRawRequest(
  backend: TestBackend,
  { method, path, headers, body = '' }: RawRequest,
  accessToken: string | null = null,
): Promise<RawResponse> {
  const outgoingRequest = request(backend.url, {
    method,
    path,
    headers: {
      'content-length': Buffer.byteLength(body),
      ...(accessToken !== null && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });
  const [response]: IncomingMessage[] = await once(outgoingRequest.end(body), 'response');
  if (response?.statusCode === undefined) {
    throw new Error(`${method} ${path} got no status`);
  }
  return { status: response.statusCode, text: await text(response) };
}
