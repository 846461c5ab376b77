import { CLOSE_CODES } from '@realtor/domain/sync/live-messages';
import { expect, test } from 'vitest';
import { POOL_SIZE } from '../../src/database/database.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpDeployment } from './deployment.ts';
import { lockTable, RECOVERY_TIMEOUT } from './paused-calls.ts';
import { connectSocket, expectFullService, prepareComment } from './service-checks.ts';

const deployment = setUpDeployment();
const { api, databaseProxy } = deployment;

test(
  'recovers when every connection hangs for good, each inside a write that holds locks',
  { timeout: 120_000 },
  async () => {
    const { closeCode } = await connectSocket(api, await createStaff(api));
    const comments = await Promise.all(Array.from({ length: POOL_SIZE }, () => prepareComment(api)));
    const lock = await lockTable(api, 'request_comments');
    const attempts = comments.map((comment) => comment.send());
    await lock.waitForBlockedQueries(POOL_SIZE);

    databaseProxy.hang();
    await lock.release();
    const statuses = (await Promise.all(attempts)).map(({ status }) => status);
    databaseProxy.resume();

    expect(new Set(statuses)).toEqual(new Set([503]));
    expect(await closeCode).toBe(CLOSE_CODES.unavailable);
    for (const comment of comments) {
      await expect.poll(comment.send, RECOVERY_TIMEOUT).toMatchObject({ status: 200 });
      expect(await comment.readStoredTexts()).toEqual(['Call after six']);
    }
    await expectFullService(api);
  },
);
