import { normalizeSearchText } from '@realtor/domain/formats/search-text';
import { staffContract, type StaffRecord } from '@realtor/domain/staff/staff-contract';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { MAX_BATCH_SIZE } from '@realtor/domain/sync/collection';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';

const HOUR_MS = 3_600_000;

/** Every active staff member, sorted by name, and found by name, department, position or phone. */
export const staffCollection: CollectionDefinition<StaffRecord, StaffMember> = {
  contract: staffContract,
  summarize: ({ revision: _revision, ...member }) => ({
    summary: member,
    searchText: normalizeSearchText(`${member.fullName} ${member.department} ${member.position}`),
    phone: member.phone,
    sortKey: normalizeSearchText(member.fullName),
  }),
  sortOrder: 'ascending',
  batchSize: MAX_BATCH_SIZE,
  minPullIntervalMs: HOUR_MS,
};
