import type { MediaKind } from '../../database/generated-types.ts';

export const REQUIRED_COLUMNS = [
  'external_id',
  'deal_type',
  'type',
  'district',
  'address',
  'price',
  'rooms',
  'area',
  'floor',
  'floors_total',
] as const;
export const OPTIONAL_COLUMNS = [
  'development',
  'completion',
  'metro_station',
  'metro_walk_minutes',
  'description',
  'owner_email',
] as const;
export type Column = (typeof REQUIRED_COLUMNS)[number] | (typeof OPTIONAL_COLUMNS)[number];

/** Unvalidated text by column. A column that the file does not have is undefined. */
export type Cells = Partial<Record<Column, string>>;

export interface SourceImage {
  url: string;
  kind: MediaKind;
}

/** One CSV row or feed offer. */
export interface SourceRecord {
  /** The line of the file on which the record starts. */
  line: number;
  cells: Cells;
  images: SourceImage[];
  /** Unlike `owner_email`, this address is ignored when no agent has it. */
  contactEmail?: string;
}

/** A record that is not imported. */
export class Rejection {
  readonly line: number;
  readonly cause: string;

  constructor(line: number, cause: string) {
    this.line = line;
    this.cause = cause;
  }
}

/** Quotes a value of the file for a message, shortened and with control characters escaped. */
export function quoteValue(value: string): string {
  const maxLength = 80;
  return JSON.stringify(value.length > maxLength ? `${value.slice(0, maxLength)}…` : value);
}
