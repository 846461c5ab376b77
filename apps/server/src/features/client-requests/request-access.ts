import { ApiError, createNotFoundError } from '@realtor/domain/api/api-error';
import { isRequestClosed } from '@realtor/domain/client-requests/client-request';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { type Expression, type Selectable, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ClientRequests } from '../../database/generated-types.ts';
import { selectReferredRequestIds } from './office-referrals.ts';

export type RequestRow = Selectable<ClientRequests>;

/** A condition on the table `client_requests`, which the query must not alias. */
export function canReadRequest(user: StaffMember): Expression<SqlBool> {
  if (user.officeRole === 'manager') {
    return sql<SqlBool>`TRUE`;
  }
  if (user.officeRole === 'broker' || user.officeRole === 'lawyer') {
    return sql<SqlBool>`EXISTS (
      SELECT FROM ${selectReferredRequestIds(user.officeRole)} AS referral
      WHERE referral.request_id = client_requests.id)`;
  }
  return sql<SqlBool>`client_requests.owner_id = ${user.id}`;
}

/** Reads a request without a lock. Throws 404 unless `user` may read it. */
export async function getReadableRequest(
  database: Database,
  user: StaffMember,
  requestId: string,
): Promise<RequestRow> {
  const request = await database
    .selectFrom('clientRequests')
    .selectAll()
    .where('id', '=', requestId)
    .where(canReadRequest(user))
    .executeTakeFirst();
  if (!request) {
    throw createNotFoundError('Request', requestId);
  }
  return request;
}

/**
 * Locks a request until the end of `transaction`.
 * Every write to a request or its children takes this lock first, so that concurrent writes cannot deadlock.
 */
export async function lockRequest(transaction: Database, requestId: string): Promise<void> {
  await transaction
    .selectFrom('clientRequests')
    .select('id')
    .where('id', '=', requestId)
    .forNoKeyUpdate()
    .execute();
}

/** Locks a request, then throws 404 unless `user` may read it. */
export async function lockReadableRequest(
  transaction: Database,
  user: StaffMember,
  requestId: string,
): Promise<RequestRow> {
  await lockRequest(transaction, requestId);
  return getReadableRequest(transaction, user, requestId);
}

/** Like `lockReadableRequest`, and also throws 403 unless `user` is the owner and 409 if the request is closed. */
export async function lockEditableRequest(
  transaction: Database,
  user: StaffMember,
  requestId: string,
): Promise<RequestRow> {
  const request = await lockReadableRequest(transaction, user, requestId);
  if (request.ownerId !== user.id) {
    throw new ApiError(403, 'not_request_owner', `Only the owner may change request ${requestId}`);
  }
  assertRequestOpen(request);
  return request;
}

export function assertRequestOpen(request: RequestRow): void {
  if (isRequestClosed(request)) {
    throw new ApiError(409, 'request_closed', `Request ${request.id} has the final status ${request.status}`);
  }
}
