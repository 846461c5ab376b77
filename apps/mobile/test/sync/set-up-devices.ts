import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { createClientRequest } from '@realtor/server/test/factories/client-requests';
import { createStaff } from '@realtor/server/test/factories/staff';
import type { TestBackend } from '@realtor/server/test/test-backend';
import { AGENT_COLLECTIONS } from './device-actions.ts';
import { TestDevice } from './test-device.ts';

export async function createSyncedDevice(
  backend: TestBackend,
  user: StaffMember,
  clockOffsetMs = 0,
): Promise<TestDevice> {
  const device = await TestDevice.create(backend, user, { collections: AGENT_COLLECTIONS, clockOffsetMs });
  await device.sync();
  device.network.paths = [];
  return device;
}

/** Creates an agent with one request, and a phone that holds it. */
export async function createAgentWithRequest(
  backend: TestBackend,
): Promise<{ agent: StaffMember; requestId: string; phone: TestDevice }> {
  const agent = await createStaff(backend);
  const request = await createClientRequest(backend, { ownerId: agent.id });
  return { agent, requestId: request.id, phone: await createSyncedDevice(backend, agent) };
}
