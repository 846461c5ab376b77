import { randomUUID } from 'node:crypto';
import {
  createRequestEndpoint,
  editRequestEndpoint,
  getRequestEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { describe, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

function postRequest(user: StaffMember, overrides = {}, headers = {}) {
  const input = { id: randomUUID(), type: 'buy', clientName: 'Maria', clientPhone: '+79123456789' } as const;
  return api.callAs(user, createRequestEndpoint, { ...input, ...overrides }, headers);
}

describe('creating a request', () => {
  test('the first request of an agent is active, has number 1 and a history entry', async () => {
    await createClientRequest(api);
    const agent = await createStaff(api);

    const { body } = await postRequest(agent);

    expect(body?.record).toMatchObject({
      number: 1,
      status: 'active',
      events: [{ kind: 'created', actor: { id: agent.id } }],
    });
  });

  test('concurrent requests of one agent get consecutive numbers', async () => {
    const agent = await createStaff(api);

    const responses = await Promise.all([postRequest(agent), postRequest(agent), postRequest(agent)]);

    expect(new Set(responses.map(({ body }) => body?.record?.number))).toEqual(new Set([1, 2, 3]));
  });

  test.each(['8 (912) 345-67-89', '+7 912 345 67 89', '9123456789'])(
    'the phone %s is stored as +79123456789',
    async (clientPhone) => {
      const { body } = await postRequest(await createStaff(api), { clientPhone });

      expect(body?.record?.clientPhone).toBe('+79123456789');
    },
  );

  test('a budget above 2^31 is stored', async () => {
    const { body } = await postRequest(await createStaff(api), { budget: 2_942_775_500 });

    expect(body?.record?.budget).toBe(2_942_775_500);
  });

  test('invalid fields are reported by name', async () => {
    const { error } = await postRequest(await createStaff(api), { clientName: ' ', clientPhone: '12345' });

    expect(error?.fieldErrors).toEqual({ clientName: 'required', clientPhone: 'invalid_phone' });
  });

  test('a replay returns the same request', async () => {
    const agent = await createStaff(api);
    const id = randomUUID();
    await postRequest(agent, { id }, { 'idempotency-key': id });

    const { body } = await postRequest(agent, { id }, { 'idempotency-key': id });

    expect(body?.record).toMatchObject({ id, number: 1 });
  });

  test('a taken id is refused', async () => {
    const { id } = await createClientRequest(api);

    expect((await postRequest(await createStaff(api), { id })).error?.code).toBe('duplicate_id');
  });

  test('a refused request uses up no number', async () => {
    const agent = await createStaff(api);
    await postRequest(agent, { id: (await createClientRequest(api)).id });

    expect((await postRequest(agent)).body?.record?.number).toBe(1);
  });

  test('office staff cannot create a request', async () => {
    const broker = await createStaff(api, { role: 'staff', officeRole: 'broker' });

    expect((await postRequest(broker)).status).toBe(403);
  });
});

describe('editing a request', () => {
  async function setUpRequest() {
    const owner = await createStaff(api);
    const { id } = await createClientRequest(api, { ownerId: owner.id, notes: 'Original' });
    const editNotes = (notes: string, ageMs = 0) =>
      api.callAs(owner, editRequestEndpoint, {
        id,
        ageMs,
        changes: { notes },
        previous: { notes: 'Original' },
      });
    return { owner, id, editNotes };
  }

  test('edits of different fields do not overwrite each other', async () => {
    const { owner, id, editNotes } = await setUpRequest();
    await editNotes('From the first phone');

    const edit = { id, ageMs: 60_000, changes: { budget: 9_000_000 }, previous: { budget: null } };
    const { body } = await api.callAs(owner, editRequestEndpoint, edit);

    expect(body).toMatchObject({
      record: { notes: 'From the first phone', budget: 9_000_000 },
      conflicts: [],
    });
  });

  test('an earlier edit of the same field loses and is reported', async () => {
    const { editNotes } = await setUpRequest();
    await editNotes('Later');

    const { body } = await editNotes('Earlier', 60_000);

    expect(body?.record?.notes).toBe('Later');
    expect(body?.conflicts).toEqual([{ field: 'notes', winner: 'stored', losingValue: 'Earlier' }]);
  });

  test('a follow-up is stored in UTC', async () => {
    const { owner, id } = await setUpRequest();

    const changes = { followUpAt: '2027-03-01T10:00:00+03:00', followUpText: 'Call back' };
    const { body } = await api.callAs(owner, editRequestEndpoint, { id, changes });

    expect(body?.record).toMatchObject({ followUpAt: '2027-03-01T07:00:00.000Z', followUpText: 'Call back' });
  });

  test.each([{ ownerId: randomUUID() }, { status: 'done' }, { followUpAt: '2027-02-30T10:00:00Z' }])(
    'the change %o is refused as invalid input',
    async (change) => {
      const { owner, id } = await setUpRequest();

      const { status } = await api.callAs(owner, editRequestEndpoint, {
        id,
        changes: { notes: '', ...change },
      });

      expect(status).toBe(400);
    },
  );

  test.each([
    ['another agent', {}, 404],
    ['a manager', { role: 'staff', officeRole: 'manager' }, 403],
  ] as const)('an edit by %s is refused', async (_description, profile, expectedStatus) => {
    const { id } = await setUpRequest();
    const user = await createStaff(api, profile);

    const { status } = await api.callAs(user, editRequestEndpoint, { id, changes: { notes: '' } });

    expect(status).toBe(expectedStatus);
  });
});

test.each([
  ['another agent', 404, {}],
  ['a manager', 200, { role: 'staff', officeRole: 'manager' }],
] as const)('%s who reads a request gets status %i', async (_description, expectedStatus, profile) => {
  const { id } = await createClientRequest(api);
  const user = await createStaff(api, profile);

  expect((await api.callAs(user, getRequestEndpoint, { id })).status).toBe(expectedStatus);
});
