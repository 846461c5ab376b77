import { getDemoEmail } from '@realtor/server/dev/demo/accounts';
import type { TestBackend } from '@realtor/server/test/test-backend';

/** A well-formed id that no record has. */
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export async function findRequestId({ database }: TestBackend, clientName: string): Promise<string> {
  const query = database.selectFrom('clientRequests').select('id').where('clientName', '=', clientName);
  return (await query.executeTakeFirstOrThrow()).id;
}

/** Changes a request with plain SQL, as an administrator would. */
export async function updateRequest({ database }: TestBackend, id: string, values: object): Promise<void> {
  await database.updateTable('clientRequests').set(values).where('id', '=', id).execute();
}

export function transferToColleague(backend: TestBackend, requestId: string): Promise<void> {
  const ownerId = backend.database
    .selectFrom('staff')
    .select('id')
    .where('email', '=', getDemoEmail('colleague'));
  return updateRequest(backend, requestId, { ownerId });
}

export async function deactivateColleague({ database }: TestBackend): Promise<void> {
  await database
    .updateTable('staff')
    .set({ isActive: false })
    .where('email', '=', getDemoEmail('colleague'))
    .execute();
}
