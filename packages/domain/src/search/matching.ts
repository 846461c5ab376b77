import type { PropertyType } from '../properties/property.ts';
import {
  type FilterableProperty,
  matchesFilter,
  type PropertyFilter,
  removeInapplicableFields,
} from './filter.ts';

/** The fields of a client request that decide which listings match it. */
export interface MatchCriteria {
  type: 'buy' | 'sell' | 'rent' | 'let';
  propertyType: PropertyType;
  budget: number | null;
  rooms: number[];
  districtIds: number[];
}

/** Returns the search that finds the matches of a buy or rent request, and null for a sell or let request. */
export function createRequestFilter(request: MatchCriteria): PropertyFilter | null {
  if (request.type !== 'buy' && request.type !== 'rent') {
    return null;
  }
  return removeInapplicableFields({
    dealType: request.type === 'buy' ? 'sale' : 'rent',
    type: request.propertyType,
    priceMax: request.budget ?? undefined,
    rooms: request.rooms,
    districtIds: request.districtIds,
  });
}

/** True when the search for the matches of `request` returns `property`. */
export function fitsRequest(property: FilterableProperty, request: MatchCriteria): boolean {
  const filter = createRequestFilter(request);
  return filter !== null && matchesFilter(property, filter);
}
