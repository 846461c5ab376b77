import { randomUUID } from 'node:crypto';
import { ApiError } from '@realtor/domain/api/api-error';
import { MAX_UPLOAD_BYTES } from '@realtor/domain/uploads/upload';
import { when } from 'mobx';
import { createFakeMediaAdapters } from '../../test/fakes/media.ts';
import { createNodeSqlite } from '../../test/fakes/node-sqlite.ts';
import { createTestDevice, launchSession } from '../../test/test-device.ts';
import { ConnectionError } from '../api/failures.ts';
import { openUserDatabase } from '../offline/local-database.ts';
import { UploadQueue } from './upload-queue.ts';
import { restoreUploadQueues, savePickDestination } from './upload-queues.ts';

const targetId = randomUUID();

let dependencies;
let attachFile;
let uploadFile;
let queue;

beforeEach(async () => {
  const { api } = (await launchSession(await createTestDevice('agent'))).scope;
  const database = await openUserDatabase(createNodeSqlite(), 'user');
  dependencies = { ...createFakeMediaAdapters(), api, database, createId: randomUUID };
  attachFile = jest.fn(async () => {});
  uploadFile = jest.spyOn(dependencies.mediaStore, 'uploadFile');
  queue = createQueue();
});

function createQueue() {
  return new UploadQueue(dependencies, { storageKey: 'uploads', target: 'internal_request', attachFile });
}

function pickPdf(name = 'Contract.pdf', text = '%PDF-1.4\n') {
  return { ...dependencies.mediaStore.addFile(name, 'application/pdf', Buffer.from(text)), source: 'files' };
}

/** Resolves with the uploads that are left, which have all failed. */
async function waitUntilIdle() {
  await when(() => queue.getUploads(targetId).every(({ status }) => status === 'failed'));
  return queue.getUploads(targetId);
}

async function uploadFiles(...files) {
  await queue.addFiles(targetId, files);
  return waitUntilIdle();
}

function listAttachedNames() {
  return attachFile.mock.calls.map(([, { name }]) => name);
}

/** Makes the next upload wait for the returned `finish`. */
function holdUpload() {
  const started = Promise.withResolvers();
  const reply = Promise.withResolvers();
  uploadFile.mockImplementationOnce(() => {
    started.resolve();
    return reply.promise;
  });
  return { started: started.promise, finish: () => reply.resolve({ status: 204, body: '' }) };
}

test('attaches files in the order in which they were added', async () => {
  await uploadFiles(pickPdf('1.pdf'), pickPdf('2.pdf'), pickPdf('3.pdf'));

  expect(listAttachedNames()).toEqual(['1.pdf', '2.pdf', '3.pdf']);
});

test('continues with the next file after a failure', async () => {
  uploadFile.mockRejectedValueOnce(new Error('Connection reset'));

  const failedUploads = await uploadFiles(pickPdf('1.pdf'), pickPdf('2.pdf'));

  expect(failedUploads).toMatchObject([{ file: { name: '1.pdf' }, errorCode: 'no_connection' }]);
  expect(listAttachedNames()).toEqual(['2.pdf']);
});

test('signs a fresh URL after a 403', async () => {
  uploadFile.mockResolvedValueOnce({ status: 403, body: '' });

  expect(await uploadFiles(pickPdf())).toEqual([]);
  expect(new Set(uploadFile.mock.calls.map(([{ url }]) => url)).size).toBe(2);
});

test("reports the server's reason for refusing the content", async () => {
  const failedUploads = await uploadFiles(pickPdf('Contract.pdf', 'Plain text'));

  expect(failedUploads).toMatchObject([{ errorCode: 'unsupported_file_type' }]);
});

test.each([
  ['unsupported_file_type', { name: 'Contract.docx', contentType: 'application/msword' }],
  ['file_too_large', { size: MAX_UPLOAD_BYTES + 1 }],
  ['empty_file', { size: 0 }],
])('reports %s without uploading', async (errorCode, overrides) => {
  expect(await uploadFiles({ ...pickPdf(), ...overrides })).toMatchObject([{ errorCode }]);
  expect(uploadFile).not.toHaveBeenCalled();
});

test('takes the type from the name when the system reports none', async () => {
  expect(await uploadFiles({ ...pickPdf('Scan.PDF'), contentType: '' })).toEqual([]);
});

test('repeats only the attaching when its reply was lost', async () => {
  attachFile.mockRejectedValueOnce(new ConnectionError('No response'));

  await queue.startUploads(await uploadFiles(pickPdf()));
  await waitUntilIdle();

  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(attachFile.mock.calls[1]).toEqual(attachFile.mock.calls[0]);
});

test('uploads again when the server has removed the unattached file', async () => {
  attachFile.mockRejectedValueOnce(new ApiError(422, 'upload_not_found', 'Expired'));

  await queue.startUploads(await uploadFiles(pickPdf()));
  await waitUntilIdle();

  expect(uploadFile).toHaveBeenCalledTimes(2);
});

test('does not attach a file that was removed during its upload', async () => {
  const upload = holdUpload();
  await queue.addFiles(targetId, [pickPdf('1.pdf'), pickPdf('2.pdf')]);
  await upload.started;

  await queue.removeUploads(queue.getUploads(targetId).slice(0, 1));
  upload.finish();
  await waitUntilIdle();

  expect(listAttachedNames()).toEqual(['2.pdf']);
});

test('shows an upload that a restart cut short as failed', async () => {
  const upload = holdUpload();
  await queue.addFiles(targetId, [pickPdf()]);
  await upload.started;
  queue.close();
  upload.finish();

  const nextQueue = createQueue();
  await nextQueue.load();

  expect(nextQueue.getUploads(targetId)).toMatchObject([
    { status: 'failed', errorCode: 'upload_interrupted' },
  ]);
});

test.each([
  { destination: { queueName: 'photo', targetId, status: 'held' }, expectedCount: 1 },
  { destination: null, expectedCount: 0 },
])(
  'recovers $expectedCount images for the destination $destination',
  async ({ destination, expectedCount }) => {
    const { database, filePicker, mediaStore } = dependencies;
    await savePickDestination(database, destination);
    filePicker.recoverImages.mockResolvedValue([
      mediaStore.addFile('1.jpg', 'image/jpeg', Buffer.from('image')),
    ]);

    await restoreUploadQueues({ photo: queue }, database, filePicker);

    expect(queue.getUploads(targetId)).toHaveLength(expectedCount);
  },
);
