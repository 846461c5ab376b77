import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createInternalRequest } from '../../../test/factories/internal-requests.ts';
import { createApplication } from '../../../test/factories/mortgages.ts';
import { pullNotifications } from '../../../test/factories/notifications.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

async function createLegalCheck() {
  const author = await createStaff(api);
  const lawyer = await createStaff(api, { role: 'staff', officeRole: 'lawyer' });
  const drafter = await createStaff(api, { role: 'staff', officeRole: 'drafter' });
  const { id } = await createInternalRequest(api, { authorId: author.id, text: 'Check the title' });
  return {
    author,
    lawyer,
    drafter,
    id,
    updateQuery: api.database.updateTable('internalRequests').where('id', '=', id),
  };
}

async function createSubmittedApplication() {
  const owner = await createStaff(api);
  const broker = await createStaff(api, { role: 'staff', officeRole: 'broker' });
  const application = await createApplication(api, await createClientRequest(api, { ownerId: owner.id }));
  return { owner, broker, id: application.id };
}

test('a new internal request notifies its role and no other', async () => {
  const { lawyer, drafter } = await createLegalCheck();

  expect(await pullNotifications(api, lawyer)).toMatchObject([
    { kind: 'internal_request_created', internalRequestKind: 'legal_check', excerpt: 'Check the title' },
  ]);
  expect(await pullNotifications(api, drafter)).toEqual([]);
});

test('a finished internal request notifies its author', async () => {
  const { author, lawyer, updateQuery } = await createLegalCheck();

  await updateQuery
    .set({ status: 'done', assigneeId: lawyer.id, resultNote: 'The title is clean' })
    .execute();

  expect(await pullNotifications(api, author)).toMatchObject([
    { kind: 'internal_request_finished', excerpt: 'The title is clean' },
  ]);
});

test("the author's comment on an internal request notifies the assignee", async () => {
  const { author, lawyer, id, updateQuery } = await createLegalCheck();
  await updateQuery.set({ status: 'in_progress', assigneeId: lawyer.id }).execute();

  await api.database
    .insertInto('internalRequestComments')
    .values({ internalRequestId: id, authorId: author.id, text: 'Any news?' })
    .execute();

  expect((await pullNotifications(api, lawyer)).map(({ kind }) => kind)).toContain(
    'internal_request_commented',
  );
});

test('a change of office role removes the notifications of the old role', async () => {
  const { lawyer } = await createLegalCheck();

  await api.database
    .updateTable('staff')
    .set({ officeRole: 'drafter' })
    .where('id', '=', lawyer.id)
    .execute();

  expect(await pullNotifications(api, lawyer)).toEqual([]);
});

test('a new application notifies brokers without naming the client or the request', async () => {
  const { broker, id } = await createSubmittedApplication();

  expect(await pullNotifications(api, broker)).toMatchObject([
    { kind: 'application_submitted', applicationId: id, clientName: null, requestId: null },
  ]);
});

test("a decided application notifies the request's owner", async () => {
  const { owner, broker, id } = await createSubmittedApplication();

  await api.database
    .updateTable('mortgageApplications')
    .set({ status: 'approved', decidedById: broker.id, decidedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();

  expect(await pullNotifications(api, owner)).toMatchObject([
    { kind: 'application_approved', subject: 'Northern Bank · Standard' },
  ]);
});
