import { MAX_DOCUMENT_COUNT } from '@realtor/domain/documents/document';
import {
  attachDocumentEndpoint,
  deleteDocumentEndpoint,
  getDocumentUrlEndpoint,
} from '@realtor/domain/documents/endpoints';
import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { createPdf, createUpload } from '../../../test/factories/uploads.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { deleteUnusedFilesJob } from '../uploads/jobs.ts';
import { selectDocuments } from './select-documents.ts';

const api = setUpTestApi();
let owner;
let requestId;
let signInput;

beforeEach(async () => {
  owner = await createStaff(api);
  requestId = (await createClientRequest(api, { ownerId: owner.id })).id;
  signInput = { target: 'client_request', targetId: requestId, contentType: 'application/pdf' };
});

function uploadPdf() {
  return createUpload(api, owner, { ...signInput, content: createPdf(100) });
}

async function attachPdf(name = 'Contract.pdf') {
  const { uploadId } = await uploadPdf();
  const { error } = await api.callAs(owner, attachDocumentEndpoint, { requestId, uploadId, name });
  return { documentId: uploadId, error };
}

async function readDownloadUrl(documentId) {
  return (await api.callAs(owner, getDocumentUrlEndpoint, { requestId, documentId })).body?.downloadUrl ?? '';
}

function readRequest() {
  return api.database
    .selectFrom('clientRequests')
    .select(['revision', selectDocuments(sql.val(requestId)).as('documents')])
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
}

test("keys a document under its request's id", async () => {
  const { objectKey, uploadId } = await uploadPdf();

  expect(objectKey).toBe(`requests/${requestId}/docs/${uploadId}.pdf`);
});

test('lists an attached document with its size and uploader', async () => {
  await attachPdf('Contract.pdf');

  expect((await readRequest()).documents).toMatchObject([
    { name: 'Contract.pdf', mime: 'application/pdf', size: 100, uploader: { id: owner.id } },
  ]);
});

test("renews the request's revision", async () => {
  const { revision } = await readRequest();

  await attachPdf();

  expect((await readRequest()).revision).not.toBe(revision);
});

test.each(['Договор №5.pdf', `Owner's "offer" 100% (A+B) & more; final.pdf`])(
  'downloads %s under the same name',
  async (name) => {
    const { documentId } = await attachPdf(name);

    const { headers } = await fetch(await readDownloadUrl(documentId));

    const [, encodedName] = /^attachment; filename\*=UTF-8''([\w%.!~-]+)$/.exec(
      headers.get('content-disposition'),
    );
    expect(decodeURIComponent(encodedName)).toBe(name);
  },
);

test('refuses a download URL whose name was changed', async () => {
  const url = await readDownloadUrl((await attachPdf('Contract.pdf')).documentId);

  expect((await fetch(url.replace('Contract', 'Invoice'))).status).toBe(403);
});

test('attaches once when the call is repeated with its idempotency key', async () => {
  const { uploadId } = await uploadPdf();
  const input = { requestId, uploadId, name: 'Contract.pdf' };

  await api.callAs(owner, attachDocumentEndpoint, input, { 'idempotency-key': uploadId });
  const repeat = await api.callAs(owner, attachDocumentEndpoint, input, { 'idempotency-key': uploadId });

  expect(repeat.status).toBe(200);
  expect((await readRequest()).documents).toHaveLength(1);
});

test("does not sign an upload for a colleague's request", async () => {
  expect((await api.callAs(await createStaff(api), signUploadEndpoint, signInput)).status).toBe(404);
});

test("does not give a colleague a document's URL", async () => {
  const { documentId } = await attachPdf();

  const response = await api.callAs(await createStaff(api), getDocumentUrlEndpoint, {
    requestId,
    documentId,
  });

  expect(response.status).toBe(404);
});

test("does not reach a document through the caller's own request", async () => {
  const { documentId } = await attachPdf();
  const colleague = await createStaff(api);
  const { id } = await createClientRequest(api, { ownerId: colleague.id });

  const response = await api.callAs(colleague, getDocumentUrlEndpoint, { requestId: id, documentId });

  expect(response.status).toBe(404);
});

test.each([
  ['opens', 200, getDocumentUrlEndpoint],
  ['deletes', 403, deleteDocumentEndpoint],
])('answers a manager who %s a document with status %i', async (_action, expectedStatus, endpoint) => {
  const manager = await createStaff(api, { role: 'staff', officeRole: 'manager' });
  const { documentId } = await attachPdf();

  expect((await api.callAs(manager, endpoint, { requestId, documentId })).status).toBe(expectedStatus);
});

test('refuses to attach to a request that was closed during the upload', async () => {
  const { uploadId } = await uploadPdf();
  await api.database
    .updateTable('clientRequests')
    .set({ status: 'done' })
    .where('id', '=', requestId)
    .execute();

  const response = await api.callAs(owner, attachDocumentEndpoint, { requestId, uploadId, name: 'Late.pdf' });

  expect(response.error?.code).toBe('request_closed');
});

test('refuses a document past the limit', async () => {
  const documents = Array.from({ length: MAX_DOCUMENT_COUNT }, (_, index) => ({
    requestId,
    uploaderId: owner.id,
    name: 'Scan.pdf',
    objectKey: `requests/${requestId}/docs/${index}.pdf`,
    mime: 'application/pdf' as const,
    size: 1,
  }));
  await api.database.insertInto('documents').values(documents).execute();

  expect((await attachPdf()).error?.code).toBe('too_many_documents');
});

test('removes the file of a deleted document', async () => {
  const { documentId } = await attachPdf();
  const url = await readDownloadUrl(documentId);

  await api.callAs(owner, deleteDocumentEndpoint, { requestId, documentId });
  await deleteUnusedFilesJob.run(api.dependencies, null);

  expect((await fetch(url)).status).toBe(404);
});
