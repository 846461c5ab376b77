import { ApiError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { finishInternalRequestEndpoint } from '@realtor/domain/internal-requests/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { InternalRequests } from '../../database/generated-types.ts';
import { lockInternalRequest } from './access.ts';
import { attachUpload } from './files.ts';

type InternalRequestRow = Selectable<InternalRequests>;

export async function takeInternalRequest(
  transaction: Database,
  user: StaffMember,
  id: string,
  now: Date,
): Promise<void> {
  const request = await lockInternalRequest(transaction, user, id);
  if (user.officeRole !== request.assigneeRole) {
    throw new ApiError(403, 'wrong_role', `Only a ${request.assigneeRole} may take internal request ${id}`);
  }
  assertNotTaken(request);
  await transaction
    .updateTable('internalRequests')
    .set({ status: 'in_progress', assigneeId: user.id, takenAt: now.toISOString() })
    .where('id', '=', id)
    .execute();
}

export async function withdrawInternalRequest(
  transaction: Database,
  user: StaffMember,
  id: string,
): Promise<void> {
  const request = await lockInternalRequest(transaction, user, id);
  if (request.authorId !== user.id) {
    throw new ApiError(403, 'not_author', `Only the author may withdraw internal request ${id}`);
  }
  assertNotTaken(request);
  await transaction.deleteFrom('internalRequests').where('id', '=', id).execute();
}

export async function releaseInternalRequest(
  transaction: Database,
  user: StaffMember,
  id: string,
): Promise<void> {
  assertInProgressBy(await lockInternalRequest(transaction, user, id), user);
  await transaction
    .updateTable('internalRequests')
    .set({ status: 'open', assigneeId: null, takenAt: null })
    .where('id', '=', id)
    .execute();
}

export async function finishInternalRequest(
  transaction: Database,
  user: StaffMember,
  { id, note, file }: ParsedInput<typeof finishInternalRequestEndpoint>,
  now: Date,
): Promise<void> {
  const request = await lockInternalRequest(transaction, user, id);
  assertInProgressBy(request, user);
  if (file) {
    await attachUpload(transaction, user, request, { ...file, purpose: 'result' });
  }
  await transaction
    .updateTable('internalRequests')
    .set({ status: 'done', resultNote: note, finishedAt: now.toISOString() })
    .where('id', '=', id)
    .execute();
}

function assertNotTaken({ id, status }: InternalRequestRow): void {
  if (status !== 'open') {
    throw new ApiError(409, 'already_taken', `Internal request ${id} has status ${status}, not open`);
  }
}

function assertInProgressBy({ id, status, assigneeId }: InternalRequestRow, user: StaffMember): void {
  if (assigneeId !== user.id) {
    throw new ApiError(403, 'not_assignee', `The caller is not the assignee of internal request ${id}`);
  }
  if (status === 'done') {
    throw new ApiError(409, 'already_finished', `Internal request ${id} has the final status done`);
  }
}
