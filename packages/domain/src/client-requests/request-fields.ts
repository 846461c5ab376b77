import { type } from 'arktype';
import { districtIdSchema } from '../districts/district-id.ts';
import { MAX_ADDRESS_LENGTH } from '../properties/characteristics.ts';
import { propertyTypeSchema, ROOM_OPTIONS, roomOptionSchema } from '../properties/property.ts';
import { MAX_FILTER_DISTRICT_COUNT } from '../search/filter.ts';
import { timestampSchema } from '../validation/date-schemas.ts';
import {
  amountSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  phoneSchema,
} from '../validation/field-schemas.ts';
import { sortDistinct } from '../validation/sort-distinct.ts';
import { requestHeaderSchema, requestTypeSchema } from './client-request.ts';

export const MAX_CLIENT_NAME_LENGTH = 200;
export const MAX_REQUEST_NOTES_LENGTH = 4000;
export const MAX_FOLLOW_UP_LENGTH = 200;
export const MAX_REFUSE_NOTE_LENGTH = 500;

/** The fields that the owner edits. */
export const requestFields = {
  type: requestTypeSchema,
  propertyType: propertyTypeSchema,
  clientName: createRequiredTextSchema(MAX_CLIENT_NAME_LENGTH),
  clientPhone: phoneSchema,
  clientEmail: emailSchema.or('null'),
  budget: amountSchema.or('null'),
  rooms: roomOptionSchema.array().atMostLength(ROOM_OPTIONS.length).pipe(sortDistinct),
  districtIds: districtIdSchema.array().atMostLength(MAX_FILTER_DISTRICT_COUNT).pipe(sortDistinct),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  notes: createTextSchema(MAX_REQUEST_NOTES_LENGTH),
  followUpAt: timestampSchema.or('null'),
  followUpText: createTextSchema(MAX_FOLLOW_UP_LENGTH),
} as const;

export const requestFieldsSchema = type(requestFields);
export type RequestFields = typeof requestFieldsSchema.infer;

/** The same fields as stored. A console edit may have stored a value that `requestFields` would refuse. */
export const storedRequestFieldsSchema = requestHeaderSchema.pick(requestFieldsSchema.keyof());

export const refuseNoteSchema = createTextSchema(MAX_REFUSE_NOTE_LENGTH);
