import { once } from 'node:events';
import type { ClientMessage, ServerMessage } from '@realtor/domain/sync/live-messages';
import { LIVE_PATH } from '@realtor/domain/sync/live-messages';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { TestBackend } from './test-backend.ts';

export interface LiveSocket {
  socket: WebSocket;
  /** Every message received, except `ready` and heartbeats. */
  messages: ServerMessage[];
  closeCode: Promise<number>;
  /** Resolves when the server has handled `message`. */
  send: (message: ClientMessage) => Promise<void>;
  waitUntilReady: () => Promise<void>;
}

/** Opens an unauthenticated WebSocket that closes when the test ends. */
export async function openLiveSocket(api: TestBackend): Promise<LiveSocket> {
  const socket = new WebSocket(new URL(LIVE_PATH, api.url));
  const messages: ServerMessage[] = [];
  let isReady = false;
  socket.on('message', (data: Buffer) => {
    const message: ServerMessage = JSON.parse(data.toString());
    isReady ||= message.type === 'ready';
    if (message.type === 'record' || message.type === 'topic') {
      messages.push(message);
    }
  });
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return {
    socket,
    messages,
    closeCode,
    send: async (message) => {
      socket.send(JSON.stringify(message));
      socket.ping();
      await Promise.race([once(socket, 'pong'), closeCode]);
    },
    waitUntilReady: () => expect.poll(() => isReady, { timeout: 10_000 }).toBe(true),
  };
}

export async function openAuthenticatedSocket(api: TestBackend, accessToken: string): Promise<LiveSocket> {
  const liveSocket = await openLiveSocket(api);
  await liveSocket.send({ type: 'authenticate', accessToken });
  await liveSocket.waitUntilReady();
  return liveSocket;
}
