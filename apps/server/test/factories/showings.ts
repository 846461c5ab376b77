import type { Insertable, Selectable } from 'kysely';
import type { Showings } from '../../src/database/generated-types.ts';
import type { TestBackend } from '../test-backend.ts';

/** Returns the ISO timestamp `hourCount` hours from now; negative for the past. */
export function getTimeInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

export function createShowing(
  { database }: TestBackend,
  overrides: Partial<Insertable<Showings>> & { ownerId: string },
): Promise<Selectable<Showings>> {
  return database
    .insertInto('showings')
    .values({ startsAt: getTimeInHours(24), address: '11 Usacheva St', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
