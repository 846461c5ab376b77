import { type } from 'arktype';
import { imageSchema } from '../media/image.ts';

export const UNIT_STATUSES = ['available', 'reserved', 'sold'] as const;
export const unitStatusSchema = type.enumerated(...UNIT_STATUSES);
export type UnitStatus = typeof unitStatusSchema.infer;

/** A unit that has a listing takes its status, rooms and price from that listing. */
export const unitSchema = type({
  floor: 'number',
  unitNo: 'number',
  status: unitStatusSchema,
  rooms: 'number | null',
  propertyId: 'string | null',
  price: 'number | null',
});
export type Unit = typeof unitSchema.infer;

export const developmentHeadingSchema = type({ id: 'string', name: 'string', address: 'string' });
export type DevelopmentHeading = typeof developmentHeadingSchema.infer;

export const developmentSummarySchema = developmentHeadingSchema.merge({
  completion: 'string | null',
  floors: 'number | null',
  unitsPerFloor: 'number | null',
  /** Available units, or active listings when the development has no units. */
  availableCount: 'number',
  /** The lowest price among active listings for sale. */
  minPrice: 'number | null',
  photo: imageSchema.or('null'),
});
export type DevelopmentSummary = typeof developmentSummarySchema.infer;

export const developmentSchema = developmentSummarySchema.merge({ units: unitSchema.array() });
export type Development = typeof developmentSchema.infer;
