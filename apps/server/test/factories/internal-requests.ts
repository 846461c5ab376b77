import type { Insertable, Selectable } from 'kysely';
import type { InternalRequests } from '../../src/database/generated-types.ts';
import type { TestBackend } from '../test-backend.ts';
import { createStaff } from './staff.ts';

export async function createInternalRequest(
  backend: TestBackend,
  overrides: Partial<Insertable<InternalRequests>> = {},
): Promise<Selectable<InternalRequests>> {
  return backend.database
    .insertInto('internalRequests')
    .values({
      kind: 'legal_check',
      assigneeRole: 'lawyer',
      text: 'Please check the title deed.',
      ...overrides,
      authorId: overrides.authorId ?? (await createStaff(backend)).id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
