import { selectNeedingResult, selectUpcoming } from '@realtor/domain/showings/schedule';
import { useMemo } from 'react';
import { type CacheStatus, useEntries } from '../../offline/hooks.ts';
import { showingsCollection, type ShowingSummary } from './showings-collection.ts';

export interface ShowingAgenda {
  /** The nearest first. */
  upcoming: ShowingSummary[];
  /** The oldest first. */
  needingResult: ShowingSummary[];
}

/** Returns all of the user's showings, the earliest first. */
export function useShowings(): { showings: ShowingSummary[]; status: CacheStatus } {
  const { entries, status } = useEntries(showingsCollection);
  return { showings: useMemo(() => entries.map(({ summary }) => summary), [entries]), status };
}

/** Returns the scheduled showings as of `now`. */
export function useShowingAgenda(now: Date): ShowingAgenda {
  const { showings } = useShowings();
  return useMemo(
    () => ({ upcoming: selectUpcoming(showings, now), needingResult: selectNeedingResult(showings, now) }),
    [showings, now],
  );
}
