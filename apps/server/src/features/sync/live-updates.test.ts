import { signOutEndpoint } from '@realtor/domain/auth/endpoints';
import { CLOSE_CODES, REACHABILITY_PATH } from '@realtor/domain/sync/live-messages';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { openAuthenticatedSocket, openLiveSocket } from '../../../test/live-socket.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { startSession } from '../auth/sessions.ts';
import { LISTENER_APPLICATION_NAME } from './notification-listener.ts';

const api = setUpTestApi();

async function connectNewAgent() {
  const user = await createStaff(api);
  const session = await startSession(api.dependencies, user);
  return { ...session, ...(await openAuthenticatedSocket(api, session.accessToken)) };
}

function createRecordMessage(id: string) {
  return { type: 'record', collection: 'client-requests', id };
}

async function sendNotification(channel: string, payload: string) {
  await sql`SELECT pg_notify(${channel}, ${payload})`.execute(api.database);
}

test('announces a record to its owner and to nobody else', async () => {
  const [owner, colleague] = [await connectNewAgent(), await connectNewAgent()];

  const request = await createClientRequest(api, { ownerId: owner.user.id });
  const laterRequest = await createClientRequest(api, { ownerId: colleague.user.id });

  await expect.poll(() => owner.messages).toEqual([createRecordMessage(request.id)]);
  await expect.poll(() => colleague.messages).toEqual([createRecordMessage(laterRequest.id)]);
});

test('announces a change of owner to both owners', async () => {
  const [owner, colleague] = [await connectNewAgent(), await connectNewAgent()];
  const { id } = await createClientRequest(api, { ownerId: owner.user.id });

  await api.database
    .updateTable('clientRequests')
    .set({ ownerId: colleague.user.id })
    .where('id', '=', id)
    .execute();

  await expect.poll(() => owner.messages).toEqual([createRecordMessage(id), createRecordMessage(id)]);
  await expect.poll(() => colleague.messages).toEqual([createRecordMessage(id)]);
});

test('announces only the subscribed topics', async () => {
  const reader = await connectNewAgent();
  await reader.send({ type: 'subscribe', topics: ['news:2'] });

  await sendNotification('topic_changes', 'news:1');
  await sendNotification('topic_changes', 'news:2');

  await expect.poll(() => reader.messages).toEqual([{ type: 'topic', topic: 'news:2' }]);
});

test('keeps delivering after a malformed notification', async () => {
  const owner = await connectNewAgent();
  await sendNotification('record_changes', 'not JSON');

  const request = await createClientRequest(api, { ownerId: owner.user.id });

  await expect.poll(() => owner.messages).toEqual([createRecordMessage(request.id)]);
});

test('refuses an invalid token', async () => {
  const { send, closeCode } = await openLiveSocket(api);

  await send({ type: 'authenticate', accessToken: 'invalid' });

  expect(await closeCode).toBe(CLOSE_CODES.unauthenticated);
});

test('refuses a subscription before authentication', async () => {
  const { send, closeCode } = await openLiveSocket(api);

  await send({ type: 'subscribe', topics: ['news:1'] });

  expect(await closeCode).toBe(CLOSE_CODES.invalidMessage);
});

test.each(['{', 'null', '{"type":"unknown"}'])('closes the socket after the message %s', async (text) => {
  const { socket, closeCode } = await openLiveSocket(api);

  socket.send(text);

  expect(await closeCode).toBe(CLOSE_CODES.invalidMessage);
});

test('closes the socket on sign-out', async () => {
  const { refreshToken, closeCode } = await connectNewAgent();

  await api.callAs(null, signOutEndpoint, { refreshToken });

  expect(await closeCode).toBe(CLOSE_CODES.unauthenticated);
});

test('closes the socket on deactivation', async () => {
  const { user, closeCode } = await connectNewAgent();

  await api.database.updateTable('staff').set({ isActive: false }).where('id', '=', user.id).execute();

  expect(await closeCode).toBe(CLOSE_CODES.unauthenticated);
});

test('closes its sockets when LISTEN is lost, and then resumes', async () => {
  const { user, accessToken, closeCode } = await connectNewAgent();

  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${LISTENER_APPLICATION_NAME}
  `.execute(api.database);

  expect(await closeCode).toBe(CLOSE_CODES.unavailable);
  const { messages } = await vi.waitFor(
    async () => {
      const liveSocket = await openLiveSocket(api);
      await liveSocket.send({ type: 'authenticate', accessToken });
      expect(liveSocket.socket.readyState).toBe(WebSocket.OPEN);
      await liveSocket.waitUntilReady();
      return liveSocket;
    },
    { timeout: 20_000, interval: 200 },
  );
  const request = await createClientRequest(api, { ownerId: user.id });
  await expect.poll(() => messages).toEqual([createRecordMessage(request.id)]);
});

test('answers a reachability probe without authentication', async () => {
  const response = await fetch(new URL(REACHABILITY_PATH, api.url), { method: 'HEAD' });

  expect(response.status).toBe(204);
});
