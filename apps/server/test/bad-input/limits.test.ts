import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import { signInEndpoint } from '@realtor/domain/auth/endpoints';
import { MAX_OFFSET, MAX_PAGE_SIZE } from '@realtor/domain/api/pagination';
import { listNewsEndpoint } from '@realtor/domain/news/endpoints';
import { CLOSE_CODES, MAX_TOPIC_COUNT } from '@realtor/domain/sync/live-messages';
import { MAX_UPLOAD_BYTES } from '@realtor/domain/uploads/upload';
import { expect, onTestFinished, test } from 'vitest';
import { AUTH_LIMIT_PER_IP } from '../../src/features/auth/routes.ts';
import { MAX_BODY_BYTES, MAX_INPUT_DEPTH, MAX_INPUT_VALUE_COUNT } from '../../src/http/input-limits.ts';
import { createStaff } from '../factories/staff.ts';
import { signUpload } from '../factories/uploads.ts';
import { openAuthenticatedSocket, openLiveSocket } from '../live-socket.ts';
import { sendRawRequest } from '../raw-request.ts';
import { setUpTestApi } from '../test-api.ts';

const api = setUpTestApi();

/** Sends the headers and withholds the body, so only a refusal that needs no body can answer. */
async function declareBody(method: string, url: string, byteCount: number): Promise<number> {
  const headers = { 'content-type': 'application/json', 'content-length': byteCount };
  const outgoingRequest = request(url, { method, headers });
  onTestFinished(() => void outgoingRequest.destroy());
  outgoingRequest.flushHeaders();
  const [response] = await once(outgoingRequest, 'response');
  return response.statusCode;
}

async function postJson(body: string): Promise<unknown> {
  const headers = { 'content-type': 'application/json' };
  const accessToken = await api.getAccessToken(await createStaff(api));
  const response = await sendRawRequest(api, { ...createRequestEndpoint, headers, body }, accessToken);
  return JSON.parse(response.text);
}

test('refuses a JSON body past the size limit before it arrives', async () => {
  expect(await declareBody('POST', api.url + signInEndpoint.path, MAX_BODY_BYTES + 1)).toBe(413);
});

test('refuses an upload past the size limit before it arrives', async () => {
  const input = { target: 'internal_request', targetId: randomUUID(), contentType: 'image/png' } as const;
  const { uploadUrl } = await signUpload(api, await createStaff(api), input);

  expect(await declareBody('PUT', uploadUrl, MAX_UPLOAD_BYTES + 1)).toBe(413);
});

test.for([
  [MAX_INPUT_DEPTH, 'invalid_input'],
  [MAX_INPUT_DEPTH + 1, 'too_large'],
] as const)('answers a body nested %i deep with %s', async ([depth, code]) => {
  expect(await postJson(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`)).toMatchObject({ code });
});

test('refuses a body with too many values', async () => {
  const body = JSON.stringify({ rooms: Array(MAX_INPUT_VALUE_COUNT).fill(-1) });

  expect(await postJson(body)).toMatchObject({ code: 'too_large' });
});

test('refuses a query with too many values', async () => {
  const path = `/properties?${'rooms=&'.repeat(MAX_INPUT_VALUE_COUNT)}`;
  const accessToken = await api.getAccessToken(await createStaff(api));

  expect((await sendRawRequest(api, { method: 'GET', path }, accessToken)).status).toBe(413);
});

test('refuses a URL past 16 KB', async () => {
  const response = await sendRawRequest(api, { method: 'GET', path: `/health?${'a'.repeat(16 * 1024)}` });

  expect(response.status).toBe(431);
});

test.for([{ limit: MAX_PAGE_SIZE + 1 }, { offset: MAX_OFFSET + 1 }])('refuses the page %j', async (page) => {
  const response = await api.callAs(await createStaff(api), listNewsEndpoint, page);

  expect(response.error?.fieldErrors).toHaveProperty(Object.keys(page));
});

test('refuses sign-ins from a network address past its limit', async () => {
  const address = '192.0.2.1';
  for (let attemptIndex = 0; attemptIndex < AUTH_LIMIT_PER_IP.maxCount; attemptIndex++) {
    await api.dependencies.rateLimiter.consume(AUTH_LIMIT_PER_IP, address);
  }
  const input = { email: 'agent@example.com', password: 'password' };

  const response = await api.callAs(null, signInEndpoint, input, { 'x-forwarded-for': address });

  expect(response.error?.code).toBe('rate_limited');
});

test('closes a socket that sends a message past 8 KB', async () => {
  const { socket, closeCode } = await openLiveSocket(api);

  socket.send('x'.repeat(8 * 1024 + 1));

  expect(await closeCode).toBe(1009);
});

test('closes a socket that subscribes to too many topics', async () => {
  const { send, closeCode } = await openAuthenticatedSocket(
    api,
    await api.getAccessToken(await createStaff(api)),
  );

  await send({ type: 'subscribe', topics: Array(MAX_TOPIC_COUNT + 1).fill('news:1') });

  expect(await closeCode).toBe(CLOSE_CODES.invalidMessage);
});
