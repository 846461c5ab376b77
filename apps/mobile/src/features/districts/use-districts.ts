import { useMemo } from 'react';
import { type CacheStatus, useEntries } from '../../offline/hooks.ts';
import { type District, districtsCollection } from './districts-collection.ts';

/** Returns every district, sorted by name. */
export function useDistricts(): { districts: District[]; status: CacheStatus } {
  const { entries, status } = useEntries(districtsCollection);
  const districts = useMemo(() => entries.map((entry) => entry.summary), [entries]);
  return { districts, status };
}
