import { type Traversal, type } from 'arktype';
import { districtIdSchema } from '../districts/district-id.ts';
import { MAX_AREA } from '../properties/characteristics.ts';
import {
  dealTypeSchema,
  FIELDS_BY_PROPERTY_TYPE,
  MAX_ROOM_OPTION,
  type PropertyCard,
  propertyTypeSchema,
  ROOM_OPTIONS,
  roomOptionSchema,
} from '../properties/property.ts';
import { MAX_AMOUNT } from '../validation/field-schemas.ts';
import { sortDistinct } from '../validation/sort-distinct.ts';

export const MAX_FILTER_DISTRICT_COUNT = 100;

const MAX_FLOOR_BOUND = 999;

export const SORT_ORDERS = ['newest', 'price_asc', 'price_desc', 'area_asc', 'area_desc'] as const;
export const sortOrderSchema = type.enumerated(...SORT_ORDERS);
export type SortOrder = typeof sortOrderSchema.infer;

const priceBoundSchema = type('number.integer').atLeast(0).atMost(MAX_AMOUNT);
const areaBoundSchema = type('number').atLeast(0).atMost(MAX_AREA);
const floorBoundSchema = type('number.integer').atLeast(-MAX_FLOOR_BOUND).atMost(MAX_FLOOR_BOUND);

/** An absent field or an empty list puts no limit on the search. Bounds are inclusive. */
export const filterFields = {
  'dealType?': dealTypeSchema,
  'type?': propertyTypeSchema,
  'districtIds?': districtIdSchema.array().atMostLength(MAX_FILTER_DISTRICT_COUNT),
  'rooms?': roomOptionSchema.array().atMostLength(ROOM_OPTIONS.length),
  'priceMin?': priceBoundSchema,
  'priceMax?': priceBoundSchema,
  'areaMin?': areaBoundSchema,
  'areaMax?': areaBoundSchema,
  'floorMin?': floorBoundSchema,
  'floorMax?': floorBoundSchema,
  'newBuildOnly?': 'boolean',
} as const;

export const uncheckedFilterSchema = type(filterFields);
export type PropertyFilter = typeof uncheckedFilterSchema.infer;

export const RANGE_NAMES = ['price', 'area', 'floor'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];

export function findReversedRanges(filter: PropertyFilter): RangeName[] {
  return RANGE_NAMES.filter(
    (name) => (filter[`${name}Min`] ?? -Infinity) > (filter[`${name}Max`] ?? Infinity),
  );
}

/** An arktype narrow that rejects a minimum above its maximum. */
export function checkRangeOrder(filter: PropertyFilter, context: Traversal): boolean {
  const reversedRanges = findReversedRanges(filter);
  for (const name of reversedRanges) {
    context.reject({
      relativePath: [`${name}Max`],
      message: 'range_reversed',
      expected: `at least ${name}Min`,
    });
  }
  return reversedRanges.length === 0;
}

export const propertyFilterSchema = type({ ...filterFields, '+': 'reject' }).narrow(checkRangeOrder);

function normalizeList(values: number[] = []): number[] | undefined {
  return values.length === 0 ? undefined : sortDistinct(values);
}

/** Returns the one spelling that equivalent filters share, without fields that put no limit on the search. */
export function normalizeFilter(filter: PropertyFilter): PropertyFilter {
  const fields = {
    ...filter,
    districtIds: normalizeList(filter.districtIds),
    rooms: normalizeList(filter.rooms),
    newBuildOnly: filter.newBuildOnly || undefined,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Normalizes `filter` and removes the conditions that its property type cannot meet, such as rooms for land. */
export function removeInapplicableFields(filter: PropertyFilter): PropertyFilter {
  const { rooms, floor } = FIELDS_BY_PROPERTY_TYPE[filter.type ?? 'flat'];
  return normalizeFilter({
    ...filter,
    ...(!rooms && { rooms: undefined }),
    ...(!floor && { floorMin: undefined, floorMax: undefined }),
  });
}

export type FilterableProperty = Pick<
  PropertyCard,
  'status' | 'dealType' | 'type' | 'districtId' | 'rooms' | 'price' | 'area' | 'floor' | 'isNewBuild'
>;

function isInList(value: number | null, list: number[] = []): boolean {
  return list.length === 0 || (value !== null && list.includes(value));
}

function isInRange(value: number | null, min: number | undefined, max: number | undefined): boolean {
  if (value === null) {
    return min === undefined && max === undefined;
  }
  return value >= (min ?? -Infinity) && value <= (max ?? Infinity);
}

/** Returns the room option that covers `rooms`: 6 rooms fall under "4+". */
export function getRoomOption(rooms: number | null): number | null {
  return rooms === null ? null : Math.min(rooms, MAX_ROOM_OPTION);
}

/** True when a search with `filter` returns `property`. The server's SQL must agree. */
export function matchesFilter(property: FilterableProperty, filter: PropertyFilter): boolean {
  return (
    property.status === 'active' &&
    (filter.dealType === undefined || property.dealType === filter.dealType) &&
    (filter.type === undefined || property.type === filter.type) &&
    isInList(property.districtId, filter.districtIds) &&
    isInList(getRoomOption(property.rooms), filter.rooms) &&
    RANGE_NAMES.every((name) => isInRange(property[name], filter[`${name}Min`], filter[`${name}Max`])) &&
    (!filter.newBuildOnly || property.isNewBuild)
  );
}
