import { refreshSessionEndpoint } from '@realtor/domain/auth/endpoints';
import { getRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import { setUpTestApi } from '@realtor/server/test/test-api';
import { expect, test } from 'vitest';
import { addComment } from './device-actions.ts';
import { deliverRequest, interceptPath, loseResponse } from './faulty-network.ts';
import { createAgentWithRequest } from './set-up-devices.ts';

const HOUR_MS = 3_600_000;
const backend = setUpTestApi();

test('five reads with an expired access token share one refresh', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  backend.advanceClock(HOUR_MS);

  await Promise.all([1, 2, 3, 4, 5].map(() => phone.api.call(getRequestEndpoint, { id: requestId })));

  expect(phone.network.paths.filter((path) => path === refreshSessionEndpoint.path)).toHaveLength(1);
  expect(phone.sessionEndReason).toBeNull();
});

test('a lost refresh response neither ends the session nor fails a change', async () => {
  const { phone, requestId } = await createAgentWithRequest(backend);
  backend.advanceClock(HOUR_MS);
  phone.network.interceptor = interceptPath(refreshSessionEndpoint.path, loseResponse);
  await addComment(phone, requestId, 'Delivered later');
  await phone.sync();

  phone.network.interceptor = deliverRequest;
  await phone.sync();

  expect(phone.offline.queue.mutations).toEqual([]);
});

test('a change stays pending when the session has been revoked', async () => {
  const { agent, phone, requestId } = await createAgentWithRequest(backend);
  await backend.database
    .updateTable('sessions')
    .set({ isRevoked: true })
    .where('staffId', '=', agent.id)
    .execute();

  await addComment(phone, requestId, 'Kept for the next sign-in');
  await phone.sync();

  expect(phone.sessionEndReason).toBe('expired');
  expect(phone.offline.queue.mutations).toMatchObject([{ errorCode: null }]);
});
