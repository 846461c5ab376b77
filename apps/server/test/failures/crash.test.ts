import { writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { deleteUnusedFilesJob } from '../../src/features/uploads/jobs.ts';
import { createPdf, putFile } from '../factories/uploads.ts';
import { setUpDeployment } from './deployment.ts';
import { prepareDocument } from './documents.ts';
import { COMMENT_STAGES, lockTable, RECOVERY_TIMEOUT, startIncompleteUpload } from './paused-calls.ts';
import { prepareComment } from './service-checks.ts';

const TWO_DAYS_MS = 48 * 3_600_000;
const deployment = setUpDeployment();
const { api, server } = deployment;

test.each(COMMENT_STAGES)('a write that is killed $stage is applied once by its retry', async ({ table }) => {
  const comment = await prepareComment(api);
  const lock = await lockTable(api, table);
  const attempt = Promise.allSettled([comment.send()]);
  await lock.waitForBlockedQueries(1);

  await server.stop('SIGKILL');
  await lock.release();
  await server.start();

  expect(await attempt).toMatchObject([{ status: 'rejected' }]);
  expect(await comment.send()).toMatchObject({ status: 200 });
  expect(await comment.readStoredTexts()).toEqual(['Call after six']);
});

test('a kill keeps an acknowledged upload, and leaves an incomplete one unattachable', async () => {
  const content = createPdf(200_000);
  const [acknowledged, incomplete] = [await prepareDocument(deployment), await prepareDocument(deployment)];
  const connectionError = startIncompleteUpload(incomplete.uploadUrl, content);
  await expect.poll(incomplete.listFiles, RECOVERY_TIMEOUT).toHaveLength(1);
  await putFile(acknowledged.uploadUrl, content);

  await server.stop('SIGKILL');
  await connectionError;
  await server.start();

  expect(await acknowledged.attach()).toMatchObject({ status: 200 });
  expect((await acknowledged.download()).equals(content)).toBe(true);
  expect((await incomplete.attach()).error?.code).toBe('upload_not_found');
  expect((await fetch(incomplete.downloadUrl)).status).toBe(404);
});

test('the cleanup job deletes the temporary files of a killed upload', async () => {
  const document = await prepareDocument(deployment);
  const connectionError = startIncompleteUpload(document.uploadUrl, createPdf());
  await expect.poll(document.listFiles, RECOVERY_TIMEOUT).toHaveLength(1);
  await server.stop('SIGKILL');
  await connectionError;
  // What a kill leaves at a later stage, between writing the checked file and renaming it.
  await writeFile(`${document.path}.3f2a.partial`, createPdf());

  api.advanceClock(TWO_DAYS_MS);
  await deleteUnusedFilesJob.run(api.dependencies, null);

  expect(await document.listFiles()).toEqual([]);
});
