import { randomUUID } from 'node:crypto';
import type { Insertable, Selectable } from 'kysely';
import type { Developments, Units } from '../../src/database/generated-types.ts';
import type { TestBackend } from '../test-backend.ts';

export function createDevelopment(
  { database }: TestBackend,
  overrides: Partial<Insertable<Developments>> = {},
): Promise<Selectable<Developments>> {
  return database
    .insertInto('developments')
    .values({ name: `Development ${randomUUID()}`, address: '11 Usacheva St', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createUnit(
  { database }: TestBackend,
  overrides: Partial<Insertable<Units>> & { developmentId: string },
): Promise<Selectable<Units>> {
  return database
    .insertInto('units')
    .values({ floor: 1, unitNo: 1, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
