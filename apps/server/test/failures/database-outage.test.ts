import { getHealthEndpoint } from '@realtor/domain/health/endpoints';
import { CLOSE_CODES } from '@realtor/domain/sync/live-messages';
import { beforeEach, expect, test } from 'vitest';
import { createStaff } from '../factories/staff.ts';
import { setUpDeployment } from './deployment.ts';
import { COMMENT_STAGES, lockTable, RECOVERY_TIMEOUT } from './paused-calls.ts';
import { connectSocket, expectFullService, prepareComment } from './service-checks.ts';

const deployment = setUpDeployment();
const { api, databaseProxy } = deployment;

const getHealthStatus = async () => (await api.callAs(null, getHealthEndpoint, {})).status;

beforeEach(() => expect.poll(getHealthStatus, RECOVERY_TIMEOUT).toBe(200));

test('closes sockets when the database stops', async () => {
  const { closeCode } = await connectSocket(api, await createStaff(api));

  await deployment.stopDatabase();

  expect(await closeCode).toBe(CLOSE_CODES.unavailable);
});

test('reports itself unhealthy while the database is stopped', async () => {
  await deployment.stopDatabase();

  expect(await getHealthStatus()).toBe(503);
});

test.each(COMMENT_STAGES)(
  'a write that loses the database $stage gets a 503, and is applied once by its retry',
  async ({ table }) => {
    const comment = await prepareComment(api);
    const lock = await lockTable(api, table);
    const attempt = comment.send();
    await lock.waitForBlockedQueries(1);

    await deployment.stopDatabase();
    await lock.release();
    databaseProxy.resume();

    expect(await attempt).toMatchObject({ status: 503 });
    await expect.poll(comment.send, RECOVERY_TIMEOUT).toMatchObject({ status: 200 });
    expect(await comment.readStoredTexts()).toEqual(['Call after six']);
  },
);

test('resumes writes, live updates and jobs when the database returns', async () => {
  await deployment.stopDatabase();
  await deployment.server.waitForOutput('Job queue failed');
  await deployment.server.waitForOutput('LISTEN connection lost');

  databaseProxy.resume();

  await expectFullService(api);
});
