import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { Page } from '@realtor/domain/api/pagination';
import type { FoundRequest, searchRequestsEndpoint } from '@realtor/domain/client-requests/endpoints';
import { STATUSES_BY_GROUP } from '@realtor/domain/client-requests/status-groups';
import { parseContactQuery } from '@realtor/domain/formats/contact-query';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated-types.ts';
import { selectRowCount } from '../../database/row-counts.ts';
import { hasWordPrefixes } from '../../database/text-search.ts';
import { canReadRequest } from './request-access.ts';
import { selectRequestHeaders } from './request-records.ts';

type RequestSearch = ParsedInput<typeof searchRequestsEndpoint>;

const builder = expressionBuilder<DB, 'clientRequests'>();

/** Like `filterContacts`, except that a word matches from its beginning, which an index finds exactly. */
function matchesQuery(query: string): Expression<SqlBool> {
  const { nameWords, phoneFragments, recordNumber } = parseContactQuery(query);
  const prefixes = builder.ref('clientRequests.searchPrefixes');
  const matchesDigits = builder.or([
    ...phoneFragments.map((fragment) => builder('clientPhone', 'like', `%${fragment}%`)),
    ...(recordNumber === null ? [] : [builder('number', '=', recordNumber)]),
  ]);
  return builder.or([
    hasWordPrefixes(prefixes, query),
    builder.and([matchesDigits, hasWordPrefixes(prefixes, nameWords.join(' '))]),
  ]);
}

function createSearchCondition(user: StaffMember, search: RequestSearch): Expression<SqlBool> {
  const { query, statusGroup, types = [], createdFrom, createdBefore, ownerId, formerStaffOnly } = search;
  const conditions = [
    canReadRequest(user),
    query !== '' && matchesQuery(query),
    statusGroup !== undefined && builder('status', 'in', STATUSES_BY_GROUP[statusGroup]),
    types.length > 0 && builder('type', 'in', types),
    createdFrom !== undefined && builder('createdAt', '>=', createdFrom),
    createdBefore !== undefined && builder('createdAt', '<', createdBefore),
    ownerId !== undefined && builder('ownerId', '=', ownerId),
    formerStaffOnly &&
      builder('ownerId', 'in', builder.selectFrom('staff').select('staff.id').where('isActive', '=', false)),
  ];
  return builder.and(conditions.filter((condition) => condition !== false));
}

/** True when only the status and the type narrow the search, as `countAgencyRequests` requires. */
function isAgencyWide(user: StaffMember, search: RequestSearch): boolean {
  const { query, createdFrom, createdBefore, ownerId, formerStaffOnly } = search;
  return (
    user.officeRole === 'manager' && !(query || createdFrom || createdBefore || ownerId || formerStaffOnly)
  );
}

async function countAgencyRequests(
  database: Database,
  { statusGroup, types = [] }: RequestSearch,
): Promise<number> {
  const statuses = statusGroup === undefined ? [] : STATUSES_BY_GROUP[statusGroup];
  const requestCount = selectRowCount('client_requests')
    .$if(statuses.length > 0, (query) => query.where('category', 'in', statuses))
    .$if(types.length > 0, (query) => query.where('subcategory', 'in', types));
  const { rowCount } = await database
    .selectFrom(requestCount.as('counts'))
    .select('rowCount')
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function searchRequests(
  database: Database,
  user: StaffMember,
  search: RequestSearch,
): Promise<Page<FoundRequest>> {
  const matches = database.selectFrom('clientRequests').where(createSearchCondition(user, search));
  // Few requests match these filters. `OFFSET 0` makes the planner sort them, instead of scanning all by date.
  const candidates = matches
    .select(['id', 'createdAt'])
    .$if(search.query !== '' || search.formerStaffOnly, (query) => query.offset(sql.lit(0)));
  const pageIds = database
    .selectFrom(candidates.as('candidates'))
    .select('id')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(search.limit)
    .offset(search.offset);
  const [items, totalCount] = await Promise.all([
    selectRequestHeaders(database)
      .select(
        sql<boolean>`(SELECT is_active FROM staff WHERE id = client_requests.owner_id)`.as('isOwnerActive'),
      )
      .where('id', 'in', pageIds)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .execute(),
    isAgencyWide(user, search) ? countAgencyRequests(database, search) : countRows(matches),
  ]);
  return { items, totalCount };
}
