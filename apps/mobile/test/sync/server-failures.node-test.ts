import { createStaff } from '@realtor/server/test/factories/staff';
import { setUpDeployment } from '@realtor/server/test/failures/deployment';
import { lockTable, RECOVERY_TIMEOUT } from '@realtor/server/test/failures/paused-calls';
import { createClientRequest } from '@realtor/server/test/factories/client-requests';
import { expect, test, vi } from 'vitest';
import { addComment, readCommentTexts } from './device-actions.ts';
import { createSyncedDevice } from './set-up-devices.ts';

const MAX_RETRY_DELAY_MS = 30_000;
const deployment = setUpDeployment();
const { api, server, databaseProxy } = deployment;

test.each([
  { failure: 'a killed server', fail: () => server.stop('SIGKILL'), recover: () => server.start() },
  {
    failure: 'a stopped database',
    fail: () => deployment.stopDatabase(),
    recover: () => databaseProxy.resume(),
  },
])('two phones converge without user action after $failure', async ({ fail, recover }) => {
  const agent = await createStaff(api);
  const { id: requestId } = await createClientRequest(api, { ownerId: agent.id });
  const phone = await createSyncedDevice(api, agent);
  const otherPhone = await createSyncedDevice(api, agent);
  otherPhone.offline.live.open();
  await addComment(phone, requestId, 'Acknowledged');
  await phone.sync();
  await expect.poll(() => readCommentTexts(otherPhone, requestId)).toEqual(['Acknowledged']);
  const lock = await lockTable(api, 'request_comments');
  await addComment(phone, requestId, 'In flight');
  await lock.waitForBlockedQueries(1);

  await fail();
  await lock.release();
  await addComment(phone, requestId, 'During the outage');
  await recover();

  await vi.waitFor(async () => {
    [phone, otherPhone].forEach(({ clock }) => clock.fireTimers(MAX_RETRY_DELAY_MS));
    const texts = await readCommentTexts(otherPhone, requestId);
    expect(texts?.toSorted()).toEqual(['Acknowledged', 'During the outage', 'In flight']);
    expect(phone.offline.queue.mutations).toEqual([]);
  }, RECOVERY_TIMEOUT);
});
