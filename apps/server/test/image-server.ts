import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import { getListeningPort } from './ports.ts';

/** Serves HTTP on loopback until the current test ends, and records the requested paths. */
export async function startImageServer(respond: RequestListener) {
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url ?? '');
    respond(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const port = getListeningPort(server);
  return { port, origin: `http://127.0.0.1:${port}`, requestedPaths };
}
