import {
  DEAL_TYPE_BY_REQUEST_TYPE,
  isSearchRequest,
  type RequestHeader,
} from '../client-requests/client-request.ts';
import {
  type FilterableProperty,
  matchesFilter,
  type PropertyFilter,
  removeInapplicableFields,
} from './filter.ts';

/** The fields of a client request that decide which listings match it. */
export type MatchCriteria = Pick<RequestHeader, 'type' | 'propertyType' | 'budget' | 'rooms' | 'districtIds'>;

/** Returns the search that finds the matches of a buy or rent request, and null for a sell or let request. */
export function createRequestFilter(request: MatchCriteria): PropertyFilter | null {
  if (!isSearchRequest(request)) {
    return null;
  }
  return removeInapplicableFields({
    dealType: DEAL_TYPE_BY_REQUEST_TYPE[request.type],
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
