import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies.ts';
import { FEATURE_JOBS, FEATURE_ROUTES } from './features/feature-list.ts';
import { registerErrorHandlers, sendErrorReply } from './http/error-handlers.ts';
import { MAX_BODY_BYTES } from './http/input-limits.ts';
import { createOpenApiDocument } from './http/openapi.ts';
import { Router } from './http/router.ts';
import { startJobs } from './jobs/job-queue.ts';

const REQUEST_TIMEOUT_MS = 10 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Builds the API. Jobs start when it is ready, and closing it releases `dependencies`. */
export async function buildServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const logger: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({
    loggerInstance: logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.configuration.trustedProxies,
    frameworkErrors: sendErrorReply,
  });
  server.addHook('onReady', () => startJobs(FEATURE_JOBS, dependencies));
  closeConnectionsOnceIdle(server);
  server.addHook('onClose', async () => {
    await dependencies.jobQueue.stop();
    await dependencies.database.destroy();
  });

  await server.register(helmet, {
    // Mail clients and messengers embed listing photos from other origins.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  registerErrorHandlers(server);

  const router = new Router(server, dependencies);
  for (const registerRoutes of FEATURE_ROUTES) {
    await registerRoutes(router, dependencies);
  }
  server.get('/openapi.json', () => createOpenApiDocument(router.routes));
  return server;
}

/** Closing ends only the connections that are idle at that moment; keep-alive would hold the others for 72 s. */
function closeConnectionsOnceIdle(server: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  server.addHook('preClose', async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
