import type { StaffSummary } from '@realtor/domain/staff/staff-summary';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** A JSON subquery for the person whom `staffId` refers to. It is null exactly when `staffId` is null. */
export function selectStaffSummary<Id extends string | null>(
  staffId: Expression<Id>,
): RawBuilder<StaffSummary | Extract<Id, null>> {
  return sql`(
    SELECT json_build_object('id', person.id, 'fullName', person.full_name, 'avatarUrl', person.avatar_url)
    FROM staff AS person WHERE person.id = ${staffId})`;
}
