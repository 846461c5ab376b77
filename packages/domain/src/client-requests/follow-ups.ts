import { DateTime } from 'luxon';
import { createFieldEdit } from '../sync/merge-edit.ts';
import type { RequestHeader } from './client-request.ts';
import type { RequestChange } from './request-changes.ts';

/** Tomorrow, in 3 days and in a week. */
export const FOLLOW_UP_DAY_OFFSETS = [1, 3, 7] as const;
const DEFAULT_FOLLOW_UP_HOUR = 10;

/** Returns the default hour on the day `dayOffset` days after `now`, in the device's time zone. */
export function suggestFollowUpTime(dayOffset: number, now: Date): Date {
  const day = DateTime.fromJSDate(now).startOf('day').plus({ days: dayOffset });
  return day.set({ hour: DEFAULT_FOLLOW_UP_HOUR }).toJSDate();
}

/** Returns the requests whose follow-up is overdue or falls on the day of `now`, the earliest first. */
export function selectDueFollowUps<Request extends Pick<RequestHeader, 'followUpAt'>>(
  requests: readonly Request[],
  now: Date,
): (Request & { followUpAt: string })[] {
  const dayEndMs = DateTime.fromJSDate(now).endOf('day').toMillis();
  return requests
    .filter((request): request is Request & { followUpAt: string } => request.followUpAt !== null)
    .filter(({ followUpAt }) => Date.parse(followUpAt) <= dayEndMs)
    .sort((first, second) => Date.parse(first.followUpAt) - Date.parse(second.followUpAt));
}

/** Returns the edit that sets the follow-up of `request`, or removes it when `followUp` is null. */
export function createFollowUpChange(
  request: RequestHeader,
  followUp: { dueAt: Date; text: string } | null,
): RequestChange {
  const fields = {
    followUpAt: followUp?.dueAt.toISOString() ?? null,
    followUpText: followUp?.text.trim() ?? '',
  };
  return {
    kind: 'edit',
    recordId: request.id,
    input: { id: request.id, ...createFieldEdit(request, fields) },
  };
}
