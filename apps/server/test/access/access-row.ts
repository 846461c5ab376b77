import type { Endpoint, RawInput } from '@realtor/domain/api/endpoint';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { createEndpointRequest, type RawRequest } from '../raw-request.ts';
import type { Role } from './roles.ts';
import type { Scenario } from './scenario.ts';

/** HTTP statuses. `others` covers the active roles that are not named; the two remaining roles default to 401. */
export type ExpectedStatuses = Partial<Record<Role, number>> & { others: number };

export const ALL_STAFF: ExpectedStatuses = { others: 200 };
export const AGENTS_ONLY: ExpectedStatuses = { owner: 200, otherAgent: 200, admin: 200, others: 403 };
export const OWNER_ONLY: ExpectedStatuses = { owner: 200, others: 404 };

export function expectForAnyone(status: number): ExpectedStatuses {
  return { others: status, deactivated: status, signedOut: status };
}

export function getExpectedStatus(expected: ExpectedStatuses, role: Role): number {
  return expected[role] ?? (role === 'deactivated' || role === 'signedOut' ? 401 : expected.others);
}

export interface AccessRow {
  /** The method and path pattern under which the route is registered. */
  route: string;
  /** Tells apart several rows of one route. */
  variant?: string;
  expected: ExpectedStatuses;
  /** Returns a valid request, after creating whatever else it needs. */
  createRequest: (scenario: Scenario, caller: StaffMember) => Promise<RawRequest> | RawRequest;
}

export interface EndpointRow extends AccessRow {
  endpoint: Endpoint;
  createInput: (scenario: Scenario, caller: StaffMember) => Promise<object> | object;
}

/** The input should set optional fields too, because the bad-input test mutates only the fields that it finds. */
export function defineRow<E extends Endpoint>(
  endpoint: E,
  expected: ExpectedStatuses,
  createInput: (
    scenario: Scenario,
    caller: StaffMember,
  ) => Promise<RawInput<E> & object> | (RawInput<E> & object),
  variant?: string,
): EndpointRow {
  return {
    route: `${endpoint.method} ${endpoint.path}`,
    variant,
    expected,
    endpoint,
    createInput,
    createRequest: async (scenario, caller) =>
      createEndpointRequest(endpoint, await createInput(scenario, caller)),
  };
}

export function formatRowName({ route, variant }: AccessRow): string {
  return variant === undefined ? route : `${route} (${variant})`;
}

export const PAGE = { limit: 20, offset: 0 };
