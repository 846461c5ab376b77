import type { ParsedInput } from '../api/endpoint.ts';
import type { addRequestCommentEndpoint } from '../comments/endpoints.ts';
import { withdrawIfSubmitted } from '../mortgages/application.ts';
import type { StaffSummary } from '../staff/staff-summary.ts';
import { type ClientRequest, isRequestClosed, type RequestEvent } from './client-request.ts';
import type {
  completeRequestEndpoint,
  createRequestEndpoint,
  editRequestEndpoint,
  postponeRequestEndpoint,
  refuseRequestEndpoint,
  resumeRequestEndpoint,
} from './endpoints.ts';
import {
  ACTIVE_FIELDS,
  createPostponedFields,
  createRefusedFields,
  DONE_FIELDS,
  getStatusEventKind,
  type StatusFields,
} from './status-transitions.ts';

interface InputsByKind {
  create: ParsedInput<typeof createRequestEndpoint>;
  edit: ParsedInput<typeof editRequestEndpoint>;
  postpone: ParsedInput<typeof postponeRequestEndpoint>;
  resume: ParsedInput<typeof resumeRequestEndpoint>;
  refuse: ParsedInput<typeof refuseRequestEndpoint>;
  complete: ParsedInput<typeof completeRequestEndpoint>;
  comment: ParsedInput<typeof addRequestCommentEndpoint>;
}

export type RequestChangeInput<Kind extends keyof InputsByKind> = Omit<InputsByKind[Kind], 'ageMs'>;

/** A change to a request that the phone queues. */
export type RequestChange = {
  [Kind in keyof InputsByKind]: { kind: Kind; recordId: string; input: RequestChangeInput<Kind> };
}[keyof InputsByKind];

interface ChangeContext {
  user: StaffSummary;
  createdAt: string;
}

/** Predicts the server's record after `change`. Applying a change that `request` already holds has no effect. */
export function applyRequestChange(
  request: ClientRequest | null,
  change: RequestChange,
  context: ChangeContext,
): ClientRequest | null {
  if (change.kind === 'create') {
    return request ?? createUnsyncedRequest(change.input, context);
  }
  if (request === null || isRequestClosed(request)) {
    return request;
  }
  switch (change.kind) {
    case 'edit':
      return { ...request, ...change.input.changes };
    case 'comment':
      return addComment(request, change.input, context);
    case 'postpone':
      return changeStatus(request, createPostponedFields(change.input, new Date(context.createdAt)), context);
    case 'resume':
      return changeStatus(request, ACTIVE_FIELDS, context);
    case 'refuse':
      return closeRequest(request, createRefusedFields(change.input.reason, change.input.note), context);
    default:
      return closeRequest(request, DONE_FIELDS, context);
  }
}

function createUnsyncedRequest(input: RequestChangeInput<'create'>, context: ChangeContext): ClientRequest {
  return {
    ...input,
    ...ACTIVE_FIELDS,
    number: null,
    creator: context.user,
    owner: context.user,
    propertyId: null,
    followUpAt: null,
    followUpText: '',
    createdAt: context.createdAt,
    revision: 0,
    comments: [],
    events: [createUnsyncedEvent('created', null, context)],
    documents: [],
    selections: [],
    mortgageApplications: [],
  };
}

function createUnsyncedEvent(
  kind: RequestEvent['kind'],
  postponedUntil: string | null,
  { user, createdAt }: ChangeContext,
): RequestEvent {
  return { id: `${kind}-${createdAt}`, kind, actor: user, from: null, to: null, postponedUntil, createdAt };
}

function addComment(
  request: ClientRequest,
  { id, text }: RequestChangeInput<'comment'>,
  { user, createdAt }: ChangeContext,
): ClientRequest {
  if (request.comments.some((comment) => comment.id === id)) {
    return request;
  }
  return { ...request, comments: [...request.comments, { id, text, author: user, createdAt }] };
}

function closeRequest(request: ClientRequest, fields: StatusFields, context: ChangeContext): ClientRequest {
  const mortgageApplications = request.mortgageApplications.map((application) =>
    withdrawIfSubmitted(application, context.createdAt),
  );
  return { ...changeStatus(request, fields, context), mortgageApplications };
}

function changeStatus(request: ClientRequest, fields: StatusFields, context: ChangeContext): ClientRequest {
  if (request.status === fields.status && request.postponedUntil === fields.postponedUntil) {
    return request;
  }
  const event = createUnsyncedEvent(getStatusEventKind(fields.status), fields.postponedUntil, context);
  return { ...request, ...fields, events: [...request.events, event] };
}
