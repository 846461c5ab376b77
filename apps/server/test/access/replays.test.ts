import { randomUUID } from 'node:crypto';
import { refreshSessionEndpoint } from '@realtor/domain/auth/endpoints';
import {
  editRequestEndpoint,
  getRequestEndpoint,
  transferRequestEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import { takeInternalRequestEndpoint } from '@realtor/domain/internal-requests/endpoints';
import { markSelectionSharedEndpoint } from '@realtor/domain/selections/endpoints';
import { editShowingEndpoint } from '@realtor/domain/showings/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { beforeEach, describe, expect, test } from 'vitest';
import { startSession } from '../../src/features/auth/sessions.ts';
import { createStaff } from '../factories/staff.ts';
import { createEndpointRequest, sendRawRequest } from '../raw-request.ts';
import { type Scenario, setUpScenarios } from './scenario.ts';

const { api, resetScenario } = setUpScenarios();
let scenario: Scenario;
let keyHeader: Record<string, string>;

beforeEach(async () => {
  scenario = await resetScenario();
  keyHeader = { 'idempotency-key': randomUUID() };
});

async function transferRequest(): Promise<void> {
  const { staff, privateClient } = scenario;
  await api.callAs(staff.manager, transferRequestEndpoint, {
    id: privateClient.requestId,
    toId: staff.admin.id,
  });
}

async function updateStaff({ id }: StaffMember, changes: { isActive: boolean } | { officeRole: 'drafter' }) {
  await api.database.updateTable('staff').set(changes).where('id', '=', id).execute();
}

function createManager(): Promise<StaffMember> {
  return createStaff(api, { role: 'staff', officeRole: 'manager' });
}

async function getReadStatus(accessToken: string): Promise<number> {
  const request = createEndpointRequest(getRequestEndpoint, { id: scenario.privateClient.requestId });
  return (await sendRawRequest(api, request, accessToken)).status;
}

describe('a replayed idempotency key', () => {
  test('returns neither the request nor its overwritten values after a transfer', async () => {
    const input = {
      id: scenario.privateClient.requestId,
      changes: { notes: 'New' },
      previous: { notes: 'Old' },
    };
    const first = await api.callAs(scenario.staff.owner, editRequestEndpoint, input, keyHeader);
    await transferRequest();

    const replay = await api.callAs(scenario.staff.owner, editRequestEndpoint, input, keyHeader);

    expect(first.body?.conflicts).toHaveLength(1);
    expect(replay.body).toEqual({ record: null, conflicts: [] });
  });

  test('returns neither the showing nor its overwritten values after a transfer', async () => {
    const input = {
      id: scenario.privateClient.showingId,
      changes: { notes: 'New' },
      previous: { notes: 'Old' },
    };
    const first = await api.callAs(scenario.staff.owner, editShowingEndpoint, input, keyHeader);
    await transferRequest();

    const replay = await api.callAs(scenario.staff.owner, editShowingEndpoint, input, keyHeader);

    expect(first.body?.conflicts).toHaveLength(1);
    expect(replay.body).toEqual({ record: null, conflicts: [] });
  });

  test('returns no selection after a transfer', async () => {
    const input = { id: scenario.privateClient.selectionId };
    await api.callAs(scenario.staff.owner, markSelectionSharedEndpoint, input, keyHeader);
    await transferRequest();

    const replay = await api.callAs(scenario.staff.owner, markSelectionSharedEndpoint, input, keyHeader);

    expect(replay.status).toBe(404);
  });

  test('returns no internal request after a change of role', async () => {
    const lawyer = await createStaff(api, { role: 'staff', officeRole: 'lawyer' });
    const input = { id: scenario.referredClient.legalCheckId };
    await api.callAs(lawyer, takeInternalRequestEndpoint, input, keyHeader);
    await updateStaff(lawyer, { officeRole: 'drafter' });

    const replay = await api.callAs(lawyer, takeInternalRequestEndpoint, input, keyHeader);

    expect(replay).toEqual({ status: 200, body: null });
  });

  test("gives a colleague nothing of the owner's call", async () => {
    const input = { requestId: scenario.privateClient.requestId, id: randomUUID(), text: 'Call back' };
    await api.callAs(scenario.staff.owner, addRequestCommentEndpoint, input, keyHeader);

    const replay = await api.callAs(scenario.staff.otherAgent, addRequestCommentEndpoint, input, keyHeader);

    expect(replay.status).toBe(404);
  });

  test('is refused after deactivation', async () => {
    const manager = await createManager();
    const input = { requestId: scenario.privateClient.requestId, id: randomUUID(), text: 'Call back' };
    await api.callAs(manager, addRequestCommentEndpoint, input, keyHeader);
    await updateStaff(manager, { isActive: false });

    const replay = await api.callAs(manager, addRequestCommentEndpoint, input, keyHeader);

    expect(replay.error?.code).toBe('account_deactivated');
  });
});

describe('an access token', () => {
  test('stops working on deactivation', async () => {
    const manager = await createManager();
    const accessToken = await api.getAccessToken(manager);

    await updateStaff(manager, { isActive: false });

    expect(await getReadStatus(accessToken)).toBe(401);
  });

  test('loses the rights of a former role', async () => {
    const manager = await createManager();
    const accessToken = await api.getAccessToken(manager);

    await updateStaff(manager, { officeRole: 'drafter' });

    expect(await getReadStatus(accessToken)).toBe(404);
  });

  test('stops working when an old refresh token of its session is replayed', async () => {
    const { accessToken, refreshToken } = await startSession(api.dependencies, scenario.staff.owner);
    const successor = await api.callAs(null, refreshSessionEndpoint, { refreshToken });
    await api.callAs(null, refreshSessionEndpoint, { refreshToken: successor.body?.refreshToken ?? '' });

    await api.callAs(null, refreshSessionEndpoint, { refreshToken });

    expect(await getReadStatus(accessToken)).toBe(401);
  });

  test("is refused with another token's payload", async () => {
    const [header, , signature] = (await api.getAccessToken(scenario.staff.otherAgent)).split('.');
    const [, ownerPayload] = (await api.getAccessToken(scenario.staff.owner)).split('.');

    expect(await getReadStatus(`${header}.${ownerPayload}.${signature}`)).toBe(401);
  });

  test('is refused with the algorithm "none"', async () => {
    const header = Buffer.from('{"alg":"none"}').toString('base64url');
    const [, payload] = (await api.getAccessToken(scenario.staff.owner)).split('.');

    expect(await getReadStatus(`${header}.${payload}.`)).toBe(401);
  });
});
