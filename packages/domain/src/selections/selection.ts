import { type } from 'arktype';
import { imageSchema } from '../media/image.ts';
import { type PropertyCard, propertyCardSchema, type PropertyStatus } from '../properties/property.ts';
import { createTextSchema } from '../validation/field-schemas.ts';

export const MAX_SELECTION_SIZE = 30;
export const MAX_SELECTION_MESSAGE_LENGTH = 2000;
export const MAX_REACTION_NOTE_LENGTH = 500;

export const selectionMessageSchema = createTextSchema(MAX_SELECTION_MESSAGE_LENGTH);

export const reactionSchema = type("'liked' | 'declined'");
export type Reaction = typeof reactionSchema.infer;

/** What a row of a selection shows of a listing. */
export const selectedPropertySchema = propertyCardSchema
  .pick('id', 'status', 'dealType', 'type', 'address', 'price', 'rooms', 'area')
  .and({ photo: imageSchema.or('null') });
export type SelectedProperty = typeof selectedPropertySchema.infer;

export function toSelectedProperty(card: PropertyCard): SelectedProperty {
  const { id, status, dealType, type: propertyType, address, price, rooms, area, photos } = card;
  return { id, status, dealType, type: propertyType, address, price, rooms, area, photo: photos[0] ?? null };
}

export const selectionItemSchema = type({
  property: selectedPropertySchema,
  reaction: reactionSchema.or('null'),
  note: 'string',
  /** When the client last changed `reaction` or `note`. */
  reactedAt: 'string | null',
});
export type SelectionItem = typeof selectionItemSchema.infer;

export const selectionSchema = type({
  id: 'string',
  requestId: 'string | null',
  /** The client's page. */
  url: 'string',
  channel: "'email' | 'share'",
  message: 'string',
  createdAt: 'string',
  /** Null until the SMTP server accepts the e-mail or the share sheet closes. */
  sentAt: 'string | null',
  revokedAt: 'string | null',
  items: selectionItemSchema.array(),
});
export type Selection = typeof selectionSchema.infer;

/** A reserved listing counts as available, because reservations fall through. */
export function isListingAvailable({ status }: { status: PropertyStatus }): boolean {
  return status === 'active' || status === 'reserved';
}
