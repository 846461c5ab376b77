import { existsSync } from 'node:fs';
import { mkdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { getUncheckedKey } from '../../src/features/uploads/object-keys.ts';
import { createPdf, putFile } from '../factories/uploads.ts';
import { setUpDeployment } from './deployment.ts';
import { prepareDocument } from './documents.ts';
import { prepareComment } from './service-checks.ts';

const deployment = setUpDeployment();
const content = createPdf(2_000_000);

/** Returns the function that mounts it again, which hides whatever is at its path. */
async function unmountVolume() {
  const { mediaDirectory } = deployment;
  const detachedPath = `${mediaDirectory}.detached`;
  await rename(mediaDirectory, detachedPath);
  const mountVolume = async () => {
    if (existsSync(detachedPath)) {
      await rm(mediaDirectory, { recursive: true, force: true });
      await rename(detachedPath, mediaDirectory);
    }
  };
  onTestFinished(mountVolume);
  return mountVolume;
}

test('refuses an upload while the media directory is missing', async () => {
  const document = await prepareDocument(deployment);
  await unmountVolume();

  expect((await putFile(document.uploadUrl, content)).status).toBe(503);
  expect((await document.attach()).error?.code).toBe('upload_not_found');
});

test('refuses an upload while the media directory is unusable', async () => {
  const document = await prepareDocument(deployment);
  await unmountVolume();
  await writeFile(deployment.mediaDirectory, 'not a directory');

  expect((await putFile(document.uploadUrl, content)).status).toBe(503);
});

// Every write to Linux's /dev/full fails with ENOSPC.
test.runIf(existsSync('/dev/full'))('refuses an upload to a full disk, and leaves no file', async () => {
  const document = await prepareDocument(deployment);
  await mkdir(dirname(document.path), { recursive: true });
  await symlink('/dev/full', getUncheckedKey(document.path));

  expect((await putFile(document.uploadUrl, content)).status).toBe(503);
  expect(await document.listFiles()).toEqual([]);
});

test('reports a stored file as unavailable, not as deleted, while the media directory is missing', async () => {
  const document = await prepareDocument(deployment);
  await putFile(document.uploadUrl, content);
  await unmountVolume();

  expect((await fetch(document.downloadUrl)).status).toBe(503);
});

test('serves other writes while the media directory is missing', async () => {
  const comment = await prepareComment(deployment.api);
  await unmountVolume();

  expect(await comment.send()).toMatchObject({ status: 200 });
});

test('stores files again when the media directory returns', async () => {
  const mountVolume = await unmountVolume();
  await putFile((await prepareDocument(deployment)).uploadUrl, content);
  await mountVolume();

  const document = await prepareDocument(deployment);
  await putFile(document.uploadUrl, content);

  expect((await document.download()).equals(content)).toBe(true);
});
