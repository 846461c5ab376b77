import { selectNeedingResult, selectUpcoming } from '@realtor/domain/showings/schedule';
import { useMemo } from 'react';
import { type CacheStatus, useEntries } from '../../offline/hooks.ts';
import { type ShowingSummary, showingsCollection } from './showings-collection.ts';

export interface ShowingAgenda {
  /** The nearest first. */
  upcoming: ShowingSummary[];
  /** The oldest first. */
  needingResult: ShowingSummary[];
  /** For each request, its nearest upcoming showing. */
  nextByRequestId: ReadonlyMap<string | null, ShowingSummary>;
}

/** Returns all of the user's showings, the earliest first. */
export function useShowings(): { showings: ShowingSummary[]; status: CacheStatus } {
  const { entries, status } = useEntries(showingsCollection);
  return { showings: useMemo(() => entries.map(({ summary }) => summary), [entries]), status };
}

/** Returns the scheduled showings as of `now`. */
export function useShowingAgenda(now: Date): ShowingAgenda {
  const { showings } = useShowings();
  return useMemo(() => {
    const upcoming = selectUpcoming(showings, now);
    // A later entry of a Map replaces an earlier one, so the nearest showing goes last.
    const nextByRequestId = new Map([...upcoming].reverse().map((showing) => [showing.requestId, showing]));
    return { upcoming, needingResult: selectNeedingResult(showings, now), nextByRequestId };
  }, [showings, now]);
}
