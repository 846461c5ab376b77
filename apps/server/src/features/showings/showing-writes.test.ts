import { randomUUID } from 'node:crypto';
import {
  cancelShowingEndpoint,
  createShowingEndpoint,
  editShowingEndpoint,
  recordShowingResultEndpoint,
} from '@realtor/domain/showings/endpoints';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createShowing, getTimeInHours } from '../../../test/factories/showings.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();
const HOUR_MS = 3_600_000;

function createInput(overrides = {}) {
  return { id: randomUUID(), startsAt: getTimeInHours(2), address: '8 Lesnaya St', ...overrides };
}

async function createAgentWithShowing(overrides = {}) {
  const agent = await createStaff(api);
  const { id } = await createShowing(api, { ownerId: agent.id, ...overrides });
  return { agent, id };
}

test('books a showing by address alone, with a 60-minute reminder', async () => {
  const response = await api.callAs(await createStaff(api), createShowingEndpoint, createInput());

  expect(response.body?.record).toMatchObject({
    status: 'scheduled',
    address: '8 Lesnaya St',
    reminderMin: 60,
  });
});

test('rejects a start in the past', async () => {
  const input = createInput({ startsAt: getTimeInHours(-1) });

  const response = await api.callAs(await createStaff(api), createShowingEndpoint, input);

  expect(response.error?.fieldErrors).toEqual({ startsAt: 'showing_in_past' });
});

test('accepts a past start that was in the future when the showing was queued', async () => {
  const input = createInput({ startsAt: getTimeInHours(-1), ageMs: 2 * HOUR_MS });

  const response = await api.callAs(await createStaff(api), createShowingEndpoint, input);

  expect(response.status).toBe(200);
});

test.each([
  { startsAt: '2099-02-30T10:00:00Z' },
  { startsAt: '2099-01-11T10:00' },
  { address: '  ' },
  { reminderMin: -1 },
  { notes: 'a'.repeat(2001) },
  { status: 'done' },
])('rejects the invalid input %#', async (overrides) => {
  const response = await api.callAs(await createStaff(api), createShowingEndpoint, createInput(overrides));

  expect(response.error?.code).toBe('invalid_input');
});

test('rejects an id that another showing has', async () => {
  const { id } = await createAgentWithShowing();

  const response = await api.callAs(await createStaff(api), createShowingEndpoint, createInput({ id }));

  expect(response.status).toBe(409);
});

test('rejects an unknown property', async () => {
  const input = createInput({ propertyId: randomUUID() });

  expect((await api.callAs(await createStaff(api), createShowingEndpoint, input)).status).toBe(404);
});

test("refuses to link a showing to a colleague's request", async () => {
  const { agent, id } = await createAgentWithShowing();
  const request = await createClientRequest(api);

  const response = await api.callAs(agent, editShowingEndpoint, { id, changes: { requestId: request.id } });

  expect(response.status).toBe(404);
});

test('refuses a showing whose request is transferred while the call waits for its lock', async () => {
  const [agent, colleague] = [await createStaff(api), await createStaff(api)];
  const request = await createClientRequest(api, { ownerId: agent.id });
  const transfer = await api.database.startTransaction().execute();
  await transfer
    .updateTable('clientRequests')
    .set({ ownerId: colleague.id })
    .where('id', '=', request.id)
    .execute();

  const pendingResponse = api.callAs(agent, createShowingEndpoint, createInput({ requestId: request.id }));
  const waitingSessions = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await waitingSessions.execute(api.database)).rows, { timeout: 10_000 })
    .toHaveLength(1);
  await transfer.commit().execute();

  expect((await pendingResponse).status).toBe(404);
});

test('keeps the later of two edits to one field and reports the other', async () => {
  const { agent, id } = await createAgentWithShowing();
  const previous = { notes: '' };
  await api.callAs(agent, editShowingEndpoint, { id, changes: { notes: 'Later' }, previous });

  const response = await api.callAs(agent, editShowingEndpoint, {
    id,
    changes: { notes: 'Earlier' },
    previous,
    ageMs: HOUR_MS,
  });

  expect(response.body).toMatchObject({
    record: { notes: 'Later' },
    conflicts: [{ field: 'notes', winner: 'stored', losingValue: 'Earlier' }],
  });
});

test('reports no conflict when the previous start is spelled with an offset', async () => {
  const { agent, id } = await createAgentWithShowing({ startsAt: '2099-01-11T07:00:00Z' });

  const response = await api.callAs(agent, editShowingEndpoint, {
    id,
    changes: { startsAt: '2099-01-11T11:00:00+03:00' },
    previous: { startsAt: '2099-01-11T10:00:00+03:00' },
  });

  expect(response.body).toMatchObject({ record: { startsAt: '2099-01-11T08:00:00.000Z' }, conflicts: [] });
});

test('edits the notes of a showing that has started', async () => {
  const { agent, id } = await createAgentWithShowing({ startsAt: getTimeInHours(-1) });

  const response = await api.callAs(agent, editShowingEndpoint, { id, changes: { notes: 'Second floor' } });

  expect(response.body?.record?.notes).toBe('Second floor');
});

test('refuses to move a showing into the past', async () => {
  const { agent, id } = await createAgentWithShowing();

  const response = await api.callAs(agent, editShowingEndpoint, {
    id,
    changes: { startsAt: getTimeInHours(-1) },
  });

  expect(response.error?.code).toBe('showing_in_past');
});

test('refuses an edit of a cancelled showing', async () => {
  const { agent, id } = await createAgentWithShowing({ status: 'cancelled' });

  const response = await api.callAs(agent, editShowingEndpoint, { id, changes: { notes: 'Second floor' } });

  expect(response.error?.code).toBe('showing_completed');
});

test('accepts the same cancellation from two phones', async () => {
  const { agent, id } = await createAgentWithShowing();
  await api.callAs(agent, cancelShowingEndpoint, { id });

  const response = await api.callAs(agent, cancelShowingEndpoint, { id });

  expect(response.body?.record?.status).toBe('cancelled');
});

test("refuses to cancel a colleague's showing", async () => {
  const { id } = await createAgentWithShowing();

  expect((await api.callAs(await createStaff(api), cancelShowingEndpoint, { id })).status).toBe(404);
});

test('marks a showing done when its result is recorded', async () => {
  const { agent, id } = await createAgentWithShowing({ startsAt: getTimeInHours(-1) });

  const response = await api.callAs(agent, recordShowingResultEndpoint, {
    id,
    outcome: 'offer_made',
    resultNote: '14M',
  });

  expect(response.body?.record).toMatchObject({ status: 'done', outcome: 'offer_made', resultNote: '14M' });
});

test('refuses a result before the start', async () => {
  const { agent, id } = await createAgentWithShowing({ startsAt: getTimeInHours(1) });

  const response = await api.callAs(agent, recordShowingResultEndpoint, { id, outcome: 'liked' });

  expect(response.error?.code).toBe('showing_not_started');
});
