import { attachDocumentEndpoint } from '@realtor/domain/documents/endpoints';
import { attachMediaEndpoint } from '@realtor/domain/my-properties/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { FILE_URL_LIFETIME_SECONDS } from '../../src/features/media/url-signer.ts';
import { createPdf, putFile, signUpload } from '../factories/uploads.ts';
import { getUrlPath, sendRawRequest } from '../raw-request.ts';
import { type Scenario, setUpScenarios } from './scenario.ts';
import { createImage, createImageUpload } from './scenario-files.ts';

const { api, resetScenario } = setUpScenarios();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await resetScenario();
});

function signDocument(requestId: string) {
  const input = { target: 'client_request', targetId: requestId, contentType: 'application/pdf' } as const;
  return signUpload(api, scenario.staff.owner, input);
}

describe.for([
  { method: 'GET', urlName: 'downloadUrl', otherUrlName: 'uploadUrl' },
  { method: 'PUT', urlName: 'uploadUrl', otherUrlName: 'downloadUrl' },
] as const)('a signed $method', ({ method, urlName, otherUrlName }) => {
  let upload: Awaited<ReturnType<typeof signDocument>>;
  let path: string;

  beforeEach(async () => {
    upload = await signDocument(scenario.privateClient.requestId);
    path = getUrlPath(upload[urlName]);
    if (method === 'GET') {
      await putFile(upload.uploadUrl, createPdf());
    }
  });

  async function getStatus(requestedPath: string): Promise<number> {
    const body = method === 'PUT' ? createPdf() : '';
    return (await sendRawRequest(api, { method, path: requestedPath, body })).status;
  }

  test('works unaltered', async () => {
    expect(await getStatus(path)).toBeLessThan(300);
  });

  test('is refused after its lifetime', async () => {
    api.advanceClock(2 * FILE_URL_LIFETIME_SECONDS * 1000);

    expect(await getStatus(path)).toBe(403);
  });

  test('is refused with the signature of the other method', async () => {
    expect(await getStatus(getUrlPath(upload[otherUrlName]))).toBe(403);
  });

  test("is refused for another request's object", async () => {
    const { objectKey } = await signDocument(scenario.referredClient.requestId);

    expect(await getStatus(path.replace(upload.objectKey, objectKey))).toBe(403);
  });

  test.for([
    ['a later expiry', /expires=\d+/, 'expires=9999999999'],
    ['a second expiry', /$/, '&expires=9999999999'],
    ['no expiry', /expires=\d+/, ''],
    ['a shortened signature', /.$/, ''],
    ['an empty signature', /signature=.*/, 'signature='],
    ['an added file name', /$/, '&name=page.html'],
    ['a dot segment', '/docs/', '/docs/../docs/'],
    ['a path above the media directory', '/media/', '/media/../'],
    ['an escaped path above the media directory', '/media/', '/media/%2e%2e%2f'],
    ['an absolute path', '/media/', '/media//'],
    ['a NUL in the key', '.pdf', '.pdf%00.jpg'],
    ['the key of the unchecked copy', '.pdf', '.pdf.unchecked'],
  ] as const)('is refused with %s', async ([, pattern, replacement]) => {
    expect(await getStatus(path.replace(pattern, replacement))).toBe(403);
  });
});

test("a selection's link serves no document as an image", async () => {
  const { token, documentId } = scenario.privateClient;

  const response = await sendRawRequest(api, {
    method: 'GET',
    path: `/s/${token}/images/${documentId}/full.jpg`,
  });

  expect(response.status).toBe(404);
});

test("a selection's link does not follow a path in place of the image size", async () => {
  const photo = await createImage(scenario, 'photo');
  const path = `/s/${scenario.privateClient.token}/images/${photo.id}/..%2F${photo.id}.jpg`;

  expect((await sendRawRequest(api, { method: 'GET', path })).status).toBe(404);
});

test("refuses to attach a colleague's upload", async () => {
  const { staff, privateClient } = scenario;
  const { requestId } = privateClient;
  const uploadId = await createImageUpload(scenario, 'otherAgent', 'client_request', requestId);

  const response = await api.callAs(staff.owner, attachDocumentEndpoint, {
    requestId,
    uploadId,
    name: 'Scan',
  });

  expect(response.error?.code).toBe('upload_not_found');
});

test("refuses to publish a client's document as a listing's photo", async () => {
  const { staff, privateClient, propertyId } = scenario;
  const uploadId = await createImageUpload(scenario, 'owner', 'client_request', privateClient.requestId);

  const response = await api.callAs(staff.owner, attachMediaEndpoint, {
    id: propertyId,
    uploadId,
    kind: 'photo',
  });

  expect(response.error?.code).toBe('upload_not_found');
});
