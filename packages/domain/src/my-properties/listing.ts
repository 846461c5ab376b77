import { districtIdSchema } from '../districts/district-id.ts';
import { applyPropertyTypeRules, characteristicFieldsSchema } from '../properties/characteristics.ts';
import { propertyStatusSchema } from '../properties/property.ts';
import { createTextSchema, phoneSchema } from '../validation/field-schemas.ts';

export const MAX_ACCESS_NOTES_LENGTH = 1000;

/** What the owner edits. `applyPropertyTypeRules` adds the rules between fields. */
export const listingFieldsSchema = characteristicFieldsSchema.merge({
  status: propertyStatusSchema,
  districtId: districtIdSchema,
  sellerPhone: phoneSchema.or('null'),
  accessNotes: createTextSchema(MAX_ACCESS_NOTES_LENGTH),
  '+': 'reject',
});

export const listingSchema = listingFieldsSchema.pipe((fields, context) =>
  applyPropertyTypeRules(fields, context),
);
export type Listing = typeof listingFieldsSchema.infer;
