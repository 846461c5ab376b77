import { randomUUID } from 'node:crypto';
import {
  clientRequestsContract,
  editRequestEndpoint,
  getRequestEndpoint,
  transferRequestEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function setUpRequest() {
  const [owner, colleague] = await Promise.all([createStaff(api), createStaff(api)]);
  const { id } = await createClientRequest(api, { ownerId: owner.id });
  const transferRequest = (toId = colleague.id, headers = {}) =>
    api.callAs(owner, transferRequestEndpoint, { id, toId }, headers);
  return { owner, colleague, id, transferRequest };
}

test("a transfer moves the request from the owner's manifest to the recipient's", async () => {
  const { owner, colleague, id, transferRequest } = await setUpRequest();

  await transferRequest();

  const { manifestEndpoint } = clientRequestsContract;
  expect((await api.callAs(owner, manifestEndpoint, {})).body?.entries).toEqual([]);
  expect((await api.callAs(colleague, manifestEndpoint, {})).body?.entries).toMatchObject([{ id }]);
});

test('a transferred request keeps its number and creator, and records the transfer', async () => {
  const { owner, colleague, id, transferRequest } = await setUpRequest();

  await transferRequest();

  expect((await api.callAs(colleague, getRequestEndpoint, { id })).body).toMatchObject({
    number: 1,
    creator: { id: owner.id },
    events: [{ kind: 'transferred', from: { id: owner.id }, to: { id: colleague.id } }],
  });
});

test('the recipient can edit a transferred request', async () => {
  const { colleague, id, transferRequest } = await setUpRequest();
  await transferRequest();

  const { status } = await api.callAs(colleague, editRequestEndpoint, {
    id,
    changes: { notes: 'New notes' },
  });

  expect(status).toBe(200);
});

test('an edit that the previous owner queued before a transfer is refused', async () => {
  const { owner, id, transferRequest } = await setUpRequest();
  await transferRequest();

  const edit = { id, changes: { notes: 'New notes' }, ageMs: 60_000 };

  expect((await api.callAs(owner, editRequestEndpoint, edit)).status).toBe(404);
});

test('a replayed transfer succeeds without revealing the record', async () => {
  const { colleague, id, transferRequest } = await setUpRequest();
  await transferRequest(colleague.id, { 'idempotency-key': id });

  expect(await transferRequest(colleague.id, { 'idempotency-key': id })).toMatchObject({
    status: 200,
    body: { record: null },
  });
});

test.each([
  ['office staff', { role: 'staff', officeRole: 'broker' }],
  ['a deactivated agent', { isActive: false }],
] as const)('a transfer to %s is refused', async (_description, profile) => {
  const { transferRequest } = await setUpRequest();
  const recipient = await createStaff(api, profile);

  expect((await transferRequest(recipient.id)).error?.code).toBe('recipient_not_agent');
});

test('a transfer to the current owner is refused', async () => {
  const { owner, transferRequest } = await setUpRequest();

  expect((await transferRequest(owner.id)).error?.code).toBe('recipient_is_owner');
});

test('a manager transfers the request of a deactivated agent', async () => {
  const formerAgent = await createStaff(api, { isActive: false });
  const { id } = await createClientRequest(api, { ownerId: formerAgent.id });
  const manager = await createStaff(api, { role: 'staff', officeRole: 'manager' });
  const recipient = await createStaff(api);

  await api.callAs(manager, transferRequestEndpoint, { id, toId: recipient.id });

  expect((await api.callAs(recipient, getRequestEndpoint, { id })).body?.events).toMatchObject([
    { kind: 'transferred', actor: { id: manager.id }, from: { id: formerAgent.id } },
  ]);
});

test('of concurrent transfers and comments exactly one transfer succeeds, and none deadlocks', async () => {
  const { owner, id, transferRequest } = await setUpRequest();
  const recipients = await Promise.all([createStaff(api), createStaff(api), createStaff(api)]);
  const addComment = () =>
    api.callAs(owner, addRequestCommentEndpoint, { requestId: id, id: randomUUID(), text: 'Note' });

  const [transfers, comments] = await Promise.all([
    Promise.all(recipients.map((recipient) => transferRequest(recipient.id))),
    Promise.all(recipients.map(addComment)),
  ]);

  expect(transfers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect([...transfers, ...comments].filter(({ status }) => status >= 500)).toEqual([]);
});
