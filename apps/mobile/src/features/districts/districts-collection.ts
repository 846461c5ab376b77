import { type DistrictRecord, districtsContract } from '@realtor/domain/districts/districts-contract';
import { normalizeSearchText } from '@realtor/domain/formats/search-text';
import { MAX_BATCH_SIZE } from '@realtor/domain/sync/collection';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';

type District = Pick<DistrictRecord, 'id' | 'name'>;

export const districtsCollection: CollectionDefinition<DistrictRecord, District> = {
  contract: districtsContract,
  summarize: ({ id, name }) => ({
    summary: { id, name },
    searchText: normalizeSearchText(name),
    sortKey: normalizeSearchText(name),
  }),
  sortOrder: 'ascending',
  batchSize: MAX_BATCH_SIZE,
};
