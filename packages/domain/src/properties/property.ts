import { type } from 'arktype';
import { imageSchema } from '../media/image.ts';

export const DEAL_TYPES = ['sale', 'rent'] as const;
export const dealTypeSchema = type.enumerated(...DEAL_TYPES);
export type DealType = typeof dealTypeSchema.infer;

export const PROPERTY_TYPES = ['flat', 'house', 'room', 'commercial', 'land'] as const;
export const propertyTypeSchema = type.enumerated(...PROPERTY_TYPES);
export type PropertyType = typeof propertyTypeSchema.infer;

export const PROPERTY_STATUSES = ['active', 'reserved', 'sold', 'archived'] as const;
export const propertyStatusSchema = type.enumerated(...PROPERTY_STATUSES);
export type PropertyStatus = typeof propertyStatusSchema.infer;

/** Room counts that filters offer. 0 is a studio, and the last option means that many or more. */
export const ROOM_OPTIONS = [0, 1, 2, 3, 4] as const;
export const MAX_ROOM_OPTION = 4;
export const roomOptionSchema = type('number.integer').atLeast(0).atMost(MAX_ROOM_OPTION);

/** The optional characteristics that each property type has. */
export const FIELDS_BY_PROPERTY_TYPE: Record<
  PropertyType,
  { rooms: boolean; floor: boolean; floorsTotal: boolean }
> = {
  flat: { rooms: true, floor: true, floorsTotal: true },
  house: { rooms: true, floor: false, floorsTotal: true },
  room: { rooms: false, floor: true, floorsTotal: true },
  commercial: { rooms: false, floor: true, floorsTotal: true },
  land: { rooms: false, floor: false, floorsTotal: false },
};

export const MAX_CARD_PHOTO_COUNT = 5;

/** A listing as every list shows it. */
export const propertyCardSchema = type({
  id: 'string',
  number: 'number',
  status: propertyStatusSchema,
  dealType: dealTypeSchema,
  type: propertyTypeSchema,
  districtId: 'number',
  districtName: 'string',
  address: 'string',
  price: 'number',
  rooms: 'number | null',
  area: 'number',
  floor: 'number | null',
  floorsTotal: 'number | null',
  metroStation: 'string | null',
  metroWalkMinutes: 'number | null',
  isNewBuild: 'boolean',
  /** Card-size photos, the main one first. */
  photos: imageSchema.array(),
  photoCount: 'number',
  /** Base64 thumbhash of the main photo. */
  thumbhash: 'string | null',
});
export type PropertyCard = typeof propertyCardSchema.infer;

export const propertyPageSchema = type({ items: propertyCardSchema.array(), totalCount: 'number' });
