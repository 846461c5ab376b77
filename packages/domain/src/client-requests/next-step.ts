import { selectNeedingResult, selectUpcoming } from '../showings/schedule.ts';
import type { Showing } from '../showings/showing.ts';
import { isRequestClosed } from './client-request.ts';
import type { RequestSummary } from './request-summary.ts';

export type NextStep =
  | { kind: 'closed' }
  | { kind: 'postponed'; until: string }
  | { kind: 'resultNeeded' }
  | { kind: 'showing'; startsAt: string }
  | { kind: 'followUp'; dueAt: string; text: string; isOverdue: boolean }
  | { kind: 'selection'; itemCount: number; likeCount: number; reactionCount: number }
  | { kind: 'idle'; lastActivityAt: string };

type RequestProgress = Pick<
  RequestSummary,
  'status' | 'postponedUntil' | 'followUpAt' | 'followUpText' | 'latestSelection' | 'lastActivityAt'
>;

/** Returns what matters most about a request at `now`. `showings` are those of this request. */
export function getNextStep(
  request: RequestProgress,
  showings: readonly Pick<Showing, 'id' | 'status' | 'startsAt'>[],
  now: Date,
): NextStep {
  if (isRequestClosed(request)) {
    return { kind: 'closed' };
  }
  if (request.postponedUntil !== null) {
    return { kind: 'postponed', until: request.postponedUntil };
  }
  if (selectNeedingResult(showings, now).length > 0) {
    return { kind: 'resultNeeded' };
  }
  const [showing] = selectUpcoming(showings, now);
  const { followUpAt, followUpText, latestSelection, lastActivityAt } = request;
  if (followUpAt !== null && (!showing || Date.parse(followUpAt) < Date.parse(showing.startsAt))) {
    const isOverdue = Date.parse(followUpAt) <= now.getTime();
    return { kind: 'followUp', dueAt: followUpAt, text: followUpText, isOverdue };
  }
  if (showing) {
    return { kind: 'showing', startsAt: showing.startsAt };
  }
  return latestSelection ? { kind: 'selection', ...latestSelection } : { kind: 'idle', lastActivityAt };
}
