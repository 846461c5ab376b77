import { type Traversal, type } from 'arktype';
import { amountSchema, createRequiredTextSchema, createTextSchema } from '../validation/field-schemas.ts';
import { dealTypeSchema, FIELDS_BY_PROPERTY_TYPE, propertyTypeSchema } from './property.ts';

export const MAX_ADDRESS_LENGTH = 300;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_METRO_STATION_LENGTH = 100;
export const MAX_METRO_WALK_MINUTES = 180;
export const MAX_ROOM_COUNT = 99;
export const MIN_FLOOR = -9;
export const MAX_FLOOR = 200;
export const MIN_AREA = 0.01;
export const MAX_AREA = 99_999_999;

function createIntegerSchema(min: number, max: number, message: string) {
  return type('number').narrow(
    (value, context) =>
      (Number.isInteger(value) && value >= min && value <= max) ||
      context.reject({ message, expected: `a whole number from ${min} to ${max}` }),
  );
}

/** Square metres, rounded to the two decimals that are stored. */
const areaSchema = type('number').pipe((area, context) =>
  area >= MIN_AREA && area <= MAX_AREA
    ? Math.round(area * 100) / 100
    : context.error({ message: 'invalid_area', expected: `from ${MIN_AREA} to ${MAX_AREA}` }),
);

/**
 * The rules of each single field. Add the caller's own fields, then apply the rules between fields:
 * `characteristicFieldsSchema.merge({ … }).pipe((fields, context) => applyPropertyTypeRules(fields, context))`.
 */
export const characteristicFieldsSchema = type({
  dealType: dealTypeSchema,
  type: propertyTypeSchema,
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  price: amountSchema,
  rooms: createIntegerSchema(0, MAX_ROOM_COUNT, 'invalid_rooms').or('null'),
  area: areaSchema,
  floor: createIntegerSchema(MIN_FLOOR, MAX_FLOOR, 'invalid_floor').or('null'),
  floorsTotal: createIntegerSchema(1, MAX_FLOOR, 'invalid_floors_total').or('null'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  metroStation: createTextSchema(MAX_METRO_STATION_LENGTH)
    .pipe((name) => name || null)
    .or('null'),
  metroWalkMinutes: createIntegerSchema(0, MAX_METRO_WALK_MINUTES, 'invalid_walk_minutes').or('null'),
  '+': 'reject',
});
export type Characteristics = typeof characteristicFieldsSchema.infer;

/** Sets the fields that `type` does not have to null. */
export function clearAbsentFields<
  Fields extends Pick<Characteristics, 'type' | 'rooms' | 'floor' | 'floorsTotal'>,
>(fields: Fields): Fields {
  const hasField = FIELDS_BY_PROPERTY_TYPE[fields.type];
  return {
    ...fields,
    rooms: hasField.rooms ? fields.rooms : null,
    floor: hasField.floor ? fields.floor : null,
    floorsTotal: hasField.floorsTotal ? fields.floorsTotal : null,
  };
}

/** Clears the fields that `type` does not have, then checks the rules between the remaining ones. */
export function applyPropertyTypeRules<Fields extends Characteristics>(fields: Fields, context: Traversal) {
  const { rooms, floor, floorsTotal } = clearAbsentFields(fields);
  const metroWalkMinutes = fields.metroStation === null ? null : fields.metroWalkMinutes;

  if (fields.type === 'flat' && rooms === null) {
    return context.error({ relativePath: ['rooms'], message: 'required', expected: 'given for a flat' });
  }
  if (floor !== null && floorsTotal !== null && floor > floorsTotal) {
    return context.error({
      relativePath: ['floor'],
      message: 'floor_above_total',
      expected: `at most the number of floors (${floorsTotal})`,
    });
  }
  const result: Fields = { ...fields, rooms, floor, floorsTotal, metroWalkMinutes };
  return result;
}
