import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { listInternalRequestsEndpoint } from '@realtor/domain/internal-requests/endpoints';
import type {
  InternalRequest,
  InternalRequestHeader,
  InternalRequestStatus,
} from '@realtor/domain/internal-requests/internal-request';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { selectRowCount } from '../../database/row-counts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { canReadRequest } from '../client-requests/request-access.ts';
import { FILE_URL_LIFETIME_SECONDS } from '../media/url-signer.ts';
import { readPropertyCards } from '../properties/property-cards.ts';
import { selectStaffSummary } from '../staff/select-staff-summary.ts';
import { canReadInternalRequest } from './access.ts';

type ListInput = ParsedInput<typeof listInternalRequestsEndpoint>;

function selectHeaders(database: Database, user: StaffMember) {
  return database
    .selectFrom('internalRequests')
    .select([
      'id',
      'number',
      'kind',
      'status',
      'text',
      'assigneeRole',
      'propertyId',
      'createdAt',
      'finishedAt',
    ])
    .select((builder) => [
      selectStaffSummary(builder.ref('internalRequests.authorId')).as('author'),
      selectStaffSummary(builder.ref('internalRequests.assigneeId')).as('assignee'),
      jsonObjectFrom(
        builder
          .selectFrom('clientRequests')
          .select(['clientRequests.id', 'clientRequests.number', 'clientName'])
          .whereRef('clientRequests.id', '=', 'internalRequests.requestId')
          .where(canReadRequest(user)),
      ).as('clientRequest'),
      builder
        .selectFrom('internalRequestComments')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('internalRequestId', '=', 'internalRequests.id')
        .$asScalar()
        .$notNull()
        .as('commentCount'),
    ]);
}

/** A role's queue is oldest first, and the caller's own work leads the work in progress. The rest is newest first. */
function selectPageIds(database: Database, user: StaffMember, { status, limit, offset }: ListInput) {
  return database
    .selectFrom('internalRequests')
    .select('id')
    .where(canReadInternalRequest(user))
    .where('status', '=', status)
    .$if(status === 'in_progress', (query) => query.orderBy(sql`assignee_id = ${user.id}`, 'desc'))
    .orderBy('number', status === 'open' && user.officeRole !== null ? 'asc' : 'desc')
    .limit(limit)
    .offset(offset);
}

export async function listInternalRequests(
  dependencies: Dependencies,
  user: StaffMember,
  input: ListInput,
): Promise<InternalRequestHeader[]> {
  const { database } = dependencies;
  const ids = (await selectPageIds(database, user, input).execute()).map(({ id }) => id);
  const rows = await selectHeaders(database, user)
    .where('id', '=', sql<string>`ANY(${ids}::uuid[])`)
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
  const cards = await readPropertyCards(
    dependencies,
    rows.flatMap(({ propertyId }) => propertyId ?? []),
  );
  return rows.map((row) => ({ ...row, property: cards.find(({ id }) => id === row.propertyId) ?? null }));
}

/** Counts the two branches of `canReadInternalRequest` apart, because a role's requests are too many to read. */
export async function countInternalRequests(
  database: Database,
  { id, officeRole }: StaffMember,
): Promise<Record<InternalRequestStatus, number>> {
  const roleCount = selectRowCount('internal_requests')
    .where('category', '=', sql<string>`listed_status::text`)
    .where('subcategory', '=', officeRole);
  const { rows } = await sql<{ status: InternalRequestStatus; count: number }>`
    SELECT listed_status AS status, ${roleCount} + (
      SELECT count(*) FROM internal_requests
      WHERE status = listed_status AND author_id = ${id} AND assignee_role IS DISTINCT FROM ${officeRole}
    ) AS count
    FROM unnest(enum_range(NULL::internal_request_status)) AS listed_status
  `.execute(database);
  const counts = { open: 0, in_progress: 0, done: 0 };
  for (const { status, count } of rows) {
    counts[status] = count;
  }
  return counts;
}

/** Returns null unless `user` may read the internal request. */
export async function findInternalRequest(
  dependencies: Dependencies,
  user: StaffMember,
  id: string,
): Promise<InternalRequest | null> {
  const row = await selectHeaders(dependencies.database, user)
    .select((builder) => [
      'resultNote',
      jsonArrayFrom(
        builder.selectFrom('internalRequestFiles').selectAll().where('internalRequestId', '=', id),
      ).as('files'),
      jsonArrayFrom(
        builder
          .selectFrom('internalRequestComments as comment')
          .select(['comment.id', 'comment.text', 'comment.createdAt'])
          .select((comment) => selectStaffSummary(comment.ref('comment.authorId')).as('author'))
          .where('comment.internalRequestId', '=', id)
          .orderBy('comment.createdAt'),
      ).as('comments'),
    ])
    .where('id', '=', id)
    .where(canReadInternalRequest(user))
    .executeTakeFirst();
  if (!row) {
    return null;
  }

  const [property = null] = await readPropertyCards(dependencies, row.propertyId ? [row.propertyId] : []);
  const files = row.files.map((file) => ({
    ...file,
    url: dependencies.urlSigner.signUrl('GET', file.objectKey, FILE_URL_LIFETIME_SECONDS, file.name),
  }));
  return {
    ...row,
    property,
    sourceFile: files.find(({ purpose }) => purpose === 'source') ?? null,
    resultFile: files.find(({ purpose }) => purpose === 'result') ?? null,
    isPlanAdded: files.some(({ mediaId }) => mediaId !== null),
  };
}
