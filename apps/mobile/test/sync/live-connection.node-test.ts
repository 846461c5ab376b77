import { HEARTBEAT_INTERVAL_MS } from '@realtor/domain/sync/live-messages';
import { createStaff } from '@realtor/server/test/factories/staff';
import { setUpTestApi } from '@realtor/server/test/test-api';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { addComment, readCommentTexts, readRequest, transferRequest } from './device-actions.ts';
import { createAgentWithRequest, createSyncedDevice } from './set-up-devices.ts';
import type { TestDevice } from './test-device.ts';

const MAX_RETRY_DELAY_MS = 30_000;
const backend = setUpTestApi();

/** Opens the socket and returns a listener that has been called once, for the connection. */
async function openLiveConnection(device: TestDevice, topic = 'news:1') {
  const listener = vi.fn();
  device.offline.live.subscribe(topic, listener);
  device.offline.resume();
  await expect.poll(() => listener).toHaveBeenCalledOnce();
  await device.sync();
  device.network.paths = [];
  return listener;
}

test('a comment reaches the other phone without a manifest download', async () => {
  const { agent, phone, requestId } = await createAgentWithRequest(backend);
  const otherPhone = await createSyncedDevice(backend, agent);
  await openLiveConnection(otherPhone);

  await addComment(phone, requestId, 'Live');

  await expect.poll(() => readCommentTexts(otherPhone, requestId)).toEqual(['Live']);
  expect(otherPhone.network.paths).toEqual(['/sync/client-requests/batch']);
});

test('a transferred request leaves the other phone', async () => {
  const { agent, phone, requestId } = await createAgentWithRequest(backend);
  const otherPhone = await createSyncedDevice(backend, agent);
  await openLiveConnection(otherPhone);

  await transferRequest(phone, requestId, (await createStaff(backend)).id);

  await expect.poll(() => readRequest(otherPhone, requestId)).toBeNull();
});

test('a topic listener hears its topic', async () => {
  const { phone } = await createAgentWithRequest(backend);
  const listener = await openLiveConnection(phone, 'news:7');

  await sql`SELECT pg_notify('topic_changes', 'news:7')`.execute(backend.database);

  await expect.poll(() => listener).toHaveBeenCalledTimes(2);
});

test('a silent socket is replaced', async () => {
  const { phone } = await createAgentWithRequest(backend);
  const listener = await openLiveConnection(phone);

  phone.clock.fireTimers(2 * HEARTBEAT_INTERVAL_MS);
  phone.clock.fireTimers(MAX_RETRY_DELAY_MS);

  await expect.poll(() => listener).toHaveBeenCalledTimes(2);
});

test('reconnecting pulls what was missed', async () => {
  const { agent, phone, requestId } = await createAgentWithRequest(backend);
  const otherPhone = await createSyncedDevice(backend, agent);
  await addComment(phone, requestId, 'Missed');
  await phone.sync();

  otherPhone.offline.live.open();

  await expect.poll(() => readCommentTexts(otherPhone, requestId)).toEqual(['Missed']);
});

test('a socket with an expired token connects after a refresh', async () => {
  const { phone } = await createAgentWithRequest(backend);
  const listener = vi.fn();
  phone.offline.live.subscribe('news:1', listener);
  backend.advanceClock(3_600_000);

  phone.offline.live.open();

  await vi.waitFor(() => {
    phone.clock.fireTimers(MAX_RETRY_DELAY_MS);
    expect(listener).toHaveBeenCalled();
  });
});

test('a connected phone learns of a deactivation at once', async () => {
  const { agent, phone } = await createAgentWithRequest(backend);
  await openLiveConnection(phone);

  await backend.database.updateTable('staff').set({ isActive: false }).where('id', '=', agent.id).execute();

  await expect.poll(() => phone.sessionEndReason).toBe('deactivated');
});
