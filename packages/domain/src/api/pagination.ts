import { type } from 'arktype';

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_OFFSET = 1_000_000;

/** Spread into the input of every list endpoint. */
export const pageFields = {
  limit: type('number.integer').atLeast(1).atMost(MAX_PAGE_SIZE).default(PAGE_SIZE),
  offset: type('number.integer').atLeast(0).atMost(MAX_OFFSET).default(0),
} as const;

/** The result of parsing `pageFields`. */
export interface PageRange {
  limit: number;
  offset: number;
}

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}
