import {
  completeRequestEndpoint,
  editRequestEndpoint,
  getRequestEndpoint,
  postponeRequestEndpoint,
  refuseRequestEndpoint,
  resumeRequestEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import { describe, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { resumeRequestsJob } from './jobs.ts';

const api = setUpTestApi();
const DAY_MS = 86_400_000;

/** Sets the clock to 01:30 on 12 January in Yekaterinburg, which is still 11 January in UTC. */
async function setUpRequest() {
  api.setClock(new Date('2030-01-12T01:30:00+05:00'));
  const owner = await createStaff(api);
  const { id } = await createClientRequest(api, { ownerId: owner.id, followUpAt: '2030-02-01T10:00:00Z' });
  const postponeRequest = (date: string, overrides = {}) =>
    api.callAs(owner, postponeRequestEndpoint, { id, date, timeZone: 'Asia/Yekaterinburg', ...overrides });
  const readRequest = async () => (await api.callAs(owner, getRequestEndpoint, { id })).body;
  return { owner, id, postponeRequest, readRequest };
}

describe('postponing', () => {
  test("yesterday in the agent's time zone is refused", async () => {
    const { postponeRequest } = await setUpRequest();

    expect((await postponeRequest('2030-01-11')).error?.code).toBe('date_in_past');
  });

  test("today in the agent's time zone is accepted", async () => {
    const { postponeRequest } = await setUpRequest();

    expect((await postponeRequest('2030-01-12')).body?.record).toMatchObject({
      status: 'postponed',
      postponedUntil: '2030-01-12',
      events: [{ kind: 'postponed', postponedUntil: '2030-01-12' }],
    });
  });

  test('the date is judged at the time of the edit, not of its delivery', async () => {
    const { postponeRequest } = await setUpRequest();

    expect((await postponeRequest('2030-01-11', { ageMs: 2 * DAY_MS })).status).toBe(200);
  });

  test('an unknown time zone is invalid input', async () => {
    const { postponeRequest } = await setUpRequest();

    expect((await postponeRequest('2030-01-13', { timeZone: 'Mars/Olympus' })).status).toBe(400);
  });

  test('of two postponements from different devices the later one wins', async () => {
    const { postponeRequest } = await setUpRequest();
    await postponeRequest('2030-01-20', { previousDate: null });

    const { body } = await postponeRequest('2030-01-15', { previousDate: null, ageMs: 60_000 });

    expect(body?.record?.postponedUntil).toBe('2030-01-20');
    expect(body?.conflicts).toEqual([
      { field: 'postponedUntil', winner: 'stored', losingValue: '2030-01-15' },
    ]);
  });
});

describe('resuming', () => {
  test('the owner resumes a postponed request by hand', async () => {
    const { owner, id, postponeRequest } = await setUpRequest();
    await postponeRequest('2030-01-20');

    const { body } = await api.callAs(owner, resumeRequestEndpoint, { id, previousDate: '2030-01-20' });

    expect(body?.record).toMatchObject({ status: 'active', postponedUntil: null });
  });

  test('resuming an active request adds no history entry', async () => {
    const { owner, id } = await setUpRequest();

    expect((await api.callAs(owner, resumeRequestEndpoint, { id })).body?.record?.events).toEqual([]);
  });

  test('the job leaves a request postponed until its date begins', async () => {
    const { postponeRequest, readRequest } = await setUpRequest();
    await postponeRequest('2030-01-13');
    api.setClock(new Date('2030-01-12T23:58:00+05:00'));

    await resumeRequestsJob.run(api.dependencies, null);

    expect((await readRequest())?.status).toBe('postponed');
  });

  test('the job resumes a due request, with a history entry that has no actor', async () => {
    const { postponeRequest, readRequest } = await setUpRequest();
    await postponeRequest('2030-01-13');
    api.setClock(new Date('2030-01-13T00:00:00+05:00'));

    await resumeRequestsJob.run(api.dependencies, null);

    expect(await readRequest()).toMatchObject({
      status: 'active',
      events: [{ kind: 'postponed' }, { kind: 'resumed', actor: null }],
    });
  });
});

describe('closing', () => {
  test('a refusal stores its reason', async () => {
    const { owner, id } = await setUpRequest();

    const { body } = await api.callAs(owner, refuseRequestEndpoint, {
      id,
      reason: 'other',
      note: 'Emigrated',
    });

    expect(body?.record).toMatchObject({ status: 'refused', refuseReason: 'other', refuseNote: 'Emigrated' });
  });

  test('marking a postponed request as done clears its date and its follow-up', async () => {
    const { owner, id, postponeRequest } = await setUpRequest();
    await postponeRequest('2030-01-20');

    const { body } = await api.callAs(owner, completeRequestEndpoint, { id });

    expect(body?.record).toMatchObject({ status: 'done', resumeAt: null, followUpAt: null });
  });

  test('a closed request accepts no further change', async () => {
    const { owner, id, postponeRequest } = await setUpRequest();
    await api.callAs(owner, refuseRequestEndpoint, { id, reason: 'unreachable' });

    const responses = [
      await api.callAs(owner, editRequestEndpoint, { id, changes: { notes: 'Late' } }),
      await api.callAs(owner, resumeRequestEndpoint, { id }),
      await api.callAs(owner, completeRequestEndpoint, { id }),
      await postponeRequest('2030-01-20'),
    ];

    expect(responses.map(({ error }) => error?.code)).toEqual(Array(4).fill('request_closed'));
  });
});
