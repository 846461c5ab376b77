import { randomUUID } from 'node:crypto';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import { sendFeedbackEndpoint } from '@realtor/domain/feedback/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { expect, vi } from 'vitest';
import { createClientRequest } from '../factories/client-requests.ts';
import { createStaff } from '../factories/staff.ts';
import { type LiveSocket, openLiveSocket } from '../live-socket.ts';
import type { TestBackend } from '../test-backend.ts';
import { RECOVERY_TIMEOUT } from './paused-calls.ts';

/** Creates an agent with a request. Each call of `send` is an attempt to add the same comment. */
export async function prepareComment(api: TestBackend) {
  const agent = await createStaff(api);
  const { id: requestId } = await createClientRequest(api, { ownerId: agent.id });
  const input = { requestId, id: randomUUID(), text: 'Call after six', ageMs: 0 };
  return {
    agent,
    requestId,
    send: () => api.callAs(agent, addRequestCommentEndpoint, input, { 'idempotency-key': input.id }),
    readStoredTexts: async () => {
      const comments = api.database.selectFrom('requestComments').where('requestId', '=', requestId);
      return (await comments.select('text').execute()).map(({ text }) => text);
    },
  };
}

/** Queues an e-mail by sending feedback. */
export async function sendFeedback(api: TestBackend) {
  const text = randomUUID();
  const input = { category: 'idea' as const, text, appVersion: '1.0.0' };
  const { status } = await api.callAs(await createStaff(api), sendFeedbackEndpoint, input);
  expect(status).toBe(200);
  const feedback = api.database.selectFrom('feedback').select('mailedAt').where('text', '=', text);
  return {
    countMails: () => api.smtp.mails.filter(({ content }) => content.text?.includes(text)).length,
    waitUntilMailed: () =>
      expect.poll(() => feedback.executeTakeFirst(), RECOVERY_TIMEOUT).not.toEqual({ mailedAt: null }),
  };
}

/** Reconnects until the server accepts the socket, as the app does. */
export async function connectSocket(api: TestBackend, user: StaffMember): Promise<LiveSocket> {
  const accessToken = await api.getAccessToken(user);
  const liveSocket = await vi.waitFor(async () => {
    const candidate = await openLiveSocket(api);
    await candidate.send({ type: 'authenticate', accessToken });
    expect(candidate.socket.readyState).toBe(candidate.socket.OPEN);
    return candidate;
  }, RECOVERY_TIMEOUT);
  await liveSocket.waitUntilReady();
  return liveSocket;
}

/** Waits until a write succeeds, reaches a socket, and a job runs. */
export async function expectFullService(api: TestBackend): Promise<void> {
  const comment = await prepareComment(api);
  const { messages } = await connectSocket(api, comment.agent);
  await expect.poll(comment.send, RECOVERY_TIMEOUT).toMatchObject({ status: 200 });
  await expect
    .poll(() => messages, RECOVERY_TIMEOUT)
    .toContainEqual({ type: 'record', collection: 'client-requests', id: comment.requestId });
  await (await sendFeedback(api)).waitUntilMailed();
}
