import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import { deleteTemplate } from '@realtor/server/test/backend-template';
import { createDemoTemplate } from '@realtor/server/test/demo-template';
import Fastify from 'fastify';
import { createContactSheets } from './contact-sheets.ts';

const PREVIEW_DIRECTORY = join(import.meta.dirname, '../../apps/preview');

/** Exports the preview and serves it. With `PREVIEW_URL` set, the tests use that running preview instead. */
async function startPreview(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) {
    return async () => {};
  }
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: join(PREVIEW_DIRECTORY, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}

export default async function setUpSuite(): Promise<() => Promise<void>> {
  const startedAt = new Date();
  const [stopPreview, template] = await Promise.all([startPreview(), createDemoTemplate()]);
  process.env.BACKEND_TEMPLATE = JSON.stringify(template);
  return async () => {
    await stopPreview();
    await deleteTemplate(template);
    await createContactSheets(startedAt);
  };
}
