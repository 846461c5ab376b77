import { expect, test } from 'vitest';
import { createStaff } from '../factories/staff.ts';
import { setUpDeployment } from './deployment.ts';
import { lockTable } from './paused-calls.ts';
import { connectSocket, prepareComment } from './service-checks.ts';

const { api, server } = setUpDeployment();

test('on SIGTERM, closes sockets, answers the open request and exits with 0', async () => {
  const comment = await prepareComment(api);
  const { closeCode } = await connectSocket(api, comment.agent);
  const lock = await lockTable(api, 'request_comments');
  const response = comment.send();
  await lock.waitForBlockedQueries(1);

  const exitCode = server.stop('SIGTERM');
  await closeCode;
  await lock.release();

  expect(await response).toMatchObject({ status: 200 });
  expect(await exitCode).toBe(0);
});

test('on SIGTERM, exits with 0 although a phone has lost its signal', async () => {
  const { socket } = await connectSocket(api, await createStaff(api));
  socket.pause();

  expect(await server.stop('SIGTERM')).toBe(0);
});
