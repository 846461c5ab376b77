import { DateTime } from 'luxon';
import type { RefuseReason, RequestEvent, RequestHeader, RequestStatus } from './client-request.ts';

/** The fields that change together with the status. */
export type StatusFields = Pick<
  RequestHeader,
  'status' | 'postponedUntil' | 'resumeAt' | 'refuseReason' | 'refuseNote'
> &
  Partial<Pick<RequestHeader, 'followUpAt' | 'followUpText'>>;

export interface Postponement {
  /** An ISO date in `timeZone`. */
  date: string;
  timeZone: string;
}

export const ACTIVE_FIELDS: StatusFields = {
  status: 'active',
  postponedUntil: null,
  resumeAt: null,
  refuseReason: null,
  refuseNote: '',
};

const CLOSED_FIELDS = { ...ACTIVE_FIELDS, followUpAt: null, followUpText: '' };

export const DONE_FIELDS: StatusFields = { ...CLOSED_FIELDS, status: 'done' };

export function createRefusedFields(reason: RefuseReason, note: string): StatusFields {
  return { ...CLOSED_FIELDS, status: 'refused', refuseReason: reason, refuseNote: note };
}

/** True when `date` is today or later at `editedAt`, in `timeZone`. */
export function canPostponeTo({ date, timeZone }: Postponement, editedAt: Date): boolean {
  return DateTime.fromISO(date, { zone: timeZone }).endOf('day').toMillis() >= editedAt.getTime();
}

/** The request returns at the start of `date`, or at its end when that day had begun at `editedAt`. */
export function createPostponedFields({ date, timeZone }: Postponement, editedAt: Date): StatusFields {
  const dayStart = DateTime.fromISO(date, { zone: timeZone });
  const resumeAt = dayStart.toMillis() > editedAt.getTime() ? dayStart : dayStart.plus({ days: 1 });
  return {
    ...ACTIVE_FIELDS,
    status: 'postponed',
    postponedUntil: date,
    resumeAt: resumeAt.toJSDate().toISOString(),
  };
}

export function isResumeDue({ resumeAt }: Pick<RequestHeader, 'resumeAt'>, now: Date): boolean {
  return resumeAt !== null && Date.parse(resumeAt) <= now.getTime();
}

/** Returns `request` as it stands at `now`, so that a postponement also runs out on an offline phone. */
export function resumeIfDue<Request extends StatusFields>(request: Request, now: Date): Request {
  return isResumeDue(request, now) ? { ...request, ...ACTIVE_FIELDS } : request;
}

/** Returns the kind of history entry that a change to `status` leaves. */
export function getStatusEventKind(status: RequestStatus): RequestEvent['kind'] {
  return status === 'active' ? 'resumed' : status;
}
