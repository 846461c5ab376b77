import { useMemo } from 'react';
import { useEntries } from '../../offline/hooks.ts';
import { districtsCollection } from './districts-collection.ts';

/** Returns a function that names district ids, skipping those that the phone has not downloaded. */
export function useDistrictNames(): (districtIds: readonly number[]) => string[] {
  const { entries } = useEntries(districtsCollection);
  return useMemo(() => {
    const namesById = new Map(entries.map(({ summary }) => [summary.id, summary.name]));
    return (districtIds) => districtIds.flatMap((id) => namesById.get(id) ?? []);
  }, [entries]);
}
