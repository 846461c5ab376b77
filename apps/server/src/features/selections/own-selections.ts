import { createNotFoundError } from '@realtor/domain/api/api-error';
import type { Output, ParsedInput } from '@realtor/domain/api/endpoint';
import type { listSelectionsEndpoint } from '@realtor/domain/selections/endpoints';
import type { Selection } from '@realtor/domain/selections/selection';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { countRows } from '../../database/count-rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectSelections, toSelection } from './selection-records.ts';

export async function getOwnSelection(
  dependencies: Dependencies,
  user: StaffMember,
  selectionId: string,
): Promise<Selection> {
  const row = await selectSelections(dependencies.database)
    .where('id', '=', selectionId)
    .where('ownerId', '=', user.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Selection', selectionId));
  return toSelection(row, dependencies);
}

export async function listOwnSelections(
  dependencies: Dependencies,
  user: StaffMember,
  { limit, offset }: ParsedInput<typeof listSelectionsEndpoint>,
): Promise<Output<typeof listSelectionsEndpoint>> {
  const { database } = dependencies;
  const ownSelections = database.selectFrom('selections').where('ownerId', '=', user.id);
  const totalCount = await countRows(ownSelections);
  // Paging the ids first keeps PostgreSQL from building the items of the skipped rows.
  const pageIds = ownSelections
    .select('id')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset);
  const rows = await selectSelections(database)
    .leftJoin('clientRequests', 'clientRequests.id', 'selections.requestId')
    .select('clientName')
    .where('selections.id', 'in', pageIds)
    .orderBy('selections.createdAt', 'desc')
    .orderBy('selections.id')
    .execute();
  const items = rows.map(({ clientName, ...row }) => ({
    ...toSelection(row, dependencies),
    clientName,
  }));
  return { items, totalCount };
}
