import { countLikes } from '../selections/listing-marks.ts';
import type { ClientRequest, RequestHeader } from './client-request.ts';

/** What lists and pickers need of a request. */
export interface RequestSummary extends RequestHeader {
  lastActivityAt: string;
  /** The newest selection whose link still works. */
  latestSelection: { itemCount: number; likeCount: number; reactionCount: number } | null;
}

export function summarizeRequest(request: ClientRequest): RequestSummary {
  const { comments, events, documents, selections, mortgageApplications, ...header } = request;
  const activities = [header, ...comments, ...events, ...documents, ...selections, ...mortgageApplications];
  const lastActivityMs = activities.reduce(
    (latest, { createdAt }) => Math.max(latest, Date.parse(createdAt)),
    0,
  );
  const selection = selections.find(({ revokedAt }) => revokedAt === null);
  return {
    ...header,
    lastActivityAt: new Date(lastActivityMs).toISOString(),
    latestSelection: selection
      ? {
          itemCount: selection.items.length,
          likeCount: countLikes(selection),
          reactionCount: selection.items.filter(({ reaction }) => reaction !== null).length,
        }
      : null,
  };
}
