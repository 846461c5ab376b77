import type { RecordId } from '@realtor/domain/sync/collection';
import { useMemo } from 'react';
import { useEntries } from '../../offline/hooks.ts';
import { favouritesCollection } from './favourites-collection.ts';

export function useFavouriteIds(): ReadonlySet<RecordId> {
  const { entries } = useEntries(favouritesCollection);
  return useMemo(() => new Set(entries.map(({ id }) => id)), [entries]);
}
