import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { developmentHeadingSchema } from '../developments/development.ts';
import { propertyPageSchema } from '../properties/property.ts';
import { emptySchema, searchQuerySchema } from '../validation/field-schemas.ts';
import {
  checkRangeOrder,
  filterFields,
  propertyFilterSchema,
  sortOrderSchema,
  uncheckedFilterSchema,
} from './filter.ts';

export const MAX_HISTORY_ENTRY_COUNT = 50;

export const searchPropertiesEndpoint = {
  method: 'GET',
  path: '/properties',
  summary: 'Search active listings',
  input: type({
    ...filterFields,
    ...pageFields,
    sortOrder: sortOrderSchema.default('newest'),
    '+': 'reject',
  }).narrow(checkRangeOrder),
  output: propertyPageSchema,
} satisfies Endpoint;

export const countPropertiesEndpoint = {
  method: 'GET',
  path: '/properties/count',
  summary: 'Count the active listings that match a filter',
  input: propertyFilterSchema,
  output: type({ totalCount: 'number' }),
} satisfies Endpoint;

export const lookUpPropertiesEndpoint = {
  method: 'GET',
  path: '/properties/lookup',
  summary: 'Find listings, reserved and sold ones included, by number, address, metro station or development',
  input: type({ query: searchQuerySchema, ...pageFields, '+': 'reject' }),
  output: propertyPageSchema.merge({ developments: developmentHeadingSchema.array() }),
} satisfies Endpoint;

export const searchHistoryEntrySchema = type({
  id: 'string',
  filter: uncheckedFilterSchema,
  resultCount: 'number',
  /** When the search last ran. */
  createdAt: 'string',
});
export type SearchHistoryEntry = typeof searchHistoryEntrySchema.infer;

export const listSearchHistoryEndpoint = {
  method: 'GET',
  path: '/search-history',
  summary: "List the caller's searches, the latest first",
  input: type({ ...pageFields, '+': 'reject' }),
  output: type({ items: searchHistoryEntrySchema.array(), totalCount: 'number' }),
} satisfies Endpoint;

export const saveSearchEndpoint = {
  method: 'POST',
  path: '/search-history',
  summary: "Put a filter at the top of the caller's history, with its current result count",
  input: type({ filter: propertyFilterSchema, '+': 'reject' }),
  output: searchHistoryEntrySchema,
} satisfies Endpoint;

export const clearSearchHistoryEndpoint = {
  method: 'DELETE',
  path: '/search-history',
  summary: "Delete the caller's searches",
  input: emptySchema,
  output: emptySchema,
} satisfies Endpoint;
