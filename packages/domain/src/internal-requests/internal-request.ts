import { type } from 'arktype';
import { commentSchema } from '../comments/comment.ts';
import { propertyCardSchema } from '../properties/property.ts';
import { type OfficeRole, officeRoleSchema, type StaffMember } from '../staff/staff-member.ts';
import { staffSummarySchema } from '../staff/staff-summary.ts';
import { uploadContentTypeSchema } from '../uploads/upload.ts';

export const MAX_INTERNAL_TEXT_LENGTH = 2000;
export const MAX_INTERNAL_COMMENT_COUNT = 500;

export const INTERNAL_REQUEST_KINDS = ['plan_redraw', 'legal_check', 'other'] as const;
export const internalRequestKindSchema = type.enumerated(...INTERNAL_REQUEST_KINDS);
export type InternalRequestKind = typeof internalRequestKindSchema.infer;

export const INTERNAL_REQUEST_STATUSES = ['open', 'in_progress', 'done'] as const;
export const internalRequestStatusSchema = type.enumerated(...INTERNAL_REQUEST_STATUSES);
export type InternalRequestStatus = typeof internalRequestStatusSchema.infer;

export const DEFAULT_ROLE_BY_KIND: Record<InternalRequestKind, OfficeRole> = {
  plan_redraw: 'drafter',
  legal_check: 'lawyer',
  other: 'manager',
};

/** `url` is signed and expires within minutes. */
export const internalFileSchema = type({
  id: 'string',
  name: 'string',
  mime: uploadContentTypeSchema,
  size: 'number',
  url: 'string',
});
export type InternalFile = typeof internalFileSchema.infer;

/** An internal request as lists show it. */
export const internalRequestHeaderSchema = type({
  id: 'string',
  number: 'number',
  kind: internalRequestKindSchema,
  status: internalRequestStatusSchema,
  text: 'string',
  author: staffSummarySchema,
  assigneeRole: officeRoleSchema,
  assignee: staffSummarySchema.or('null'),
  property: propertyCardSchema.or('null'),
  /** Also null when the reader may not read the client request. */
  clientRequest: type({ id: 'string', number: 'number', clientName: 'string' }).or('null'),
  commentCount: 'number',
  createdAt: 'string',
  finishedAt: 'string | null',
});
export type InternalRequestHeader = typeof internalRequestHeaderSchema.infer;

export const internalRequestSchema = internalRequestHeaderSchema.merge({
  /** The image that a redraw starts from. */
  sourceFile: internalFileSchema.or('null'),
  resultNote: 'string',
  resultFile: internalFileSchema.or('null'),
  /** True while the listing has the plan that was made from `resultFile`. */
  isPlanAdded: 'boolean',
  /** Oldest first. */
  comments: commentSchema.array(),
});
export type InternalRequest = typeof internalRequestSchema.infer;

export type InternalRequestAction = 'take' | 'finish' | 'addPlan';

/** Returns the step that `user` can take next on `request`, or null. */
export function getNextAction(request: InternalRequest, user: StaffMember): InternalRequestAction | null {
  if (request.status === 'open') {
    return user.officeRole === request.assigneeRole ? 'take' : null;
  }
  if (request.status === 'in_progress') {
    return request.assignee?.id === user.id ? 'finish' : null;
  }
  const hasNewPlan = request.kind === 'plan_redraw' && request.resultFile !== null && !request.isPlanAdded;
  return hasNewPlan && request.property !== null && request.author.id === user.id ? 'addPlan' : null;
}

/** The live topic on which the triggers announce the internal requests that `user` may read. */
export function getInternalRequestsTopic({ id, officeRole }: StaffMember): string {
  return `internal-requests:${officeRole ?? id}`;
}
