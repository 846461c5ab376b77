import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import { programsContract } from '@realtor/domain/mortgages/programs-contract';
import { MAX_BATCH_SIZE } from '@realtor/domain/sync/collection';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';

export const programsCollection: CollectionDefinition<MortgageProgram, MortgageProgram> = {
  contract: programsContract,
  summarize: (program) => ({ summary: program, searchText: '', sortKey: program.id }),
  sortOrder: 'ascending',
  batchSize: MAX_BATCH_SIZE,
};
