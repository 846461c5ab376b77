import { signOutEndpoint } from '@realtor/domain/auth/endpoints';
import { getHealthEndpoint } from '@realtor/domain/health/endpoints';
import { ApiClient } from './api-client.ts';
import { ConnectionError } from './failures.ts';
import { REQUEST_TIMEOUT_MS, Transport } from './transport.ts';

beforeEach(() => jest.useFakeTimers());

function createResponse(status, body, contentType = 'application/json') {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, body: text, headers: new Map([['content-type', contentType]]), text: async () => text };
}

const replyWithSuccess = async () => createResponse(200, { status: 'ok' });
const stallUntilAborted = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

/** Calls `endpoint` with each attempt answered by the next of `answers`, and runs the timers to the end. */
async function callWithAnswers(answers, endpoint = getHealthEndpoint) {
  const fetch = jest.fn((url, options) => answers.shift()(url, options));
  let idCount = 0;
  const api = new ApiClient({
    transport: new Transport({ apiUrl: 'https://api.example.com', fetch }),
    createId: () => `key-${(idCount += 1)}`,
    accessToken: 'token',
  });
  const outcome = api.call(endpoint, {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(4 * REQUEST_TIMEOUT_MS);
  return { outcome: await outcome, fetch };
}

test('repeats an attempt that times out', async () => {
  const { outcome } = await callWithAnswers([stallUntilAborted, replyWithSuccess]);

  expect(outcome).toEqual({ status: 'ok' });
});

test('gives up after three attempts', async () => {
  const { outcome } = await callWithAnswers([
    stallUntilAborted,
    stallUntilAborted,
    stallUntilAborted,
    replyWithSuccess,
  ]);

  expect(outcome).toBeInstanceOf(ConnectionError);
});

test('sends the same idempotency key with each attempt of a write', async () => {
  const { fetch } = await callWithAnswers([stallUntilAborted, replyWithSuccess], signOutEndpoint);

  expect(fetch.mock.calls.map(([, { headers }]) => headers.get('idempotency-key'))).toEqual([
    'key-1',
    'key-1',
  ]);
});

test("treats a captive portal's page as no connection", async () => {
  const replyWithPortalPage = async () => createResponse(200, '<html>Wi-Fi</html>', 'text/html');

  const { outcome } = await callWithAnswers([replyWithPortalPage, replyWithPortalPage, replyWithPortalPage]);

  expect(outcome).toBeInstanceOf(ConnectionError);
});

test('does not repeat a call that the API refused', async () => {
  const replyWithRefusal = async () => createResponse(409, { code: 'request_closed', message: 'Closed' });

  const { outcome } = await callWithAnswers([replyWithRefusal, replyWithSuccess]);

  expect(outcome).toMatchObject({ status: 409, code: 'request_closed' });
});
