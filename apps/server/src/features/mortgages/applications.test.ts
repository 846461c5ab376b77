import { randomUUID } from 'node:crypto';
import type { RawInput } from '@realtor/domain/api/endpoint';
import {
  completeRequestEndpoint,
  getRequestEndpoint,
  refuseRequestEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import {
  countApplicationsEndpoint,
  decideApplicationEndpoint,
  getApplicationEndpoint,
  listApplicationsEndpoint,
  MAX_APPLICATIONS_PER_REQUEST,
  submitApplicationEndpoint,
} from '@realtor/domain/mortgages/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createApplication, createProgram } from '../../../test/factories/mortgages.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();
let agent: StaffMember;
let broker: StaffMember;
let request: { id: string; ownerId: string };
let programId: string;

beforeEach(async () => {
  await api.database.deleteFrom('mortgageApplications').execute();
  agent = await createStaff(api);
  broker = await createStaff(api, { role: 'staff', officeRole: 'broker' });
  request = await createClientRequest(api, { ownerId: agent.id });
  programId = (
    await createProgram(api, { rate: 12, minDownPct: 20, maxTermYears: 30, maxAmount: 30_000_000 })
  ).id;
});

function submitApplication(
  overrides: Partial<RawInput<typeof submitApplicationEndpoint>> = {},
  user = agent,
) {
  return api.callAs(user, submitApplicationEndpoint, {
    id: randomUUID(),
    requestId: request.id,
    programId,
    price: 10_000_000,
    downPayment: 2_000_000,
    termYears: 20,
    ...overrides,
  });
}

describe('submitting', () => {
  test("an application reaches the brokers' queue", async () => {
    await submitApplication();

    const { body } = await api.callAs(broker, listApplicationsEndpoint, {});

    expect(body?.items).toMatchObject([
      { status: 'submitted', clientName: 'Maria Kuznetsova', agent: { id: agent.id } },
    ]);
  });

  test('an application keeps the rate at which it was quoted', async () => {
    const id = randomUUID();
    await submitApplication({ id });

    await api.database.updateTable('mortgagePrograms').set({ rate: 15 }).execute();

    expect((await api.callAs(agent, getApplicationEndpoint, { id })).body?.rate).toBe(12);
  });

  test.each([{ downPayment: 1_999_999 }, { termYears: 31 }, { price: 50_000_000, downPayment: 19_999_999 }])(
    "%o breaks the program's limits",
    async (terms) => {
      expect((await submitApplication(terms)).error?.code).toBe('program_mismatch');
    },
  );

  test('a down payment equal to the price is rejected', async () => {
    const { error } = await submitApplication({ downPayment: 10_000_000 });

    expect(error?.fieldErrors).toEqual({ downPayment: 'down_payment_too_high' });
  });

  test('a quote at an outdated rate is refused', async () => {
    expect((await submitApplication({ quotedRate: 11.5 })).error?.code).toBe('rate_changed');
  });

  test('an inactive program is refused', async () => {
    const program = await createProgram(api, { isActive: false });

    expect((await submitApplication({ programId: program.id })).error?.code).toBe('program_unavailable');
  });

  test("an agent cannot apply on a colleague's request", async () => {
    expect((await submitApplication({}, await createStaff(api))).status).toBe(404);
  });

  test('an application past the limit of a request is refused', async () => {
    await Promise.all(
      Array.from({ length: MAX_APPLICATIONS_PER_REQUEST }, () => createApplication(api, request)),
    );

    expect((await submitApplication()).error?.code).toBe('too_many_applications');
  });
});

describe('reading', () => {
  test('another agent gets 404', async () => {
    const { id } = await createApplication(api, request);

    expect((await api.callAs(await createStaff(api), getApplicationEndpoint, { id })).status).toBe(404);
  });

  test('an application follows its request to a new owner', async () => {
    await createApplication(api, request);
    const colleague = await createStaff(api);

    await api.database
      .updateTable('clientRequests')
      .set({ ownerId: colleague.id })
      .where('id', '=', request.id)
      .execute();

    expect((await api.callAs(agent, countApplicationsEndpoint, {})).body?.submitted).toBe(0);
    expect((await api.callAs(colleague, countApplicationsEndpoint, {})).body?.submitted).toBe(1);
  });

  test("the brokers' queue is oldest first", async () => {
    const newer = await createApplication(api, request, { createdAt: '2027-01-12T10:00:00Z' });
    const older = await createApplication(api, request, { createdAt: '2027-01-11T10:00:00Z' });

    const { body } = await api.callAs(broker, listApplicationsEndpoint, {});

    expect(body?.items.map(({ id }) => id)).toEqual([older.id, newer.id]);
  });
});

describe('deciding', () => {
  test("the agent sees the broker's decision and note", async () => {
    const { id } = await createApplication(api, request);

    await api.callAs(broker, decideApplicationEndpoint, {
      id,
      status: 'approved',
      note: 'Valid for 90 days',
    });

    expect((await api.callAs(agent, getApplicationEndpoint, { id })).body).toMatchObject({
      status: 'approved',
      decisionNote: 'Valid for 90 days',
      decidedBy: { id: broker.id },
    });
  });

  test('a rejection needs a note', async () => {
    const { id } = await createApplication(api, request);

    const { error } = await api.callAs(broker, decideApplicationEndpoint, { id, status: 'rejected' });

    expect(error?.fieldErrors).toEqual({ note: 'required' });
  });

  test('an agent cannot approve their own application', async () => {
    const { id } = await createApplication(api, request);

    const { error } = await api.callAs(agent, decideApplicationEndpoint, { id, status: 'approved' });

    expect(error?.code).toBe('not_broker');
  });

  test('of two concurrent decisions, one is refused', async () => {
    const { id } = await createApplication(api, request);

    const responses = await Promise.all([
      api.callAs(broker, decideApplicationEndpoint, { id, status: 'approved' }),
      api.callAs(broker, decideApplicationEndpoint, { id, status: 'rejected', note: 'Low income' }),
    ]);

    expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(['already_decided']);
  });
});

describe('closing the request', () => {
  const refuseRequest = () =>
    api.callAs(agent, refuseRequestEndpoint, { id: request.id, reason: 'unreachable' });
  const completeRequest = () => api.callAs(agent, completeRequestEndpoint, { id: request.id });

  test.each([
    ['a refusal', refuseRequest],
    ['a won deal', completeRequest],
  ])("%s takes a waiting application out of the brokers' queue", async (_closure, closeRequest) => {
    await createApplication(api, request);

    await closeRequest();

    const { body } = await api.callAs(broker, countApplicationsEndpoint, {});
    expect(body).toMatchObject({ submitted: 0, withdrawn: 1 });
  });

  test('a decided application keeps its status', async () => {
    const { id } = await createApplication(api, request);
    await api.callAs(broker, decideApplicationEndpoint, { id, status: 'approved' });

    await refuseRequest();

    expect((await api.callAs(agent, getApplicationEndpoint, { id })).body?.status).toBe('approved');
  });

  test("the application of another request stays in the brokers' queue", async () => {
    const { id } = await createApplication(api, await createClientRequest(api, { ownerId: agent.id }));

    await refuseRequest();

    expect((await api.callAs(broker, getApplicationEndpoint, { id })).body?.status).toBe('submitted');
  });

  test("a broker's access to the request ends", async () => {
    await createApplication(api, request);

    await refuseRequest();

    expect((await api.callAs(broker, getRequestEndpoint, { id: request.id })).status).toBe(404);
  });

  test('a broker cannot decide a withdrawn application', async () => {
    const { id } = await createApplication(api, request);
    await refuseRequest();

    const { error } = await api.callAs(broker, decideApplicationEndpoint, { id, status: 'approved' });

    expect(error?.code).toBe('application_withdrawn');
  });
});
