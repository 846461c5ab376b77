import { setUpTestApi } from '@realtor/server/test/test-api';
import { expect, test } from 'vitest';
import { editRequest, readRequest } from './device-actions.ts';
import { deliverRequest, dropRequest, interceptPath, loseResponse } from './faulty-network.ts';
import { createAgentWithRequest, createSyncedDevice } from './set-up-devices.ts';
import type { TestDevice } from './test-device.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const backend = setUpTestApi();

async function createOnlineAndOfflinePhones(offlineClockOffsetMs = 0) {
  const { agent, phone, requestId } = await createAgentWithRequest(backend);
  const offlinePhone = await createSyncedDevice(backend, agent, offlineClockOffsetMs);
  offlinePhone.network.interceptor = dropRequest;

  async function editAndAdvanceClock(device: TestDevice, fields: Parameters<typeof editRequest>[2]) {
    await editRequest(device, requestId, fields);
    await device.sync();
    backend.advanceClock(MINUTE_MS);
  }
  async function reconnect() {
    offlinePhone.network.interceptor = deliverRequest;
    await offlinePhone.sync();
    return readRequest(offlinePhone, requestId);
  }
  return { phone, offlinePhone, editAndAdvanceClock, reconnect };
}

test('the later edit wins although its phone is an hour slow', async () => {
  const { phone, offlinePhone, editAndAdvanceClock, reconnect } =
    await createOnlineAndOfflinePhones(-HOUR_MS);
  await editAndAdvanceClock(phone, { notes: 'Earlier' });
  await editAndAdvanceClock(offlinePhone, { notes: 'Later' });

  expect((await reconnect())?.notes).toBe('Later');
});

test('the earlier edit loses although it arrives last from a phone that is an hour fast', async () => {
  const { phone, offlinePhone, editAndAdvanceClock, reconnect } = await createOnlineAndOfflinePhones(HOUR_MS);
  await editAndAdvanceClock(offlinePhone, { notes: 'Earlier' });
  await editAndAdvanceClock(phone, { notes: 'Later' });

  expect((await reconnect())?.notes).toBe('Later');
});

test('edits to different fields both apply, without a conflict', async () => {
  const { phone, offlinePhone, editAndAdvanceClock, reconnect } = await createOnlineAndOfflinePhones();
  await editAndAdvanceClock(offlinePhone, { notes: 'Balcony' });
  await editAndAdvanceClock(phone, { budget: 9_000_000 });

  expect(await reconnect()).toMatchObject({ notes: 'Balcony', budget: 9_000_000 });
  expect(offlinePhone.announcedConflicts).toEqual([]);
});

test('the losing value survives a lost response and a restart', async () => {
  const { phone, offlinePhone, editAndAdvanceClock, reconnect } = await createOnlineAndOfflinePhones();
  await editAndAdvanceClock(offlinePhone, { notes: 'Earlier' });
  await editAndAdvanceClock(phone, { notes: 'Later' });
  offlinePhone.network.interceptor = interceptPath('/requests/', loseResponse);
  await offlinePhone.sync();

  await reconnect();
  await offlinePhone.restart();

  expect(offlinePhone.announcedConflicts).toHaveLength(1);
  expect(offlinePhone.offline.conflictLog.reports).toMatchObject([
    { conflicts: [{ field: 'notes', winner: 'stored', losingValue: 'Earlier' }] },
  ]);
});
