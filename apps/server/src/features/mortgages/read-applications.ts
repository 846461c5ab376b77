import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { ApplicationStatus } from '@realtor/domain/mortgages/application';
import type { ApplicationDetail, listApplicationsEndpoint } from '@realtor/domain/mortgages/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import { selectRowCount } from '../../database/row-counts.ts';
import { canReadRequest } from '../client-requests/request-access.ts';
import { selectStaffSummary } from '../staff/select-staff-summary.ts';
import { APPLICATION_COLUMNS } from './request-applications.ts';

function canListAllApplications({ officeRole }: StaffMember): boolean {
  return officeRole === 'broker' || officeRole === 'manager';
}

/** A condition on `mortgage_applications`. An application follows its request when that is transferred. */
function canListApplication(user: StaffMember): Expression<SqlBool> {
  if (canListAllApplications(user)) {
    return sql<SqlBool>`TRUE`;
  }
  return sql<SqlBool>`mortgage_applications.request_owner_id = ${user.id}`;
}

function selectApplicationDetails(database: Database, user: StaffMember) {
  return database
    .selectFrom('mortgageApplications')
    .innerJoin('clientRequests', 'clientRequests.id', 'mortgageApplications.requestId')
    .select(APPLICATION_COLUMNS)
    .select((builder) => [
      'mortgageApplications.requestId',
      'clientRequests.number as requestNumber',
      sql<string | null>`CASE WHEN ${canReadRequest(user)} THEN client_name END`.as('clientName'),
      selectStaffSummary(builder.ref('clientRequests.ownerId')).as('agent'),
      selectStaffSummary(builder.ref('mortgageApplications.decidedById')).as('decidedBy'),
    ]);
}

/** Returns null unless `user` may list the application or read its request. */
export async function findApplication(
  database: Database,
  user: StaffMember,
  applicationId: string,
): Promise<ApplicationDetail | null> {
  const application = await selectApplicationDetails(database, user)
    .where('mortgageApplications.id', '=', applicationId)
    .where((builder) => builder.or([canListApplication(user), canReadRequest(user)]))
    .executeTakeFirst();
  return application ?? null;
}

/** The brokers' queue is oldest first; every other list is newest first. */
export function listApplications(
  database: Database,
  user: StaffMember,
  { status, limit, offset }: ParsedInput<typeof listApplicationsEndpoint>,
): Promise<ApplicationDetail[]> {
  const direction = user.officeRole === 'broker' && status === 'submitted' ? 'asc' : 'desc';
  // The page is chosen first, so that the skipped rows are not joined.
  const pageIds = database
    .selectFrom('mortgageApplications')
    .select('id')
    .where(canListApplication(user))
    .where('status', '=', status)
    .orderBy('createdAt', direction)
    .orderBy('id', direction)
    .limit(limit)
    .offset(offset);
  return selectApplicationDetails(database, user)
    .where('mortgageApplications.id', 'in', pageIds)
    .orderBy('mortgageApplications.createdAt', direction)
    .orderBy('mortgageApplications.id', direction)
    .execute();
}

/** The whole agency's applications are too many to read, so their counts come from `row_counts`. */
export function countApplications(
  database: Database,
  user: StaffMember,
): Promise<Record<ApplicationStatus, number>> {
  const selectCount = (status: ApplicationStatus) =>
    canListAllApplications(user)
      ? sql<number>`${selectRowCount('mortgage_applications').where('category', '=', status)}`
      : sql<number>`(SELECT count(*) FROM mortgage_applications WHERE status = ${status} AND ${canListApplication(user)})`;
  return database
    .selectNoFrom([
      selectCount('submitted').as('submitted'),
      selectCount('approved').as('approved'),
      selectCount('rejected').as('rejected'),
      selectCount('withdrawn').as('withdrawn'),
    ])
    .executeTakeFirstOrThrow();
}
