import { type } from 'arktype';
import { DateTime, IANAZone } from 'luxon';

const MIN_YEAR = 2000;
const MAX_YEAR = 2100;
const YEAR_RANGE = `from ${MIN_YEAR} to ${MAX_YEAR}`;

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

const shortTextSchema = type('string <= 64');

function isSupportedDate(isoDate: string): boolean {
  const date = DateTime.fromISO(isoDate, { zone: 'utc' });
  return date.isValid && date.year >= MIN_YEAR && date.year <= MAX_YEAR;
}

/** A calendar date: `2027-01-12`. */
export const dateSchema = shortTextSchema.narrow(
  (text, context) =>
    (DATE_PATTERN.test(text) && isSupportedDate(text)) ||
    context.reject({ message: 'invalid_date', expected: `an ISO 8601 date ${YEAR_RANGE}` }),
);

/** Accepts any offset; the result is UTC with milliseconds, which is how the server spells a column. */
export const timestampSchema = shortTextSchema.pipe((text, context) =>
  TIMESTAMP_PATTERN.test(text) && isSupportedDate(text)
    ? DateTime.fromISO(text).toJSDate().toISOString()
    : context.error({
        message: 'invalid_date',
        expected: `an ISO 8601 timestamp with an offset, ${YEAR_RANGE}`,
      }),
);

export const timeZoneSchema = shortTextSchema.narrow(
  (name, context) =>
    IANAZone.isValidZone(name) ||
    context.reject({ message: 'invalid_date', expected: 'an IANA time zone name' }),
);
