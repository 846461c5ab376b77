import { type } from 'arktype';
import { commentSchema } from '../comments/comment.ts';
import { requestDocumentSchema } from '../documents/document.ts';
import { mortgageApplicationSchema } from '../mortgages/application.ts';
import { type DealType, propertyTypeSchema } from '../properties/property.ts';
import { selectionSchema } from '../selections/selection.ts';
import { staffSummarySchema } from '../staff/staff-summary.ts';

export const REQUEST_TYPES = ['buy', 'sell', 'rent', 'let'] as const;
export const requestTypeSchema = type.enumerated(...REQUEST_TYPES);
export type RequestType = typeof requestTypeSchema.infer;

export const requestStatusSchema = type("'active' | 'postponed' | 'refused' | 'done'");
export type RequestStatus = typeof requestStatusSchema.infer;

export const REFUSE_REASONS = ['changed_mind', 'other_agency', 'unreachable', 'other'] as const;
export const refuseReasonSchema = type.enumerated(...REFUSE_REASONS);
export type RefuseReason = typeof refuseReasonSchema.infer;

export const requestEventSchema = type({
  id: 'string',
  kind: "'created' | 'transferred' | 'postponed' | 'resumed' | 'refused' | 'done'",
  /** Null when a postponement ran out. */
  actor: staffSummarySchema.or('null'),
  /** The previous and the new owner of a transfer. */
  from: staffSummarySchema.or('null'),
  to: staffSummarySchema.or('null'),
  postponedUntil: 'string | null',
  createdAt: 'string',
});
export type RequestEvent = typeof requestEventSchema.infer;

/** A request without its child records. */
export const requestHeaderSchema = type({
  id: 'string',
  /** Counts per creator. Null until a request that was created offline reaches the server. */
  number: 'number | null',
  creator: staffSummarySchema,
  owner: staffSummarySchema,
  type: requestTypeSchema,
  propertyType: propertyTypeSchema,
  clientName: 'string',
  clientPhone: 'string',
  clientEmail: 'string | null',
  /** The upper limit of a buy or rent request, or the asking price of a sell or let request. */
  budget: 'number | null',
  rooms: 'number[]',
  districtIds: 'number[]',
  address: 'string',
  notes: 'string',
  /** The listing that was created from a sell or let request. */
  propertyId: 'string | null',
  followUpAt: 'string | null',
  followUpText: 'string',
  status: requestStatusSchema,
  postponedUntil: 'string | null',
  resumeAt: 'string | null',
  refuseReason: refuseReasonSchema.or('null'),
  refuseNote: 'string',
  createdAt: 'string',
  revision: 'number',
});
export type RequestHeader = typeof requestHeaderSchema.infer;

export const clientRequestSchema = requestHeaderSchema.merge({
  /** Oldest first. */
  comments: commentSchema.array(),
  /** Oldest first. */
  events: requestEventSchema.array(),
  documents: requestDocumentSchema.array(),
  selections: selectionSchema.array(),
  mortgageApplications: mortgageApplicationSchema.array(),
});
export type ClientRequest = typeof clientRequestSchema.infer;

export const DEAL_TYPE_BY_REQUEST_TYPE: Record<RequestType, DealType> = {
  buy: 'sale',
  sell: 'sale',
  rent: 'rent',
  let: 'rent',
};

/** True for buy and rent, where the client looks for a property; false for sell and let, where they own one. */
export function isSearchRequest(request: Pick<RequestHeader, 'type'>): boolean {
  return request.type === 'buy' || request.type === 'rent';
}

/** Both closed statuses are final. */
export function isRequestClosed({ status }: Pick<RequestHeader, 'status'>): boolean {
  return status === 'refused' || status === 'done';
}
