import { randomUUID } from 'node:crypto';
import type { RawInput } from '@realtor/domain/api/endpoint';
import { createSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import type { Selection } from '@realtor/domain/selections/selection';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { TestBackend } from '../test-backend.ts';
import { createProperty } from './properties.ts';

/** Creates an unsent selection through the API, of one new listing unless `propertyIds` is given. */
export async function createSelection(
  backend: TestBackend,
  owner: StaffMember,
  overrides: Partial<RawInput<typeof createSelectionEndpoint>> = {},
): Promise<Selection> {
  const { body, error } = await backend.callAs(owner, createSelectionEndpoint, {
    id: randomUUID(),
    ...overrides,
    propertyIds: overrides.propertyIds ?? [(await createProperty(backend)).id],
  });
  if (!body) {
    throw new Error(`Creating a selection failed: ${error?.message}`);
  }
  return body;
}

/** Submits a listing's form on the client's page as a browser does, without following the redirect. */
export function postReaction(
  pageUrl: string,
  listingNumber: number,
  fields: Record<string, string>,
): Promise<Response> {
  const body = new URLSearchParams({ listingNumber: String(listingNumber), ...fields });
  return fetch(pageUrl, { method: 'POST', body, redirect: 'manual' });
}
