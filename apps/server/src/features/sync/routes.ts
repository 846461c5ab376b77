import websocket from '@fastify/websocket';
import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  REACHABILITY_PATH,
} from '@realtor/domain/sync/live-messages';
import { type } from 'arktype';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { LiveClients } from './live-clients.ts';
import { NotificationListener } from './notification-listener.ts';
import { serveSocket } from './serve-socket.ts';

const MAX_MESSAGE_BYTES = 8 * 1024;
/** A phone without signal never answers a close frame, and must not delay a shutdown. */
const CLOSE_TIMEOUT_MS = 2_000;

/** The payload of the `notify_record_change` trigger. */
const recordChangeSchema = type('string.json.parse').to({
  collection: 'string',
  userId: 'string',
  id: 'string',
});

export async function registerSyncRoutes({ server }: Router, dependencies: Dependencies): Promise<void> {
  const clients = new LiveClients();
  const listener = new NotificationListener({
    databaseUrl: dependencies.configuration.databaseUrl,
    logger: dependencies.logger,
    handlers: {
      record_changes: (payload) => {
        const { collection, userId, id } = recordChangeSchema.assert(payload);
        clients.sendToUser(userId, { type: 'record', collection, id });
      },
      topic_changes: (topic) => clients.announceTopic(topic),
      ended_sessions: (sessionId) => clients.closeSession(sessionId),
    },
    // Each app pulls when it reconnects, which recovers what was missed.
    onLoss: () => clients.closeAll(),
  });

  let heartbeatTimer: NodeJS.Timeout | undefined;
  server.addHook('onReady', async () => {
    heartbeatTimer = setInterval(() => clients.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
    await listener.connect();
  });
  server.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.disconnect();
  });

  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await server.register(websocket, { options });
  server.get(LIVE_PATH, { websocket: true }, (socket) => {
    if (listener.isListening) {
      serveSocket(socket, clients, dependencies);
    } else {
      socket.close(CLOSE_CODES.unavailable, 'The database is unavailable');
    }
  });

  server.head(REACHABILITY_PATH, { logLevel: 'warn' }, (_request, reply) =>
    reply.status(204).header('cache-control', 'no-store').send(),
  );
}
