/** Stands between a device and the server. `forward` sends the request on. */
export type Interceptor = (request: { path: string; forward: () => Promise<Response> }) => Promise<Response>;

export const deliverRequest: Interceptor = ({ forward }) => forward();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('The request was dropped'));

export const loseResponse: Interceptor = async ({ forward }) => {
  await (await forward()).arrayBuffer();
  throw new TypeError('The response was lost');
};

export function replyWithError(status: number, code: string): Interceptor {
  return async () => Response.json({ code, message: code }, { status });
}

/** Applies `interceptor` to the requests whose path contains `pathPart`, and delivers the others. */
export function interceptPath(pathPart: string, interceptor: Interceptor): Interceptor {
  return (request) => (request.path.includes(pathPart) ? interceptor(request) : request.forward());
}

export class FaultyNetwork {
  interceptor = deliverRequest;
  /** The path of every request, in order. */
  paths: string[] = [];
  readonly #responses = new Set<Promise<Response>>();

  readonly fetch: typeof fetch = (input, options) => {
    const path = new URL(input instanceof Request ? input.url : input).pathname;
    this.paths.push(path);
    const response = this.interceptor({ path, forward: () => fetch(input, options) });
    this.#responses.add(response);
    void Promise.allSettled([response]).then(() => this.#responses.delete(response));
    return response;
  };

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.#responses);
  }
}
