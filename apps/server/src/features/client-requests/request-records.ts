import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { FieldConflict } from '@realtor/domain/sync/merge-edit';
import { createMutationReply, type MutationReply } from '@realtor/domain/sync/queued-mutation';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated-types.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectRequestComments } from '../comments/request-comments.ts';
import { selectDocuments } from '../documents/select-documents.ts';
import { selectRequestApplications } from '../mortgages/request-applications.ts';
import { selectRequestSelections, toSelection } from '../selections/selection-records.ts';
import { selectStaffSummary } from '../staff/select-staff-summary.ts';

/** Selects the fields of `RequestHeader`. */
export function selectRequestHeaders(database: Database) {
  return database
    .selectFrom('clientRequests')
    .select(['id', 'number', 'type', 'propertyType', 'clientName', 'clientPhone', 'clientEmail', 'budget'])
    .select(['rooms', 'districtIds', 'address', 'notes', 'propertyId', 'followUpAt', 'followUpText'])
    .select(['status', 'postponedUntil', 'resumeAt', 'refuseReason', 'refuseNote', 'createdAt', 'revision'])
    .select((builder) => [
      selectStaffSummary(builder.ref('clientRequests.creatorId')).as('creator'),
      selectStaffSummary(builder.ref('clientRequests.ownerId')).as('owner'),
    ]);
}

function selectRequestEvents(requestId: Expression<string>) {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('requestEvents')
      .select(['requestEvents.id', 'kind', 'requestEvents.postponedUntil', 'requestEvents.createdAt'])
      .select((builder) => [
        selectStaffSummary(builder.ref('requestEvents.actorId')).as('actor'),
        selectStaffSummary(builder.ref('requestEvents.fromId')).as('from'),
        selectStaffSummary(builder.ref('requestEvents.toId')).as('to'),
      ])
      .where('requestEvents.requestId', '=', requestId)
      .orderBy('requestEvents.createdAt')
      .orderBy('requestEvents.id'),
  );
}

/** Reads those of `ids` that satisfy `access`. One statement, so each revision matches its children. */
export async function readRequests(
  dependencies: Pick<Dependencies, 'database' | 'configuration' | 'urlSigner'>,
  ids: string[],
  access: Expression<SqlBool>,
): Promise<ClientRequest[]> {
  const requestId = sql.ref<string>('clientRequests.id');
  const rows = await selectRequestHeaders(dependencies.database)
    .select([
      selectRequestComments(requestId).as('comments'),
      selectRequestEvents(requestId).as('events'),
      selectDocuments(requestId).as('documents'),
      selectRequestSelections(requestId).as('selections'),
      selectRequestApplications(requestId).as('mortgageApplications'),
    ])
    .where('id', 'in', ids)
    .where(access)
    .execute();
  return rows.map((row) => ({
    ...row,
    selections: row.selections.map((selection) => toSelection(selection, dependencies)),
  }));
}

/** The reply to a write. It holds the record only for its owner, since other readers do not cache it. */
export async function readRequestReply(
  dependencies: Dependencies,
  user: StaffMember,
  requestId: string,
  conflicts: FieldConflict[] = [],
): Promise<MutationReply<ClientRequest>> {
  const [record = null] = await readRequests(dependencies, [requestId], isOwnedBy(user));
  return createMutationReply(record, conflicts);
}

export function isOwnedBy(user: StaffMember): Expression<SqlBool> {
  return sql<SqlBool>`client_requests.owner_id = ${user.id}`;
}
