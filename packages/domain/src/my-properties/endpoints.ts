import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { MAX_MEDIA_COUNTS, mediaKindSchema } from '../media/image.ts';
import { applyPropertyTypeRules } from '../properties/characteristics.ts';
import { propertyDetailSchema } from '../properties/property-detail.ts';
import { propertyPageSchema, propertyStatusSchema } from '../properties/property.ts';
import { idSchema, searchQuerySchema } from '../validation/field-schemas.ts';
import { listingFieldsSchema } from './listing.ts';

export const listMyPropertiesEndpoint = {
  method: 'GET',
  path: '/my-properties',
  summary: "List the caller's listings, newest first",
  input: type({
    ...pageFields,
    'status?': propertyStatusSchema,
    /** Words of the address, or the listing's number. */
    'query?': searchQuerySchema,
    '+': 'reject',
  }),
  output: propertyPageSchema.merge({
    /** Counts the listings that match `query`, whatever `status` is. */
    statusCounts: { active: 'number', reserved: 'number', sold: 'number', archived: 'number' },
  }),
} satisfies Endpoint;

export const createPropertyEndpoint = {
  method: 'POST',
  path: '/properties',
  summary: 'Create a listing, and link it to a sell or let request if one is given',
  input: listingFieldsSchema
    .merge({ id: idSchema, 'requestId?': idSchema, '+': 'reject' })
    .pipe((fields, context) => applyPropertyTypeRules(fields, context)),
  output: propertyDetailSchema,
} satisfies Endpoint;

export const updatePropertyEndpoint = {
  method: 'PUT',
  path: '/properties/:id',
  summary: "Replace the characteristics and status of the caller's listing",
  input: listingFieldsSchema
    .merge({ id: idSchema, '+': 'reject' })
    .pipe((fields, context) => applyPropertyTypeRules(fields, context)),
  output: propertyDetailSchema,
} satisfies Endpoint;

export const attachMediaEndpoint = {
  method: 'POST',
  path: '/properties/:id/media',
  summary: "Add an uploaded image as the last photo or plan; it takes the upload's id",
  input: type({ id: idSchema, uploadId: idSchema, kind: mediaKindSchema, '+': 'reject' }),
  output: propertyDetailSchema,
} satisfies Endpoint;

export const moveMediaEndpoint = {
  method: 'POST',
  path: '/properties/:id/media/:mediaId/move',
  summary: 'Move an image to an index among those of its kind; the photo at index 0 is the main one',
  input: type({
    id: idSchema,
    mediaId: idSchema,
    toIndex: type('number.integer').atLeast(0).lessThan(MAX_MEDIA_COUNTS.photo),
    '+': 'reject',
  }),
  output: propertyDetailSchema,
} satisfies Endpoint;

export const deleteMediaEndpoint = {
  method: 'DELETE',
  path: '/properties/:id/media/:mediaId',
  summary: 'Delete a photo or plan',
  input: type({ id: idSchema, mediaId: idSchema, '+': 'reject' }),
  output: propertyDetailSchema,
} satisfies Endpoint;
