import { createStaff } from '@realtor/server/test/factories/staff';
import { setUpTestApi } from '@realtor/server/test/test-api';
import { expect, test, vi } from 'vitest';
import { ConnectionError, SessionEndedError } from '../../src/api/failures.ts';
import { requestsCollection } from '../../src/features/client-requests/requests-collection.ts';
import { MAX_SERVER_ERROR_COUNT } from '../../src/offline/mutation-sender.ts';
import {
  addComment,
  bookShowing,
  createRequest,
  editRequest,
  listIds,
  readCommentTexts,
  readRequest,
  transferRequest,
} from './device-actions.ts';
import {
  deliverRequest,
  dropRequest,
  interceptPath,
  loseResponse,
  replyWithError,
} from './faulty-network.ts';
import { createAgentWithRequest, createSyncedDevice } from './set-up-devices.ts';
import type { TestDevice } from './test-device.ts';

const backend = setUpTestApi();

async function readServerComments(requestId: string) {
  const query = backend.database.selectFrom('requestComments').where('requestId', '=', requestId);
  return (await query.select('text').execute()).map((comment) => comment.text).sort();
}

function getErrorCodes(device: TestDevice) {
  return device.offline.queue.mutations.map((mutation) => mutation.errorCode);
}

test('a request created offline is listed after a restart', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = dropRequest;
  backend.advanceClock(1_000);
  const newId = await createRequest(phone);

  await phone.restart();

  expect(await listIds(phone, requestsCollection)).toEqual([newId, requestId]);
});

test('the retry timer delivers a change once the network is back', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = dropRequest;
  await addComment(phone, requestId, 'From the basement');
  await phone.offline.loop.push();

  phone.network.interceptor = deliverRequest;
  phone.clock.fireTimers();

  await expect.poll(() => readServerComments(requestId)).toEqual(['From the basement']);
});

test('a lost response gives one comment, and the rest of the queue is delivered', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = loseResponse;
  await addComment(phone, requestId, 'First');
  await addComment(phone, requestId, 'Second');
  await phone.sync();

  phone.network.interceptor = deliverRequest;
  await phone.sync();

  expect(await readServerComments(requestId)).toEqual(['First', 'Second']);
  expect(phone.offline.queue.mutations).toEqual([]);
});

test('a pending comment shows once when a pull already contains it', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = interceptPath('/comments', loseResponse);
  await addComment(phone, requestId, 'Only once');

  await phone.sync();

  expect(getErrorCodes(phone)).toEqual([null]);
  expect(await readCommentTexts(phone, requestId)).toEqual(['Only once']);
});

test.each([
  ['408', replyWithError(408, 'timeout')],
  ['429', replyWithError(429, 'rate_limited')],
  ['503', replyWithError(503, 'service_unavailable')],
  ['403 from a captive portal', async () => new Response('<html>Sign in to Wi-Fi</html>', { status: 403 })],
  ['200 from a captive portal', async () => Response.json({ isLoginRequired: true })],
])('a change stays pending after repeated replies with status %s', async (_name, interceptor) => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = interceptPath('/comments', interceptor);
  await addComment(phone, requestId, 'Kept');

  for (let attemptCount = 0; attemptCount < 2 * MAX_SERVER_ERROR_COUNT; attemptCount += 1) {
    await phone.offline.loop.push();
  }

  expect(getErrorCodes(phone)).toEqual([null]);
});

test('the fifth 500 in a row fails a change and lets the next one through', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = interceptPath('/comments', replyWithError(500, 'internal_error'));
  await addComment(phone, requestId, 'Refused');
  await editRequest(phone, requestId, { notes: 'Delivered' });

  await vi.waitFor(async () => {
    await phone.offline.loop.push();
    expect(getErrorCodes(phone)).toEqual(['internal_error']);
  });

  expect(phone.network.paths.filter((path) => path.endsWith('/comments'))).toHaveLength(5);
  expect(await readRequest(phone, requestId)).toMatchObject({ notes: 'Delivered', comments: [] });
});

async function createRefusedRequestWithDependants() {
  const { phone } = await createAgentWithRequest(backend);
  phone.network.interceptor = replyWithError(400, 'invalid_input');
  const requestId = await createRequest(phone);
  await phone.offline.loop.push();
  phone.network.interceptor = deliverRequest;
  await addComment(phone, requestId, 'Waits');
  await bookShowing(phone, requestId);
  await phone.sync();
  return { phone, requestId, createMutationId: phone.offline.queue.mutations[0].id };
}

test('changes that depend on a failed create wait with it', async () => {
  const { phone } = await createRefusedRequestWithDependants();

  expect(getErrorCodes(phone)).toEqual(['invalid_input', null, null]);
});

test('retrying a failed create delivers its dependants', async () => {
  const { phone, requestId, createMutationId } = await createRefusedRequestWithDependants();

  await phone.offline.retry(createMutationId);

  expect(getErrorCodes(phone)).toEqual([]);
  expect(await readServerComments(requestId)).toEqual(['Waits']);
});

test('discarding a failed create leaves its dependants listed as failed', async () => {
  const { phone, createMutationId } = await createRefusedRequestWithDependants();

  await phone.offline.discard(createMutationId);

  expect(getErrorCodes(phone)).toEqual([expect.any(String), expect.any(String)]);
});

test('a transfer sends the pending changes of its request first', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = dropRequest;
  await addComment(phone, requestId, 'Handover note');
  await phone.offline.loop.push();
  phone.network.interceptor = deliverRequest;

  await transferRequest(phone, requestId, (await createStaff(backend)).id);

  expect(await readServerComments(requestId)).toEqual(['Handover note']);
  expect(await readRequest(phone, requestId)).toBeNull();
});

test('a transfer is refused while a change to its request cannot be sent', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  phone.network.interceptor = interceptPath('/comments', dropRequest);
  await addComment(phone, requestId, 'Handover note');

  const transfer = transferRequest(phone, requestId, (await createStaff(backend)).id);

  await expect(transfer).rejects.toThrow(ConnectionError);
});

test("after a transfer the recipient edits at once, and the sender's other phone keeps its edit as failed", async () => {
  const { agent, phone, requestId } = await createAgentWithRequest(backend);
  const otherPhone = await createSyncedDevice(backend, agent);
  const recipientPhone = await createSyncedDevice(backend, await createStaff(backend));
  otherPhone.network.interceptor = dropRequest;
  await editRequest(otherPhone, requestId, { notes: 'Wants a balcony' });

  await transferRequest(phone, requestId, recipientPhone.user.id);
  await recipientPhone.sync();
  await editRequest(recipientPhone, requestId, { notes: 'Mine now' });
  await recipientPhone.sync();
  otherPhone.network.interceptor = deliverRequest;
  await otherPhone.sync();

  expect(recipientPhone.offline.queue.mutations).toEqual([]);
  expect(otherPhone.offline.queue.mutations).toMatchObject([
    {
      errorCode: 'not_found',
      title: 'Maria Kuznetsova',
      change: { input: { changes: { notes: 'Wants a balcony' } } },
    },
  ]);
});

test('read-only mode refuses a change', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  await phone.restart({ isReadOnly: true });

  await expect(addComment(phone, requestId, 'Refused')).rejects.toThrow(SessionEndedError);
});

test('a change that SQLite cannot store is refused and not shown', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  await phone.database.query('PRAGMA query_only = ON');

  await expect(addComment(phone, requestId, 'Not stored')).rejects.toThrow('readonly');

  expect(await readCommentTexts(phone, requestId)).toEqual([]);
});
