import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { CLOSE_CODES, type ServerMessage } from '@realtor/domain/sync/live-messages';
import type { WebSocket } from 'ws';

const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface LiveClient {
  socket: WebSocket;
  sessionId: string | null;
  /** Null until the client has authenticated. */
  user: StaffMember | null;
  topics: string[];
  hasAnsweredPing: boolean;
}

export function sendMessage({ socket }: LiveClient, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(message));
  }
}

/** The WebSocket clients of this process. */
export class LiveClients {
  readonly #clients = new Set<LiveClient>();
  readonly #clientsByUserId = new Map<string, Set<LiveClient>>();

  add(socket: WebSocket): LiveClient {
    const client: LiveClient = { socket, sessionId: null, user: null, topics: [], hasAnsweredPing: true };
    this.#clients.add(client);
    socket.on('pong', () => {
      client.hasAnsweredPing = true;
    });
    socket.on('close', () => this.#remove(client));
    return client;
  }

  assignUser(client: LiveClient, user: StaffMember): void {
    if (this.#clients.has(client)) {
      client.user = user;
      this.#clientsByUserId.set(user.id, (this.#clientsByUserId.get(user.id) ?? new Set()).add(client));
    }
  }

  sendToUser(userId: string, message: ServerMessage): void {
    this.#clientsByUserId.get(userId)?.forEach((client) => sendMessage(client, message));
  }

  announceTopic(topic: string): void {
    for (const client of this.#clients) {
      if (client.topics.includes(topic)) {
        sendMessage(client, { type: 'topic', topic });
      }
    }
  }

  closeSession(sessionId: string): void {
    for (const client of this.#clients) {
      if (client.sessionId === sessionId) {
        client.socket.close(CLOSE_CODES.unauthenticated, 'The session has ended');
      }
    }
  }

  closeAll(): void {
    this.#clients.forEach(({ socket }) => socket.close(CLOSE_CODES.unavailable, 'Updates were interrupted'));
  }

  /** Drops the clients that ignored the previous ping. Apps cannot observe pings, so they also get a message. */
  sendHeartbeats(): void {
    for (const client of this.#clients) {
      if (client.hasAnsweredPing) {
        client.hasAnsweredPing = false;
        client.socket.ping();
        sendMessage(client, { type: 'heartbeat' });
      } else {
        client.socket.terminate();
      }
    }
  }

  #remove(client: LiveClient): void {
    this.#clients.delete(client);
    if (client.user !== null) {
      const userClients = this.#clientsByUserId.get(client.user.id);
      userClients?.delete(client);
      if (userClients?.size === 0) {
        this.#clientsByUserId.delete(client.user.id);
      }
    }
  }
}
