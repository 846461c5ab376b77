import { ApiError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import { isSearchRequest } from '@realtor/domain/client-requests/client-request';
import type { createPropertyEndpoint, updatePropertyEndpoint } from '@realtor/domain/my-properties/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Database } from '../../database/database.ts';
import { lockEditableRequest } from '../client-requests/request-access.ts';
import { lockOwnProperty } from '../properties/property-locks.ts';
import { assertAgentRights } from '../staff/assert-agent-rights.ts';

export async function createProperty(
  transaction: Database,
  user: StaffMember,
  { requestId, ...listing }: ParsedInput<typeof createPropertyEndpoint>,
): Promise<void> {
  assertAgentRights(user);
  if (requestId !== undefined) {
    await lockRequestForListing(transaction, user, requestId, listing.id);
  }
  await assertDistrictExists(transaction, listing.districtId);

  const insertedRow = await transaction
    .insertInto('properties')
    .values({ ...listing, ownerId: user.id })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    // The reply to an earlier attempt was lost, and the user may have changed the form since.
    await updateProperty(transaction, user, listing);
  }
  if (requestId !== undefined) {
    await transaction
      .updateTable('clientRequests')
      .set({ propertyId: listing.id })
      .where('id', '=', requestId)
      .execute();
  }
}

export async function updateProperty(
  transaction: Database,
  user: StaffMember,
  { id, ...listing }: ParsedInput<typeof updatePropertyEndpoint>,
): Promise<void> {
  await lockOwnProperty(transaction, user.id, id);
  await assertDistrictExists(transaction, listing.districtId);
  await transaction.updateTable('properties').set(listing).where('id', '=', id).execute();
}

async function lockRequestForListing(
  transaction: Database,
  user: StaffMember,
  requestId: string,
  propertyId: string,
): Promise<void> {
  const request = await lockEditableRequest(transaction, user, requestId);
  if (isSearchRequest(request)) {
    throw new ApiError(
      409,
      'request_not_offering',
      `Request ${requestId} has type ${request.type}, not sell or let`,
    );
  }
  if (request.propertyId !== null && request.propertyId !== propertyId) {
    throw new ApiError(409, 'request_has_listing', `Request ${requestId} has listing ${request.propertyId}`);
  }
}

async function assertDistrictExists(transaction: Database, districtId: number): Promise<void> {
  const district = await transaction
    .selectFrom('districts')
    .select('id')
    .where('id', '=', districtId)
    .executeTakeFirst();
  if (!district) {
    throw new ApiError(422, 'unknown_district', `District ${districtId} does not exist`);
  }
}
