import type { OfficeRole } from '@realtor/domain/staff/staff-member';
import { type RawBuilder, sql } from 'kysely';

/** A subquery for the ids of the client requests to which open work of `officeRole` refers. */
export function selectReferredRequestIds(
  officeRole: Extract<OfficeRole, 'broker' | 'lawyer'>,
): RawBuilder<string> {
  const fromInternalRequests = sql`
    SELECT request_id FROM internal_requests
    WHERE assignee_role = ${officeRole} AND status IN ('open', 'in_progress')`;
  const fromApplications = sql`SELECT request_id FROM mortgage_applications WHERE status = 'submitted'`;
  return officeRole === 'broker'
    ? sql`(${fromInternalRequests} UNION ALL ${fromApplications})`
    : sql`(${fromInternalRequests})`;
}
