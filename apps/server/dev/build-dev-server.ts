import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { buildServer } from '../src/build-server.ts';
import type { Dependencies } from '../src/dependencies.ts';

/** The production server plus CORS, which only the browser preview needs. */
export async function buildDevServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const server = await buildServer(dependencies);
  await server.register(cors, {
    origin: true,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'content-disposition'],
    maxAge: 3600,
  });
  return server;
}
