import { type } from 'arktype';

export const notificationKindSchema = type.enumerated(
  'listing_liked',
  'listing_declined',
  'listing_noted',
  'request_transferred',
  'request_resumed',
  'request_commented',
  'internal_request_created',
  'internal_request_commented',
  'internal_request_finished',
  'application_submitted',
  'application_approved',
  'application_rejected',
);
export type NotificationKind = typeof notificationKindSchema.infer;

/** An entry of the Updates list. Its texts are copies from the time of the event. */
export const notificationSchema = type({
  id: 'string',
  revision: 'number',
  kind: notificationKindSchema,
  createdAt: 'string',
  isRead: 'boolean',
  /** Null when a client or the server acted. */
  actorName: 'string | null',
  /** Like `requestId`, set only for the request's owner. */
  clientName: 'string | null',
  /** The listing's address or the mortgage program; otherwise empty. */
  subject: 'string',
  /** The start of the comment or note; possibly empty. */
  excerpt: 'string',
  requestId: 'string | null',
  propertyId: 'string | null',
  applicationId: 'string | null',
  internalRequestId: 'string | null',
  internalRequestKind: "'plan_redraw' | 'legal_check' | 'other' | null",
});
export type Notification = typeof notificationSchema.infer;
