import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { useMemo } from 'react';
import type { ListEntry } from '../../offline/collection-definition.ts';
import { type CacheStatus, useEntries } from '../../offline/hooks.ts';
import { searchEntries } from '../../offline/list-entries.ts';
import { staffCollection } from './staff-collection.ts';

/** Returns the active staff who match `query`, sorted by name. Each `summary` is a `StaffMember`. */
export function useStaff(query: string): { entries: readonly ListEntry<StaffMember>[]; status: CacheStatus } {
  const { entries, status } = useEntries(staffCollection);
  return { entries: useMemo(() => searchEntries(entries, query), [entries, query]), status };
}
