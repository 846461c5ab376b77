import { type } from 'arktype';
import { imageSchema } from '../media/image.ts';
import { propertyCardSchema } from '../properties/property.ts';

export const SHOWING_OUTCOMES = ['liked', 'not_liked', 'offer_made', 'no_show'] as const;
export const showingOutcomeSchema = type.enumerated(...SHOWING_OUTCOMES);
export type ShowingOutcome = typeof showingOutcomeSchema.infer;

export const DEFAULT_REMINDER_MIN = 60;
export const MAX_REMINDER_MIN = 7 * 24 * 60;
export const MAX_SHOWING_NOTE_LENGTH = 2000;

export const showingPropertySchema = propertyCardSchema
  .pick('status', 'dealType', 'type', 'price', 'rooms', 'area', 'floor', 'floorsTotal')
  .merge(propertyCardSchema.pick('metroStation', 'metroWalkMinutes', 'thumbhash'))
  .merge({ photo: imageSchema.or('null') });
export type ShowingProperty = typeof showingPropertySchema.infer;

export const showingClientSchema = type({ name: 'string', phone: 'string', requestNumber: 'number | null' });
export type ShowingClient = typeof showingClientSchema.infer;

/** Whom to call at the door: the seller of one's own listing, or else the listing's agent. */
export const doorContactSchema = type({ kind: "'seller'", phone: 'string | null', accessNotes: 'string' }).or(
  {
    kind: "'agent'",
    name: 'string',
    phone: 'string',
  },
);
export type DoorContact = typeof doorContactSchema.infer;

export const showingSchema = type({
  id: 'string',
  revision: 'number',
  ownerId: 'string',
  status: "'scheduled' | 'done' | 'cancelled'",
  requestId: 'string | null',
  propertyId: 'string | null',
  startsAt: 'string',
  address: 'string',
  /** Minutes before `startsAt`, or null for no reminder. */
  reminderMin: 'number | null',
  notes: 'string',
  outcome: showingOutcomeSchema.or('null'),
  resultNote: 'string',
  /** Null without a request, and once the request belongs to another agent. */
  client: showingClientSchema.or('null'),
  property: showingPropertySchema.or('null'),
  doorContact: doorContactSchema.or('null'),
});
export type Showing = typeof showingSchema.infer;
