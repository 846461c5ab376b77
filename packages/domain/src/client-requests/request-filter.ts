import { DateTime } from 'luxon';
import type { RequestHeader, RequestType } from './client-request.ts';
import { getStatusGroup, type StatusGroup } from './status-groups.ts';

export interface RequestFilter {
  /** Empty for every type. */
  types: RequestType[];
  /** The first and last day of creation, as ISO dates in the device's time zone. */
  fromDate: string | null;
  toDate: string | null;
}

export const EMPTY_REQUEST_FILTER: RequestFilter = { types: [], fromDate: null, toDate: null };

export function countRequestFilters({ types, fromDate, toDate }: RequestFilter): number {
  return Number(types.length > 0) + Number(fromDate !== null || toDate !== null);
}

export function isDateRangeReversed({ fromDate, toDate }: RequestFilter): boolean {
  return fromDate !== null && toDate !== null && fromDate > toDate;
}

/** Converts the filter's days to a half-open range of UTC timestamps. */
export function getCreationRange({ fromDate, toDate }: RequestFilter): {
  createdFrom?: string;
  createdBefore?: string;
} {
  const getDayStart = (date: string, days: number): string =>
    DateTime.fromISO(date).plus({ days }).toJSDate().toISOString();
  return {
    ...(fromDate !== null && { createdFrom: getDayStart(fromDate, 0) }),
    ...(toDate !== null && { createdBefore: getDayStart(toDate, 1) }),
  };
}

type GroupedRequest = Pick<RequestHeader, 'type' | 'status' | 'createdAt' | 'resumeAt'>;

/** Splits the requests that pass `filter` by status. The order is kept, except that postponed ones are sorted by return. */
export function groupRequests<Request extends GroupedRequest>(
  requests: readonly Request[],
  filter: RequestFilter,
): Record<StatusGroup, Request[]> {
  const { createdFrom, createdBefore } = getCreationRange(filter);
  const groups: Record<StatusGroup, Request[]> = { active: [], postponed: [], closed: [] };
  for (const request of requests) {
    // Both sides are UTC with milliseconds, so they compare as text.
    const isInRange =
      (createdFrom === undefined || request.createdAt >= createdFrom) &&
      (createdBefore === undefined || request.createdAt < createdBefore);
    if (isInRange && (filter.types.length === 0 || filter.types.includes(request.type))) {
      groups[getStatusGroup(request.status)].push(request);
    }
  }
  groups.postponed.sort(
    (first, second) => Date.parse(first.resumeAt ?? '') - Date.parse(second.resumeAt ?? ''),
  );
  return groups;
}
