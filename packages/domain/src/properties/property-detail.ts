import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { developmentSummarySchema } from '../developments/development.ts';
import { imageSchema } from '../media/image.ts';
import { staffMemberSchema } from '../staff/staff-member.ts';
import { idInputSchema } from '../validation/field-schemas.ts';
import { propertyCardSchema } from './property.ts';

/** `url` is the card size. */
export const galleryImageSchema = imageSchema.merge({
  kind: "'photo' | 'plan'",
  fullUrl: 'string',
  width: 'number',
  height: 'number',
  thumbhash: 'string',
});
export type GalleryImage = typeof galleryImageSchema.infer;

export const propertyDetailSchema = propertyCardSchema.merge({
  description: 'string',
  /** Every photo, then every plan. */
  gallery: galleryImageSchema.array(),
  /** Null when the owner has been deactivated. */
  owner: staffMemberSchema.or('null'),
  development: developmentSummarySchema.or('null'),
  /** Null for everyone but the owner. */
  privateDetails: type({ sellerPhone: 'string | null', accessNotes: 'string' }).or('null'),
  updatedAt: 'string',
});
export type PropertyDetail = typeof propertyDetailSchema.infer;

export const getPropertyEndpoint = {
  method: 'GET',
  path: '/properties/:id',
  summary: 'Read a listing of any status',
  input: idInputSchema,
  output: propertyDetailSchema,
} satisfies Endpoint;
