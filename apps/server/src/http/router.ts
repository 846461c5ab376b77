import type { Endpoint, Output, ParsedInput } from '@realtor/domain/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { type AuthenticatedUser, authenticateRequest } from '../features/auth/authenticate.ts';
import { applyOnce } from './idempotency.ts';
import { createInputParser } from './parse-input.ts';

export interface Route {
  endpoint: Endpoint;
  kind: 'public' | 'authenticated' | 'write';
}

interface PublicCall<E extends Endpoint> {
  input: ParsedInput<E>;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Call<E extends Endpoint> extends PublicCall<E> {
  user: AuthenticatedUser;
}

interface WriteHandler<E extends Endpoint, Outcome> {
  /** Makes the change. Every query must use `transaction`. The JSON-serializable outcome is stored for replays. */
  apply: (call: Call<E> & { transaction: Database }) => Promise<Outcome>;
  /** Reads the reply after the commit, and again for each replay. */
  respond: (call: Call<E> & { outcome: Outcome }) => Output<E> | Promise<Output<E>>;
}

/** Serves endpoint contracts: authenticates, validates the input, and strips undeclared keys from the output. */
export class Router {
  /** For routes that are not JSON endpoints: pages, files and the WebSocket. */
  readonly server: FastifyInstance;
  readonly routes: Route[] = [];
  readonly #dependencies: Dependencies;

  constructor(server: FastifyInstance, dependencies: Dependencies) {
    this.server = server;
    this.#dependencies = dependencies;
  }

  addPublicRoute<E extends Endpoint>(endpoint: E, handle: (call: PublicCall<E>) => Promise<Output<E>>): void {
    const parseInput = createInputParser(endpoint);
    this.#register({ endpoint, kind: 'public' }, (request, reply) =>
      handle({ input: parseInput(request), request, reply }),
    );
  }

  /** For reads, and for calls that are safe to repeat without an idempotency key. */
  addRoute<E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => Promise<Output<E>>): void {
    this.#registerAuthenticated(endpoint, 'authenticated', handle);
  }

  /** For writes: `apply` runs in a transaction, at most once for each `Idempotency-Key`. */
  addWriteRoute<E extends Endpoint, Outcome>(
    endpoint: E,
    { apply, respond }: WriteHandler<E, Outcome>,
  ): void {
    this.#registerAuthenticated(endpoint, 'write', async (call) => {
      const outcome = await applyOnce(
        this.#dependencies.database,
        call.request,
        call.user.id,
        (transaction) => apply({ ...call, transaction }),
      );
      return respond({ ...call, outcome });
    });
  }

  #registerAuthenticated<E extends Endpoint>(
    endpoint: E,
    kind: Route['kind'],
    handle: (call: Call<E>) => Promise<Output<E>>,
  ): void {
    const parseInput = createInputParser(endpoint);
    this.#register({ endpoint, kind }, async (request, reply) => {
      const user = await authenticateRequest(this.#dependencies, request);
      return handle({ input: parseInput(request), user, request, reply });
    });
  }

  #register(route: Route, handle: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>): void {
    const outputSchema = route.endpoint.output.onDeepUndeclaredKey('delete');
    this.routes.push(route);
    this.server.route({
      method: route.endpoint.method,
      url: route.endpoint.path,
      handler: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const output = await handle(request, reply);
        // A body would give a 304 reply a wrong Content-Length.
        return reply.statusCode === 304 ? reply.send() : outputSchema.assert(output);
      },
    });
  }
}
