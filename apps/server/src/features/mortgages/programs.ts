import type { BorrowerCategory, MortgageProgram } from '@realtor/domain/mortgages/program';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated-types.ts';

export function selectActivePrograms(
  database: Database,
): SelectQueryBuilder<DB, 'mortgagePrograms', MortgageProgram> {
  return database
    .selectFrom('mortgagePrograms')
    .select([
      'id',
      'revision',
      'bank',
      'name',
      'rate',
      'minDownPct',
      'maxTermYears',
      'maxAmount',
      'categories',
    ])
    .where('isActive', '=', true)
    .$narrowType<{ categories: BorrowerCategory[] }>();
}
