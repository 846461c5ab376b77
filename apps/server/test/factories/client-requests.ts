import type { Insertable, Selectable } from 'kysely';
import type { ClientRequests } from '../../src/database/generated-types.ts';
import type { TestBackend } from '../test-backend.ts';
import { createStaff } from './staff.ts';

export async function createClientRequest(
  backend: TestBackend,
  overrides: Partial<Insertable<ClientRequests>> = {},
): Promise<Selectable<ClientRequests>> {
  const ownerId = overrides.ownerId ?? (await createStaff(backend)).id;
  return backend.database
    .insertInto('clientRequests')
    .values({
      type: 'buy',
      clientName: 'Maria Kuznetsova',
      clientPhone: '+79165550142',
      creatorId: ownerId,
      ...overrides,
      ownerId,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
