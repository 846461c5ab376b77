import { ApiError, createDuplicateIdError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { createRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import type { RequestFields } from '@realtor/domain/client-requests/request-fields';
import { hasAgentRights, type StaffMember } from '@realtor/domain/staff/staff-member';
import type { FieldConflict, FieldEdit } from '@realtor/domain/sync/merge-edit';
import type { Database } from '../../database/database.ts';
import { assertAgentRights } from '../staff/assert-agent-rights.ts';
import { mergeRowEdit } from '../sync/merge-row-edit.ts';
import { assertRequestOpen, lockEditableRequest, lockReadableRequest } from './request-access.ts';

/** Who changes which request, and when they did so on their phone. */
export interface RequestWrite {
  transaction: Database;
  user: StaffMember;
  requestId: string;
  editedAt: Date;
}

type NewRequestFields = Omit<ParsedInput<typeof createRequestEndpoint>, 'id' | 'ageMs'>;

export async function createRequest(write: RequestWrite, fields: NewRequestFields): Promise<void> {
  const { transaction, user, requestId } = write;
  assertAgentRights(user);
  const createdAt = write.editedAt.toISOString();
  await transaction
    .insertInto('clientRequests')
    .values({ ...fields, id: requestId, creatorId: user.id, ownerId: user.id, createdAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createDuplicateIdError('Request', requestId));
  await transaction
    .insertInto('requestEvents')
    .values({ requestId, kind: 'created', actorId: user.id, createdAt })
    .execute();
}

export async function editRequest(
  write: RequestWrite,
  edit: FieldEdit<RequestFields>,
): Promise<FieldConflict[]> {
  const { transaction, user, requestId, editedAt } = write;
  const request = await lockEditableRequest(transaction, user, requestId);
  const { appliedChanges, fieldEditTimes, conflicts } = mergeRowEdit(request, edit, editedAt);
  await transaction
    .updateTable('clientRequests')
    .set({ ...appliedChanges, fieldEditTimes })
    .where('id', '=', requestId)
    .execute();
  return conflicts;
}

/** Triggers move the request's selections and scheduled showings, and notify the recipient. */
export async function transferRequest(write: RequestWrite, toId: string): Promise<void> {
  const { transaction, user, requestId, editedAt } = write;
  const request = await lockReadableRequest(transaction, user, requestId);
  if (request.ownerId !== user.id && user.officeRole !== 'manager') {
    throw new ApiError(
      403,
      'not_request_owner',
      `Only the owner or a manager may transfer request ${requestId}`,
    );
  }
  assertRequestOpen(request);

  const recipient = await transaction
    .selectFrom('staff')
    .select(['id', 'role'])
    .where('id', '=', toId)
    .where('isActive', '=', true)
    .executeTakeFirst();
  if (!recipient || !hasAgentRights(recipient)) {
    throw new ApiError(422, 'recipient_not_agent', `toId ${toId} is not an active agent`);
  }
  if (recipient.id === request.ownerId) {
    throw new ApiError(422, 'recipient_is_owner', `toId ${toId} already owns request ${requestId}`);
  }

  await transaction
    .updateTable('clientRequests')
    .set({ ownerId: toId })
    .where('id', '=', requestId)
    .execute();
  await transaction
    .insertInto('requestEvents')
    .values({
      requestId,
      kind: 'transferred',
      actorId: user.id,
      fromId: request.ownerId,
      toId,
      createdAt: editedAt.toISOString(),
    })
    .execute();
}
