import { randomUUID } from 'node:crypto';
import {
  addInternalCommentEndpoint,
  countInternalRequestsEndpoint,
  createInternalRequestEndpoint,
  finishInternalRequestEndpoint,
  getInternalRequestEndpoint,
  listInternalRequestsEndpoint,
  releaseInternalRequestEndpoint,
  takeInternalRequestEndpoint,
  withdrawInternalRequestEndpoint,
} from '@realtor/domain/internal-requests/endpoints';
import { MAX_INTERNAL_COMMENT_COUNT } from '@realtor/domain/internal-requests/internal-request';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createInternalRequest } from '../../../test/factories/internal-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { createPdf, createUpload } from '../../../test/factories/uploads.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();
let agent: StaffMember;
let lawyer: StaffMember;

beforeEach(async () => {
  await api.database.deleteFrom('internalRequests').execute();
  agent = await createStaff(api);
  lawyer = await createLawyer();
});

function createLawyer() {
  return createStaff(api, { role: 'staff', officeRole: 'lawyer' });
}

function createTakenRequest(assignee = lawyer) {
  return createInternalRequest(api, { authorId: agent.id, status: 'in_progress', assigneeId: assignee.id });
}

describe('creating', () => {
  const input = { kind: 'legal_check', assigneeRole: 'lawyer', text: 'Check the deed' } as const;

  test("a new request is in its role's queue", async () => {
    await api.callAs(agent, createInternalRequestEndpoint, { ...input, id: randomUUID() });

    const { body } = await api.callAs(lawyer, listInternalRequestsEndpoint, {});

    expect(body).toMatchObject({
      totalCount: 1,
      items: [{ text: 'Check the deed', author: { id: agent.id } }],
    });
  });

  test("a colleague's client request cannot be the subject", async () => {
    const { id: requestId } = await createClientRequest(api);

    const { status } = await api.callAs(agent, createInternalRequestEndpoint, {
      ...input,
      id: randomUUID(),
      requestId,
    });

    expect(status).toBe(404);
  });

  test('an unknown property cannot be the subject', async () => {
    const ids = { id: randomUUID(), propertyId: randomUUID() };

    expect((await api.callAs(agent, createInternalRequestEndpoint, { ...input, ...ids })).status).toBe(404);
  });

  test('blank text is rejected', async () => {
    const { error } = await api.callAs(agent, createInternalRequestEndpoint, {
      ...input,
      id: randomUUID(),
      text: ' ',
    });

    expect(error?.fieldErrors).toEqual({ text: 'required' });
  });
});

describe('reading', () => {
  test.each([
    ['another agent', {}],
    ['another role', { role: 'staff', officeRole: 'drafter' }],
  ] as const)('%s gets 404', async (_description, profile) => {
    const { id } = await createInternalRequest(api);
    const user = await createStaff(api, profile);

    expect((await api.callAs(user, getInternalRequestEndpoint, { id })).status).toBe(404);
  });

  test('a drafter does not see the client of the request that is the subject', async () => {
    const { id: requestId } = await createClientRequest(api);
    const { id } = await createInternalRequest(api, { kind: 'other', assigneeRole: 'drafter', requestId });
    const drafter = await createStaff(api, { role: 'staff', officeRole: 'drafter' });

    expect((await api.callAs(drafter, getInternalRequestEndpoint, { id })).body?.clientRequest).toBeNull();
  });

  test('the queue is oldest first', async () => {
    const older = await createInternalRequest(api);
    const newer = await createInternalRequest(api);

    const { body } = await api.callAs(lawyer, listInternalRequestsEndpoint, {});

    expect(body?.items.map(({ id }) => id)).toEqual([older.id, newer.id]);
  });

  test("the caller's own work leads the work in progress", async () => {
    const own = await createTakenRequest();
    await createTakenRequest(await createLawyer());

    const { body } = await api.callAs(lawyer, listInternalRequestsEndpoint, { status: 'in_progress' });

    expect(body?.items[0]?.id).toBe(own.id);
  });

  test("an agent's counts cover only their own requests", async () => {
    await createTakenRequest();
    await createInternalRequest(api);

    const { body } = await api.callAs(agent, countInternalRequestsEndpoint, {});

    expect(body).toEqual({ open: 0, in_progress: 1, done: 0 });
  });

  test("a lawyer's counts cover their role's queue and what they asked of other roles", async () => {
    const { id } = await createInternalRequest(api, { assigneeRole: 'lawyer' });
    await createInternalRequest(api, { assigneeRole: 'drafter' });
    await createInternalRequest(api, { assigneeRole: 'drafter', authorId: lawyer.id });
    await api.callAs(lawyer, takeInternalRequestEndpoint, { id });

    const { body } = await api.callAs(lawyer, countInternalRequestsEndpoint, {});

    expect(body).toEqual({ open: 1, in_progress: 1, done: 0 });
  });
});

describe('taking', () => {
  test('of five lawyers who take a request at once, one succeeds', async () => {
    const { id } = await createInternalRequest(api);
    const lawyers = await Promise.all(Array.from({ length: 5 }, createLawyer));

    const responses = await Promise.all(
      lawyers.map((user) => api.callAs(user, takeInternalRequestEndpoint, { id })),
    );

    expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(Array(4).fill('already_taken'));
  });

  test('the author cannot take a request for another role', async () => {
    const { id } = await createInternalRequest(api, { authorId: agent.id });

    expect((await api.callAs(agent, takeInternalRequestEndpoint, { id })).error?.code).toBe('wrong_role');
  });

  test('a released request is open again', async () => {
    const { id } = await createTakenRequest();

    const { body } = await api.callAs(lawyer, releaseInternalRequestEndpoint, { id });

    expect(body).toMatchObject({ status: 'open', assignee: null });
  });

  test('deactivating the assignee returns their request to the queue', async () => {
    const { id } = await createTakenRequest();

    await api.database.updateTable('staff').set({ isActive: false }).where('id', '=', lawyer.id).execute();

    expect((await api.callAs(agent, getInternalRequestEndpoint, { id })).body?.status).toBe('open');
  });
});

describe('withdrawing', () => {
  test('a withdrawn request leaves the queue', async () => {
    const { id } = await createInternalRequest(api, { authorId: agent.id });

    await api.callAs(agent, withdrawInternalRequestEndpoint, { id });

    expect((await api.callAs(lawyer, listInternalRequestsEndpoint, {})).body?.items).toEqual([]);
  });

  test('a taken request cannot be withdrawn', async () => {
    const { id } = await createTakenRequest();

    expect((await api.callAs(agent, withdrawInternalRequestEndpoint, { id })).error?.code).toBe(
      'already_taken',
    );
  });

  test('only the author can withdraw a request', async () => {
    const { id } = await createInternalRequest(api);

    expect((await api.callAs(lawyer, withdrawInternalRequestEndpoint, { id })).error?.code).toBe(
      'not_author',
    );
  });
});

describe('finishing', () => {
  test('a note finishes a request', async () => {
    const { id } = await createTakenRequest();

    const { body } = await api.callAs(lawyer, finishInternalRequestEndpoint, {
      id,
      note: 'The title is clear',
    });

    expect(body).toMatchObject({ status: 'done', resultNote: 'The title is clear', resultFile: null });
  });

  test('the author can download the result file', async () => {
    const { id } = await createTakenRequest();
    const content = createPdf();
    const { uploadId } = await createUpload(api, lawyer, {
      target: 'internal_request',
      targetId: id,
      contentType: 'application/pdf',
      content,
    });
    await api.callAs(lawyer, finishInternalRequestEndpoint, {
      id,
      file: { uploadId, name: 'Договор №5.pdf' },
    });

    const file = (await api.callAs(agent, getInternalRequestEndpoint, { id })).body?.resultFile;

    expect(file?.name).toBe('Договор №5.pdf');
    expect(await (await fetch(String(file?.url))).text()).toBe(content.toString());
  });

  test('a request needs a note or a file to finish', async () => {
    const { id } = await createTakenRequest();

    const { error } = await api.callAs(lawyer, finishInternalRequestEndpoint, { id, note: ' ' });

    expect(error?.fieldErrors).toEqual({ note: 'result_required' });
  });

  test('only the assignee can finish a request', async () => {
    const { id } = await createTakenRequest(await createLawyer());

    const { error } = await api.callAs(lawyer, finishInternalRequestEndpoint, { id, note: 'Done' });

    expect(error?.code).toBe('not_assignee');
  });

  test('a result is final', async () => {
    const { id } = await createTakenRequest();
    await api.callAs(lawyer, finishInternalRequestEndpoint, { id, note: 'First' });

    const { error } = await api.callAs(lawyer, finishInternalRequestEndpoint, { id, note: 'Second' });

    expect(error?.code).toBe('already_finished');
  });
});

describe('commenting', () => {
  function addComment(user: StaffMember, internalRequestId: string, text: string) {
    return api.callAs(user, addInternalCommentEndpoint, { internalRequestId, id: randomUUID(), text });
  }

  test('the author and the role share one thread', async () => {
    const { id } = await createTakenRequest();
    await addComment(lawyer, id, 'Which page?');

    const { body } = await addComment(agent, id, 'The second');

    expect(body?.comments).toMatchObject([
      { text: 'Which page?', author: { id: lawyer.id } },
      { text: 'The second', author: { id: agent.id } },
    ]);
  });

  test('another agent cannot comment', async () => {
    const { id } = await createInternalRequest(api);

    expect((await addComment(agent, id, 'Hello')).status).toBe(404);
  });

  test('a comment past the limit is refused', async () => {
    const { id } = await createTakenRequest();
    const comments = Array.from({ length: MAX_INTERNAL_COMMENT_COUNT }, () => ({
      internalRequestId: id,
      authorId: lawyer.id,
      text: 'Comment',
    }));
    await api.database.insertInto('internalRequestComments').values(comments).execute();

    expect((await addComment(agent, id, 'One more')).error?.code).toBe('too_many_comments');
  });
});
