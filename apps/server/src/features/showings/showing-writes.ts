import { ApiError, createDuplicateIdError, createNotFoundError } from '@realtor/domain/api/api-error';
import type { ShowingFields, ShowingResult } from '@realtor/domain/showings/endpoints';
import { hasStarted } from '@realtor/domain/showings/schedule';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { FieldConflict, FieldEdit } from '@realtor/domain/sync/merge-edit';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Showings } from '../../database/generated-types.ts';
import { lockEditableRequest } from '../client-requests/request-access.ts';
import { lockLinkedProperty } from '../properties/property-locks.ts';
import { mergeRowEdit } from '../sync/merge-row-edit.ts';

export interface WriteContext {
  transaction: Database;
  user: StaffMember;
  /** When the user made the change, which for a queued one precedes its arrival. */
  editedAt: Date;
}

export async function createShowing(context: WriteContext, id: string, fields: ShowingFields): Promise<void> {
  assertStartsInFuture(fields.startsAt, context.editedAt);
  await lockLinkedRecords(context, fields);
  await context.transaction
    .insertInto('showings')
    .values({ ...fields, id, ownerId: context.user.id })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createDuplicateIdError('Showing', id));
}

export async function editShowing(
  context: WriteContext,
  id: string,
  edit: FieldEdit<ShowingFields>,
): Promise<FieldConflict[]> {
  await lockLinkedRecords(context, edit.changes);
  const showing = await lockOwnShowing(context, id);
  assertScheduled(showing);
  if (edit.changes.startsAt !== undefined && edit.changes.startsAt !== showing.startsAt) {
    assertStartsInFuture(edit.changes.startsAt, context.editedAt);
  }
  const { appliedChanges, fieldEditTimes, conflicts } = mergeRowEdit(showing, edit, context.editedAt);
  await context.transaction
    .updateTable('showings')
    .set({ ...appliedChanges, fieldEditTimes })
    .where('id', '=', id)
    .execute();
  return conflicts;
}

export async function cancelShowing(context: WriteContext, id: string): Promise<void> {
  const showing = await lockOwnShowing(context, id);
  if (showing.status === 'cancelled') {
    return;
  }
  assertScheduled(showing);
  await context.transaction
    .updateTable('showings')
    .set({ status: 'cancelled' })
    .where('id', '=', id)
    .execute();
}

export async function recordShowingResult(
  context: WriteContext,
  id: string,
  result: ShowingResult,
): Promise<void> {
  const showing = await lockOwnShowing(context, id);
  assertScheduled(showing);
  if (!hasStarted(showing, context.editedAt)) {
    throw new ApiError(409, 'showing_not_started', `Showing ${id} starts at ${showing.startsAt}`);
  }
  await context.transaction
    .updateTable('showings')
    .set({ ...result, status: 'done' })
    .where('id', '=', id)
    .execute();
}

/**
 * Locks the property and request that a showing is about to refer to, because their triggers cannot see an
 * uncommitted link. The order is that of the triggers: property, request, showing.
 */
async function lockLinkedRecords(
  { transaction, user }: WriteContext,
  { propertyId, requestId }: Partial<ShowingFields>,
): Promise<void> {
  if (propertyId) {
    await lockLinkedProperty(transaction, propertyId);
  }
  if (requestId) {
    await lockEditableRequest(transaction, user, requestId);
  }
}

function lockOwnShowing({ transaction, user }: WriteContext, id: string): Promise<Selectable<Showings>> {
  return transaction
    .selectFrom('showings')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', user.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Showing', id));
}

function assertScheduled({ id, status }: Selectable<Showings>): void {
  if (status !== 'scheduled') {
    throw new ApiError(409, 'showing_completed', `Showing ${id} has the final status ${status}`);
  }
}

function assertStartsInFuture(startsAt: string, editedAt: Date): void {
  if (hasStarted({ startsAt }, editedAt)) {
    throw new ApiError(400, 'showing_in_past', `startsAt ${startsAt} must be in the future`, {
      startsAt: 'showing_in_past',
    });
  }
}
