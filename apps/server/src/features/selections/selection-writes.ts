import { ApiError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { createSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Database } from '../../database/database.ts';
import { lockEditableRequest } from '../client-requests/request-access.ts';
import { lockOwnSelection } from './selection-locks.ts';

/** Does nothing when `user` has a selection with `id`, and throws 404 when someone else has. */
export async function createSelection(
  transaction: Database,
  user: StaffMember,
  { propertyIds, ...fields }: ParsedInput<typeof createSelectionEndpoint>,
  now: Date,
): Promise<void> {
  if (fields.requestId) {
    await lockEditableRequest(transaction, user, fields.requestId);
  }
  const inserted = await transaction
    .insertInto('selections')
    .values({ ...fields, ownerId: user.id, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) {
    await insertItems(transaction, inserted.id, propertyIds);
  } else {
    await lockOwnSelection(transaction, user, fields.id);
  }
}

async function insertItems(transaction: Database, selectionId: string, propertyIds: string[]): Promise<void> {
  const distinctIds = [...new Set(propertyIds)];
  const properties = await transaction
    .selectFrom('properties')
    .select('id')
    .where('id', 'in', distinctIds)
    .execute();
  const missingIds = distinctIds.filter((id) => !properties.some((property) => property.id === id));
  if (missingIds.length > 0) {
    const fieldErrors = Object.fromEntries(missingIds.map((id) => [id, 'selected_property_missing']));
    const message = `propertyIds holds unknown listings: ${missingIds.join(', ')}`;
    throw new ApiError(422, 'selected_property_missing', message, fieldErrors);
  }
  await transaction
    .insertInto('selectionItems')
    .values(distinctIds.map((propertyId, position) => ({ selectionId, propertyId, position })))
    .execute();
}

export async function markSelectionShared(
  transaction: Database,
  user: StaffMember,
  selectionId: string,
  now: Date,
): Promise<void> {
  const { sentAt } = await lockOwnSelection(transaction, user, selectionId);
  if (sentAt === null) {
    await transaction
      .updateTable('selections')
      .set({ channel: 'share', sentAt: now.toISOString() })
      .where('id', '=', selectionId)
      .execute();
  }
}

/** Allowed on a closed request too: its owner must always be able to withdraw a public link. */
export async function revokeSelection(
  transaction: Database,
  user: StaffMember,
  selectionId: string,
  now: Date,
): Promise<void> {
  const { revokedAt } = await lockOwnSelection(transaction, user, selectionId);
  if (revokedAt === null) {
    await transaction
      .updateTable('selections')
      .set({ revokedAt: now.toISOString() })
      .where('id', '=', selectionId)
      .execute();
  }
}
