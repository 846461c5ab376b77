import type { Insertable, Selectable } from 'kysely';
import type { MortgageApplications, MortgagePrograms } from '../../src/database/generated-types.ts';
import type { TestBackend } from '../test-backend.ts';

export function createProgram(
  { database }: TestBackend,
  overrides: Partial<Insertable<MortgagePrograms>> = {},
): Promise<Selectable<MortgagePrograms>> {
  return database
    .insertInto('mortgagePrograms')
    .values({
      bank: 'Northern Bank',
      name: 'Standard',
      rate: 12,
      minDownPct: 20,
      maxTermYears: 30,
      maxAmount: 30_000_000,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createApplication(
  { database }: TestBackend,
  request: { id: string; ownerId: string },
  overrides: Partial<Insertable<MortgageApplications>> = {},
): Promise<Selectable<MortgageApplications>> {
  return database
    .insertInto('mortgageApplications')
    .values({
      requestId: request.id,
      authorId: request.ownerId,
      bank: 'Northern Bank',
      programName: 'Standard',
      rate: 12,
      price: 10_000_000,
      downPayment: 2_000_000,
      termYears: 20,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
