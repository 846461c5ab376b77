// Jest cannot load the server into its React Native sandbox, so this child process runs backends for it.
import Fastify from 'fastify';
import { sql } from 'kysely';
import { deleteTemplate } from './backend-template.ts';
import { createDemoTemplate } from './demo-template.ts';
import { TestBackend } from './test-backend.ts';

const template = await createDemoTemplate();
const backends = new Map<string, TestBackend>();
const host = Fastify();

function getBackend(id: string): TestBackend {
  const backend = backends.get(id);
  if (!backend) {
    throw new Error(`Backend ${id} is not running`);
  }
  return backend;
}

host.post('/backends', async (request) => {
  const backend = new TestBackend();
  await backend.start(template);
  backends.set(request.id, backend);
  return { id: request.id, url: backend.url };
});

host.post<{ Params: { id: string }; Body: string }>('/backends/:id/sql', async ({ params, body }) => {
  return (await sql.raw(body).execute(getBackend(params.id).database)).rows;
});

host.delete<{ Params: { id: string } }>('/backends/:id', async ({ params }) => {
  const backend = getBackend(params.id);
  backends.delete(params.id);
  await backend.stop();
  return {};
});

process.once('disconnect', async () => {
  await Promise.all([...backends.values()].map((backend) => backend.stop()));
  await deleteTemplate(template);
  process.exit(0);
});

process.send?.(await host.listen({ host: '127.0.0.1', port: 0 }));
