import { randomUUID } from 'node:crypto';
import { getRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function setUpRequest(overrides = {}) {
  const owner = await createStaff(api);
  const request = await createClientRequest(api, { ownerId: owner.id, ...overrides });
  const addComment = (fields: object, user = owner, headers = {}) => {
    const input = { requestId: request.id, id: randomUUID(), text: 'Note', ...fields };
    return api.callAs(user, addRequestCommentEndpoint, input, headers);
  };
  return { owner, request, addComment };
}

test('a comment renews the revision of its request', async () => {
  const { request, addComment } = await setUpRequest();

  expect((await addComment({})).body?.record?.revision).toSatisfy(
    (revision) => typeof revision === 'number' && revision !== request.revision,
  );
});

test('a queued comment is ordered by the time when it was written', async () => {
  const { addComment } = await setUpRequest();
  await addComment({ text: 'Written now' });

  const { body } = await addComment({ text: 'Written an hour ago', ageMs: 3_600_000 });

  expect(body?.record?.comments.map(({ text }) => text)).toEqual(['Written an hour ago', 'Written now']);
});

test('a comment that is sent again after a lost response is stored once', async () => {
  const { owner, addComment } = await setUpRequest();
  const id = randomUUID();
  await addComment({ id }, owner, { 'idempotency-key': id });

  const { body } = await addComment({ id }, owner, { 'idempotency-key': id });

  expect(body?.record?.comments).toHaveLength(1);
});

test.each([
  [0, 400],
  [1, 200],
  [2000, 200],
  [2001, 400],
])('a comment of %i characters gets status %i', async (length, expectedStatus) => {
  const { addComment } = await setUpRequest();

  expect((await addComment({ text: 'я'.repeat(length) })).status).toBe(expectedStatus);
});

test("a manager comments on an agent's request", async () => {
  const { owner, request, addComment } = await setUpRequest();
  const manager = await createStaff(api, { role: 'staff', officeRole: 'manager' });

  await addComment({}, manager);

  const { body } = await api.callAs(owner, getRequestEndpoint, { id: request.id });
  expect(body?.comments).toMatchObject([{ author: { id: manager.id } }]);
});

test('another agent cannot comment', async () => {
  const { addComment } = await setUpRequest();

  expect((await addComment({}, await createStaff(api))).status).toBe(404);
});

test('a closed request takes no comments', async () => {
  const { addComment } = await setUpRequest({ status: 'done' });

  expect((await addComment({})).error?.code).toBe('request_closed');
});
