import { ApiError } from '@realtor/domain/api/api-error';
import { CLOSE_CODES, clientMessageSchema } from '@realtor/domain/sync/live-messages';
import { type } from 'arktype';
import type { WebSocket } from 'ws';
import type { Dependencies } from '../../dependencies.ts';
import { verifyAccessToken } from '../auth/access-tokens.ts';
import { authenticateToken } from '../auth/authenticate.ts';
import { type LiveClient, type LiveClients, sendMessage } from './live-clients.ts';
import { canSubscribe } from './topic-access.ts';

const AUTHENTICATION_TIMEOUT_MS = 15_000;

const parseClientMessage = type('string.json.parse').to(clientMessageSchema);

/** Runs the protocol for one socket. The token arrives as a message, because URLs end up in logs. */
export function serveSocket(socket: WebSocket, clients: LiveClients, dependencies: Dependencies): void {
  const client = clients.add(socket);
  let hasSentToken = false;

  const authenticationTimer = setTimeout(() => {
    if (client.user === null) {
      socket.close(CLOSE_CODES.unauthenticated, 'No authenticate message arrived');
    }
  }, AUTHENTICATION_TIMEOUT_MS);
  socket.on('close', () => clearTimeout(authenticationTimer));

  socket.on('message', (data: Buffer) => {
    const { user } = client;
    const message = parseClientMessage(data.toString());
    if (message instanceof type.errors) {
      socket.close(CLOSE_CODES.invalidMessage, 'The message is not valid');
    } else if (message.type === 'authenticate' && !hasSentToken) {
      hasSentToken = true;
      void authenticateClient(client, message.accessToken, clients, dependencies);
    } else if (message.type === 'subscribe' && user !== null) {
      client.topics = message.topics.filter((topic) => canSubscribe(user, topic));
    } else {
      socket.close(CLOSE_CODES.invalidMessage, 'Send authenticate once, and wait for ready');
    }
  });
}

async function authenticateClient(
  client: LiveClient,
  accessToken: string,
  clients: LiveClients,
  dependencies: Dependencies,
): Promise<void> {
  try {
    // Set before the session is read, so that a revocation during the read closes the socket.
    client.sessionId = await verifyAccessToken(dependencies, accessToken);
    const user = await authenticateToken(dependencies, accessToken);
    clients.assignUser(client, user);
    sendMessage(client, { type: 'ready' });
  } catch (error) {
    if (error instanceof ApiError) {
      client.socket.close(CLOSE_CODES.unauthenticated, error.message);
    } else {
      dependencies.logger.error({ err: error }, 'WebSocket authentication failed');
      client.socket.close(CLOSE_CODES.unavailable, 'The session could not be read');
    }
  }
}
