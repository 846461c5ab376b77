import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

// Below every system's ephemeral range, so neither `listen(0)` nor an outgoing connection takes these ports.
const FIRST_PORT = 20_000;
const LAST_PORT = 29_999;

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return address.port;
}

/** Returns null when `port` is in use. */
async function listenIfFree(port: number): Promise<Server | null> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
      return null;
    }
    throw error;
  }
}

/**
 * Returns an unused port that no other caller gets until this process exits, so a server can start on it
 * later and restart on it. A listener on `port + 1` is the lock between processes.
 */
export async function reservePort(): Promise<number> {
  for (let port = FIRST_PORT; port < LAST_PORT; port += 2) {
    const lock = await listenIfFree(port + 1);
    if (!lock) {
      continue;
    }
    lock.unref();
    const probe = await listenIfFree(port);
    if (probe) {
      await once(probe.close(), 'close');
      return port;
    }
  }
  throw new Error(`No port from ${FIRST_PORT} to ${LAST_PORT} is free`);
}
