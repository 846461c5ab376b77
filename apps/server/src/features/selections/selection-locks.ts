import { ApiError, createNotFoundError } from '@realtor/domain/api/api-error';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Selections } from '../../database/generated-types.ts';

/** Locks a selection's request, as every write to a request's children must, and then the selection. */
export async function lockSelection(
  transaction: Database,
  selectionId: string,
): Promise<Selectable<Selections>> {
  const selection = transaction.selectFrom('selections').where('id', '=', selectionId);
  await transaction
    .selectFrom('clientRequests')
    .select('id')
    .where('id', '=', selection.select('requestId'))
    .forNoKeyUpdate()
    .execute();
  return selection
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Selection', selectionId));
}

/** Like `lockSelection`, and also throws 404 unless `user` owns the selection. */
export async function lockOwnSelection(
  transaction: Database,
  user: StaffMember,
  selectionId: string,
): Promise<Selectable<Selections>> {
  const selection = await lockSelection(transaction, selectionId);
  if (selection.ownerId !== user.id) {
    throw createNotFoundError('Selection', selectionId);
  }
  return selection;
}

export function assertNotRevoked({ id, revokedAt }: Pick<Selectable<Selections>, 'id' | 'revokedAt'>): void {
  if (revokedAt !== null) {
    throw new ApiError(410, 'selection_revoked', `The link of selection ${id} has been revoked`);
  }
}
