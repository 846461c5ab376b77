import { createNotFoundError } from '@realtor/domain/api/api-error';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { type Expression, type Selectable, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { InternalRequests } from '../../database/generated-types.ts';

/** A condition on the table `internal_requests`: the author and the addressed role may read a request. */
export function canReadInternalRequest({ id, officeRole }: StaffMember): Expression<SqlBool> {
  const isAuthor = sql<SqlBool>`internal_requests.author_id = ${id}`;
  return officeRole === null
    ? isAuthor
    : sql<SqlBool>`(${isAuthor} OR internal_requests.assignee_role = ${officeRole})`;
}

/** Locks an internal request until the end of `transaction`. Throws 404 unless `user` may read it. */
export async function lockInternalRequest(
  transaction: Database,
  user: StaffMember,
  id: string,
): Promise<Selectable<InternalRequests>> {
  const request = await transaction
    .selectFrom('internalRequests')
    .selectAll()
    .where('id', '=', id)
    .where(canReadInternalRequest(user))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!request) {
    throw createNotFoundError('Internal request', id);
  }
  return request;
}
